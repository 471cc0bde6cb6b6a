import { type ReactNode, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '../../components/ActionButton';
import { IconButton } from '../../components/IconButton';
import { SegmentedControl } from '../../components/SegmentedControl';
import { showToast } from '../../components/ToastBanner';
import { useBottomInset } from '../../components/useBottomClearance';
import { colors, radii, sizes, spacing } from '../../config/theme';
import { useDeviceServices } from '../../hooks/useServices';
import { useAppDispatch } from '../../hooks/useStore';
import type { CameraHandle, LocalImage } from '../../services/device/DeviceServices';
import { savePhoto } from '../../store';
import type { EyeSide } from '../../types/api.generated';
import { CameraDeniedNotice } from './CameraDeniedNotice';
import { CaptureGuide } from './CaptureGuide';
import { CaptureTips } from './CaptureTips';
import { ShutterButton } from './ShutterButton';
import { useCameraAccess } from './useCameraAccess';

export interface CapturedPhoto {
  photoId: string;
  /** Present for a close-up of one eye. */
  eyeSide?: EyeSide;
}

interface CaptureViewProps {
  clientId?: string | null;
  /** Draws a header over the camera. Without it the flash button sits in the corner. */
  renderHeader?(flashButton: ReactNode): ReactNode;
  onDone(capturedPhoto: CapturedPhoto): void;
}

const FRAMING_OPTIONS = [
  { value: 'both', label: 'Both eyes' },
  { value: 'one', label: 'One eye' },
] as const;

const SIDE_OPTIONS = [
  { value: 'left', label: 'Left eye' },
  { value: 'right', label: 'Right eye' },
] as const;

/** Takes or picks a photo of the eyes and saves it. */
export function CaptureView({ clientId, renderHeader, onDone }: CaptureViewProps) {
  const dispatch = useAppDispatch();
  const { camera, pickPhoto } = useDeviceServices();
  const { status, isActive } = useCameraAccess();
  const paddingBottom = useBottomInset();
  const cameraRef = useRef<CameraHandle>(null);
  // An artist photographs a client with the back camera.
  const [position, setPosition] = useState<'front' | 'back'>(clientId ? 'back' : 'front');
  const [isFlashOn, setIsFlashOn] = useState(false);
  const [eyeSide, setEyeSide] = useState<EyeSide>();
  const [isBusy, setIsBusy] = useState(false);
  const [headerHeight, setHeaderHeight] = useState(0);

  async function submitPhoto(getImage: () => Promise<LocalImage | null>, failureMessage: string) {
    setIsBusy(true);
    try {
      const image = await getImage();
      if (image) onDone({ photoId: (await dispatch(savePhoto(image, clientId))).id, eyeSide });
    } catch {
      showToast(failureMessage, 'danger');
    } finally {
      setIsBusy(false);
    }
  }

  const takePhoto = () =>
    submitPhoto(
      async () => cameraRef.current?.takePhoto() ?? null,
      "The camera couldn't take the photo. Try again, or pick one.",
    );
  const choosePhoto = () => submitPhoto(pickPhoto, "Couldn't open that photo. Try another.");

  const flashButton = status === 'granted' && (
    <IconButton
      icon={isFlashOn ? 'flash' : 'flash-off'}
      accessibilityLabel={isFlashOn ? 'Turn flash off' : 'Turn flash on'}
      variant={isFlashOn ? 'light' : 'overlay'}
      onPress={() => setIsFlashOn(!isFlashOn)}
    />
  );
  const sideControl = eyeSide && (
    <SegmentedControl
      accessibilityLabel="Which eye, as its owner would say"
      options={SIDE_OPTIONS}
      value={eyeSide}
      onChange={(side) => setEyeSide(side)}
      style={styles.segments}
    />
  );

  return (
    <View style={styles.container}>
      <View style={styles.viewfinder}>
        {status === 'granted' && (
          <>
            <camera.CameraView
              ref={cameraRef}
              position={position}
              isActive={isActive}
              isFlashOn={isFlashOn}
              style={StyleSheet.absoluteFill}
            />
            <CaptureGuide eyeSide={eyeSide} topInset={headerHeight}>
              {sideControl}
            </CaptureGuide>
          </>
        )}
        {renderHeader ? (
          <View onLayout={(event) => setHeaderHeight(event.nativeEvent.layout.height)}>
            {renderHeader(flashButton)}
          </View>
        ) : (
          <View style={styles.corner}>{flashButton}</View>
        )}
        {status === 'denied' && <CameraDeniedNotice />}
      </View>

      <View style={[styles.panel, { paddingBottom }]}>
        <CaptureTips />
        <SegmentedControl
          accessibilityLabel="What the photo shows"
          options={FRAMING_OPTIONS}
          value={eyeSide ? 'one' : 'both'}
          onChange={(framing) => setEyeSide(framing === 'one' ? (eyeSide ?? 'left') : undefined)}
          style={styles.segments}
        />
        {status === 'denied' ? (
          <>
            {sideControl}
            <ActionButton
              label="Pick a photo"
              icon="image-outline"
              isLoading={isBusy}
              onPress={choosePhoto}
            />
          </>
        ) : (
          <View style={styles.controls}>
            <IconButton
              icon="image-outline"
              accessibilityLabel="Pick a photo"
              size={sizes.button}
              isDisabled={isBusy}
              onPress={choosePhoto}
            />
            <ShutterButton isBusy={isBusy} isDisabled={status !== 'granted'} onPress={takePhoto} />
            <IconButton
              icon="camera-flip-outline"
              accessibilityLabel={position === 'front' ? 'Use back camera' : 'Use front camera'}
              size={sizes.button}
              isDisabled={isBusy}
              onPress={() => setPosition(position === 'front' ? 'back' : 'front')}
            />
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  // The camera continues under the panel's rounded corners.
  viewfinder: {
    flex: 1,
    marginBottom: -radii.sheet,
    paddingBottom: radii.sheet,
    overflow: 'hidden',
    backgroundColor: colors.surface,
  },
  corner: { position: 'absolute', top: spacing.sm, right: spacing.sm },
  panel: {
    gap: spacing.md,
    paddingTop: spacing.lg,
    paddingHorizontal: sizes.screenMargin,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.background,
  },
  segments: { alignSelf: 'center', minWidth: 216 },
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.xxl,
  },
});
