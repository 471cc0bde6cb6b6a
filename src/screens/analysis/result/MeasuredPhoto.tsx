import { getEyeCrop } from '@lashline/lash-geometry';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { EyePhoto } from '../../../components/lashes/EyePhoto';
import { NoticeBanner } from '../../../components/NoticeBanner';
import { PhotoLabel } from '../../../components/PhotoLabel';
import { radii, spacing } from '../../../config/theme';
import type { EyeMeasurements, PhotoQualityWarning } from '../../../types/api.generated';
import type { AnalyzedPhoto } from '../styles/StyleThumbnail';
import { MeasurementOverlay } from './MeasurementOverlay';
import { formatEyeSize, formatTilt } from './measurementTexts';

interface MeasuredPhotoProps {
  analyzedPhoto: AnalyzedPhoto;
  measurements: EyeMeasurements | null;
  warnings: PhotoQualityWarning[];
}

const ASPECT_RATIO = 2.15;

/** Short forms of PhotoQualityNotice, which is below the three cards. */
const WARNING_LABELS: Record<PhotoQualityWarning, string | undefined> = {
  smile: 'Best without a smile',
  pose: 'Best facing the camera',
  blur: 'Best in sharp focus',
  dark: 'Best in more light',
  small: 'Best from closer',
  'one-eye': undefined,
};

export function MeasuredPhoto({ analyzedPhoto, measurements, warnings }: MeasuredPhotoProps) {
  const { photo, image, eyes } = analyzedPhoto;
  const isOneEye = eyes.length === 1;
  const warningLabel = warnings.map((warning) => WARNING_LABELS[warning]).find(Boolean);
  const pixelsPerPoint = getEyeCrop(eyes, photo, ASPECT_RATIO).width / useWindowDimensions().width;
  if (image.hasFailed) {
    return (
      <NoticeBanner
        icon="image-off-outline"
        message="The photo isn't on this phone yet."
        action={{ label: 'Retry', onPress: image.retry }}
      />
    );
  }
  return (
    <View>
      <EyePhoto
        uri={image.uri ?? null}
        photoSize={photo}
        eyes={eyes}
        aspectRatio={ASPECT_RATIO}
        accessibilityLabel="The photo with the measured lids drawn on it"
        style={styles.photo}
      >
        {eyes.map((eye) => (
          <MeasurementOverlay key={eye.side} eye={eye} pixelsPerPoint={pixelsPerPoint} />
        ))}
      </EyePhoto>
      {!!warningLabel && (
        <PhotoLabel icon="alert-outline" label={warningLabel} style={styles.warning} />
      )}
      {measurements && (
        <View style={isOneEye ? styles.cornerLabel : styles.labels}>
          {measurements.canthalTiltDegrees !== null && (
            <PhotoLabel label={`Tilt ${formatTilt(measurements.canthalTiltDegrees)}`} />
          )}
          <PhotoLabel label={formatEyeSize(measurements)} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  photo: { borderRadius: radii.hero },
  cornerLabel: { position: 'absolute', top: spacing.md, left: spacing.md },
  warning: { position: 'absolute', top: spacing.md, right: spacing.md },
  labels: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: spacing.md,
    flexDirection: 'row',
    justifyContent: 'space-around',
  },
});
