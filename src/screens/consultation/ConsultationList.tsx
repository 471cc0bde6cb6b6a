import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { useIsLargeText } from '../../components/useIsLargeText';
import { colors, radii } from '../../config/theme';
import { useRecord, useStyle } from '../../hooks/useStore';
import type { Consultation } from '../../types/api.generated';
import { MediaImage } from '../shared/MediaImage';
import { STEP_LABELS, STEPS } from './steps';

interface ConsultationListProps {
  consultations: Consultation[];
  hasClientNames: boolean;
}

interface ConsultationRowProps {
  consultation: Consultation;
  hasClientName: boolean;
}

function ConsultationRow({ consultation, hasClientName }: ConsultationRowProps) {
  const navigation = useNavigation();
  const { id, status, currentStep } = consultation;
  const client = useRecord('clients', consultation.clientId);
  const photo = useRecord('photos', consultation.photoId);
  const style = useStyle(consultation.styleId);
  const isLargeText = useIsLargeText();

  const isFromStudio = status === 'submitted';
  const title = hasClientName && client ? client.name : 'Consultation';
  const subtitle = isFromStudio
    ? ['Booked online', style?.name].filter(Boolean).join(' · ')
    : `Step ${STEPS.indexOf(currentStep) + 1} of ${STEPS.length} · ${STEP_LABELS[currentStep]}`;
  const actionLabel = isFromStudio ? 'Continue' : 'Resume';
  const action = (
    <AppText variant="label" color="accent">
      {actionLabel}
    </AppText>
  );

  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      accessibilityLabel={`${actionLabel}: ${title}, ${subtitle}`}
      leading={
        photo ? (
          <MediaImage mediaId={photo.mediaId} style={styles.thumbnail} />
        ) : (
          <View style={styles.thumbnail}>
            <Icon name={isFromStudio ? 'web' : 'clipboard-text-outline'} color="accent" />
          </View>
        )
      }
      trailing={isLargeText ? null : action}
      footer={isLargeText && action}
      onPress={() => navigation.navigate('Consultation', { consultationId: id })}
    />
  );
}

export function ConsultationList({ consultations, hasClientNames }: ConsultationListProps) {
  if (consultations.length === 0) return null;
  return (
    <ListCard>
      {consultations.map((consultation) => (
        <ConsultationRow
          key={consultation.id}
          consultation={consultation}
          hasClientName={hasClientNames}
        />
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  thumbnail: {
    width: 48,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.thumbnail,
    backgroundColor: colors.accentMuted,
  },
});
