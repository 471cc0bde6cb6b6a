import type { Rect, Size } from '@lashline/lash-geometry';
import { Image, StyleSheet } from 'react-native';

interface CroppedPhotoProps {
  uri: string;
  photoSize: Size;
  /** In photo pixels. The parent must have its aspect ratio and `overflow: 'hidden'`. */
  crop: Rect;
  onLoad(): void;
}

function formatPercentage(length: number, totalLength: number): `${number}%` {
  return `${(100 * length) / totalLength}%`;
}

/** Positions a photo so that crop fills the parent. It needs no measured layout. */
export function CroppedPhoto({ uri, photoSize, crop, onLoad }: CroppedPhotoProps) {
  const frame = {
    left: formatPercentage(-crop.x, crop.width),
    top: formatPercentage(-crop.y, crop.height),
    width: formatPercentage(photoSize.width, crop.width),
    height: formatPercentage(photoSize.height, crop.height),
  };
  return (
    <Image
      aria-hidden
      accessibilityIgnoresInvertColors
      source={{ uri }}
      resizeMode="stretch"
      fadeDuration={0}
      onLoad={onLoad}
      style={[styles.photo, frame]}
    />
  );
}

const styles = StyleSheet.create({
  photo: { position: 'absolute' },
});
