import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { FadeInImage } from '../../components/FadeInImage';
import { Icon } from '../../components/Icon';
import { PhotoLabel } from '../../components/PhotoLabel';
import { ScalePressable } from '../../components/ScalePressable';
import { colors, radii, spacing } from '../../config/theme';
import type { LocalImage } from '../../services/device/DeviceServices';
import type { Photo } from '../../types/api.generated';
import { MediaImage } from '../shared/MediaImage';

interface InspirationPhotoProps {
  savedPhoto: Photo | undefined;
  pickedImage: LocalImage | null;
  onPick(): void;
}

/** A taller photo is letterboxed, so that the note stays near. */
const MIN_ASPECT_RATIO = 0.9;

function getFrameStyle({ width, height }: { width: number; height: number }) {
  return [styles.frame, { aspectRatio: Math.max(MIN_ASPECT_RATIO, width / height) }];
}

export function InspirationPhoto({ savedPhoto, pickedImage, onPick }: InspirationPhotoProps) {
  if (savedPhoto) {
    return (
      <MediaImage
        mediaId={savedPhoto.mediaId}
        size="full"
        resizeMode="contain"
        accessibilityLabel="Inspiration photo"
        style={getFrameStyle(savedPhoto)}
      />
    );
  }
  if (pickedImage) {
    return (
      <ScalePressable
        accessibilityLabel="Change photo"
        pressedScale={0.98}
        onPress={onPick}
        style={getFrameStyle(pickedImage)}
      >
        <FadeInImage
          source={{ uri: pickedImage.uri }}
          resizeMode="contain"
          style={StyleSheet.absoluteFill}
        />
        <PhotoLabel label="Change photo" icon="image-outline" style={styles.label} />
      </ScalePressable>
    );
  }
  return (
    <ScalePressable
      accessibilityLabel="Choose a photo"
      pressedScale={0.98}
      onPress={onPick}
      style={[styles.frame, styles.emptyFrame]}
    >
      <Icon name="image-plus-outline" size={36} color="accent" />
      <View>
        <AppText font="semiBold" align="center">
          Choose a photo
        </AppText>
        <AppText variant="small" color="textSecondary" align="center">
          A screenshot works too
        </AppText>
      </View>
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: radii.hero, backgroundColor: colors.surface, overflow: 'hidden' },
  emptyFrame: {
    aspectRatio: 1.8,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.borderInput,
  },
  label: { position: 'absolute', left: spacing.md, bottom: spacing.md },
});
