import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { EyePhoto } from '../../components/lashes/EyePhoto';
import { useMediaUri } from '../../hooks/useMediaUri';
import { useRecord, useStyle } from '../../hooks/useStore';
import type { Analysis, Photo } from '../../types/api.generated';
import { EYE_SHAPE_LABELS } from '../../utils/lashLabels';
import { MediaImage } from '../shared/MediaImage';
import { LibraryCard, type CardOptions } from './LibraryCard';

interface AnalysisCardProps extends CardOptions {
  analysis: Analysis;
}

const PICTURE_ASPECT_RATIO = 1.5;

function getAnalysisTitle({ status, eyeShape }: Analysis): string {
  if (eyeShape) return `${EYE_SHAPE_LABELS[eyeShape]} eyes`;
  return status === 'pending' ? 'Analysing…' : 'No result';
}

function EyesThumbnail({ photo, eyes }: { photo: Photo; eyes: Analysis['eyes'] }) {
  const { uri } = useMediaUri(photo.mediaId, 'thumbnail');
  return (
    <EyePhoto
      uri={uri ?? null}
      photoSize={photo}
      eyes={eyes}
      aspectRatio={PICTURE_ASPECT_RATIO}
      style={styles.picture}
    />
  );
}

export function AnalysisCard({ analysis, ...options }: AnalysisCardProps) {
  const navigation = useNavigation();
  const { id, photoId, eyes, recommendations } = analysis;
  const photo = useRecord('photos', photoId);
  const bestStyle = useStyle(recommendations[0]?.styleId);
  return (
    <LibraryCard
      record={analysis}
      title={getAnalysisTitle(analysis)}
      detail={bestStyle && `Best match: ${bestStyle.name}`}
      isHorizontal
      picture={
        photo && eyes.length > 0 ? (
          <EyesThumbnail photo={photo} eyes={eyes} />
        ) : (
          <MediaImage mediaId={photo?.mediaId} style={styles.picture} />
        )
      }
      onPress={() => navigation.navigate('Analysis', { photoId, analysisId: id })}
      {...options}
    />
  );
}

const styles = StyleSheet.create({
  picture: { width: 144, aspectRatio: PICTURE_ASPECT_RATIO, alignSelf: 'center' },
});
