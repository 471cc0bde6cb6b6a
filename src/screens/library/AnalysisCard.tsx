import { useNavigation } from '@react-navigation/native';
import { EyePhoto, LOOK_ASPECT_RATIO } from '../../components/lashes/EyePhoto';
import { useIsLargeText } from '../../components/useIsLargeText';
import { useMediaUri } from '../../hooks/useMediaUri';
import { useRecord, useStyle } from '../../hooks/useStore';
import type { Analysis, Photo } from '../../types/api.generated';
import { EYE_SHAPE_LABELS } from '../../utils/lashLabels';
import { MediaImage } from '../shared/MediaImage';
import { LibraryCard, type CardOptions } from './LibraryCard';

interface AnalysisCardProps extends CardOptions {
  analysis: Analysis;
}

interface EyesThumbnailProps {
  photo: Photo;
  eyes: Analysis['eyes'];
  aspectRatio: number;
}

const SIDE_PICTURE_ASPECT_RATIO = 1.4;

function getAnalysisTitle({ status, eyeShape }: Analysis): string {
  if (eyeShape) return `${EYE_SHAPE_LABELS[eyeShape]} eyes`;
  return status === 'pending' ? 'Analysing…' : 'No result';
}

function EyesThumbnail({ photo, eyes, aspectRatio }: EyesThumbnailProps) {
  const { uri } = useMediaUri(photo.mediaId, 'thumbnail');
  return <EyePhoto uri={uri ?? null} photoSize={photo} eyes={eyes} aspectRatio={aspectRatio} />;
}

export function AnalysisCard({ analysis, ...options }: AnalysisCardProps) {
  const navigation = useNavigation();
  const { id, photoId, eyes, recommendations } = analysis;
  const photo = useRecord('photos', photoId);
  const bestStyle = useStyle(recommendations[0]?.styleId);
  const aspectRatio = useIsLargeText() ? LOOK_ASPECT_RATIO : SIDE_PICTURE_ASPECT_RATIO;
  return (
    <LibraryCard
      record={analysis}
      title={getAnalysisTitle(analysis)}
      detail={bestStyle && `Best match: ${bestStyle.name}`}
      isHorizontal
      picture={
        photo && eyes.length > 0 ? (
          <EyesThumbnail photo={photo} eyes={eyes} aspectRatio={aspectRatio} />
        ) : (
          <MediaImage mediaId={photo?.mediaId} style={{ aspectRatio }} />
        )
      }
      onPress={() => navigation.navigate('Analysis', { photoId, analysisId: id })}
      {...options}
    />
  );
}
