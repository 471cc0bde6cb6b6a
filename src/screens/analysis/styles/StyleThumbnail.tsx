import type { StyleProp, ViewStyle } from 'react-native';
import { EyePhoto } from '../../../components/lashes/EyePhoto';
import type { Eye, LashDesign, Photo } from '../../../types/api.generated';

export interface AnalyzedPhoto {
  photo: Photo;
  /** null while the photo loads. */
  uri: string | null;
  eyes: Eye[];
}

interface StyleThumbnailProps {
  analyzedPhoto: AnalyzedPhoto;
  design: LashDesign;
  aspectRatio: number;
  style: StyleProp<ViewStyle>;
}

/** A set on one of the person's own eyes. */
export function StyleThumbnail({ analyzedPhoto, ...eyePhotoProps }: StyleThumbnailProps) {
  const { photo, uri, eyes } = analyzedPhoto;
  return (
    <EyePhoto
      uri={uri}
      photoSize={photo}
      eyes={eyes}
      side="left"
      detail="thumbnail"
      {...eyePhotoProps}
    />
  );
}
