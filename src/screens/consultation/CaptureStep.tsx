import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '../../components/ActionButton';
import { ScreenFooter } from '../../components/ScreenFooter';
import { radii, sizes, spacing } from '../../config/theme';
import { useRecords } from '../../hooks/useStore';
import { type CapturedPhoto, CaptureView } from '../capture/CaptureView';
import { MediaImage } from '../shared/MediaImage';
import type { ConsultationSession } from './useConsultation';

interface CaptureStepProps {
  session: ConsultationSession;
  /** Opens the camera although the consultation has a photo. */
  isRetake: boolean;
  onDone(photo: CapturedPhoto): void;
}

export function CaptureStep({ session, isRetake, onDone }: CaptureStepProps) {
  const { client, photo, saveProgress } = session;
  const [isCameraOpen, setIsCameraOpen] = useState(isRetake);
  const lastAnalysis = useRecords('analyses').find(
    ({ clientId, status }) => clientId === client?.id && status === 'done',
  );
  const reusablePhotoId = photo?.id ?? lastAnalysis?.photoId;

  if (photo && !isCameraOpen) {
    return (
      <>
        <MediaImage
          mediaId={photo.mediaId}
          size="full"
          accessibilityLabel={`Photo of ${client?.name}`}
          style={styles.photo}
        />
        <ScreenFooter isRow>
          <ActionButton
            label="Retake"
            icon="camera-retake-outline"
            variant="secondary"
            onPress={() => setIsCameraOpen(true)}
          />
          <ActionButton
            label="Next: analysis"
            isExpanded
            onPress={() => saveProgress({ currentStep: 'analysis' })}
          />
        </ScreenFooter>
      </>
    );
  }

  const alternative = reusablePhotoId
    ? { label: 'Use last photo', onPress: () => onDone({ photoId: reusablePhotoId }) }
    : { label: 'Skip photo', onPress: () => saveProgress({ currentStep: 'map' }) };
  return (
    <View style={styles.camera}>
      <CaptureView
        clientId={client?.id}
        renderHeader={(flashButton) => (
          <View style={styles.cameraHeader}>
            <ActionButton {...alternative} variant="overlay" isCompact />
            {flashButton}
          </View>
        )}
        onDone={onDone}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  photo: { flex: 1, marginHorizontal: sizes.screenMargin, borderRadius: radii.hero },
  camera: {
    flex: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    overflow: 'hidden',
  },
  cameraHeader: { flexDirection: 'row', justifyContent: 'space-between', padding: spacing.sm },
});
