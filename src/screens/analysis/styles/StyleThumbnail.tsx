import type { StyleProp, ViewStyle } from 'react-native';
import { EyeIllustration } from '../../../components/lashes/EyeIllustration';
import { EyePhoto } from '../../../components/lashes/EyePhoto';
import type { useMediaUri } from '../../../hooks/useMediaUri';
import type { Eye, LashDesign, Photo } from '../../../types/api.generated';

export interface AnalyzedPhoto {
  photo: Photo;
  image: ReturnType<typeof useMediaUri>;
  eyes: Eye[];
}

interface StyleThumbnailProps {
  analyzedPhoto: AnalyzedPhoto;
  design: LashDesign;
  aspectRatio: number;
  style: StyleProp<ViewStyle>;
}

/** A set on one of the person's own eyes, or on the vector eye when the photo is unavailable. */
export function StyleThumbnail({ analyzedPhoto, design, aspectRatio, style }: StyleThumbnailProps) {
  const { photo, image, eyes } = analyzedPhoto;
  if (image.hasFailed) {
    return (
      <EyeIllustration
        design={design}
        hasBrow={false}
        detail="thumbnail"
        style={[style, { aspectRatio }]}
      />
    );
  }
  return (
    <EyePhoto
      uri={image.uri ?? null}
      photoSize={photo}
      eyes={eyes}
      side="left"
      design={design}
      detail="thumbnail"
      aspectRatio={aspectRatio}
      style={style}
    />
  );
}
