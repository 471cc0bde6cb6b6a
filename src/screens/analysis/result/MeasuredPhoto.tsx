import { getEyeCrop } from '@lashline/lash-geometry';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { EyePhoto } from '../../../components/lashes/EyePhoto';
import { PhotoLabel } from '../../../components/PhotoLabel';
import { radii, spacing } from '../../../config/theme';
import type { Analysis, Photo } from '../../../types/api.generated';
import { MeasurementOverlay } from './MeasurementOverlay';
import { formatEyeSize, formatTilt } from './measurementTexts';

interface MeasuredPhotoProps {
  analysis: Analysis;
  photo: Photo;
  uri: string | null;
}

const ASPECT_RATIOS = { bothEyes: 2.15, oneEye: 1.75 };

export function MeasuredPhoto({ analysis, photo, uri }: MeasuredPhotoProps) {
  const { eyes, measurements } = analysis;
  const isOneEye = eyes.length === 1;
  const aspectRatio = isOneEye ? ASPECT_RATIOS.oneEye : ASPECT_RATIOS.bothEyes;
  const pixelsPerPoint = getEyeCrop(eyes, photo, aspectRatio).width / useWindowDimensions().width;
  return (
    <View>
      <EyePhoto
        uri={uri}
        photoSize={photo}
        eyes={eyes}
        aspectRatio={aspectRatio}
        accessibilityLabel="The photo with the measured lids drawn on it"
        style={styles.photo}
      >
        {eyes.map((eye) => (
          <MeasurementOverlay key={eye.side} eye={eye} pixelsPerPoint={pixelsPerPoint} />
        ))}
      </EyePhoto>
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
  labels: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: spacing.md,
    flexDirection: 'row',
    justifyContent: 'space-around',
  },
});
