import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { SectionHeader } from '../../../components/SectionHeader';
import { radii, sizes } from '../../../config/theme';
import { useRecord, useStyle } from '../../../hooks/useStore';
import type { Consultation } from '../../../types/api.generated';
import { EYE_SHAPE_LABELS } from '../../../utils/lashLabels';
import { summarizeAnswers } from '../../analysis/refine/questions';
import { MediaImage } from '../../shared/MediaImage';

interface StudioConsultationProps {
  consultation: Consultation;
}

/** What a visitor sent with their booking on the studio page. */
export function StudioConsultation({ consultation }: StudioConsultationProps) {
  const navigation = useNavigation();
  const style = useStyle(consultation.styleId);
  const analysis = useRecord('analyses', consultation.analysisId);
  const photo = useRecord('photos', consultation.photoId);
  const openConsultation = () =>
    navigation.navigate('Consultation', { consultationId: consultation.id });

  return (
    <View>
      <SectionHeader
        title="Their consultation"
        action={
          consultation.status === 'complete'
            ? undefined
            : { label: 'Continue', onPress: openConsultation }
        }
      />
      <ListCard>
        {photo && (
          <ListRow
            leading={<MediaImage mediaId={photo.mediaId} style={styles.photo} />}
            title={
              analysis?.eyeShape ? `${EYE_SHAPE_LABELS[analysis.eyeShape]} eyes` : 'Their photo'
            }
            subtitle={analysis?.features.join(' · ')}
            onPress={() =>
              navigation.navigate('Analysis', { photoId: photo.id, analysisId: analysis?.id })
            }
          />
        )}
        <ListRow
          icon="heart-outline"
          title={style ? `Would like ${style.name}` : 'No preferred style'}
          subtitle={summarizeAnswers(consultation.answers)}
        />
      </ListCard>
    </View>
  );
}

const styles = StyleSheet.create({
  photo: { width: sizes.touchTarget, height: sizes.touchTarget, borderRadius: radii.thumbnail },
});
