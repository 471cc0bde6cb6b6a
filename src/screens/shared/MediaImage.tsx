import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { FadeInImage } from '../../components/FadeInImage';
import { Icon } from '../../components/Icon';
import { colors } from '../../config/theme';
import { useMediaUri } from '../../hooks/useMediaUri';
import type { MediaSize } from '../../services/sync/mediaCache';

interface MediaImageProps {
  mediaId: string | null | undefined;
  size?: MediaSize;
  resizeMode?: 'cover' | 'contain';
  /** Omit it for an image that the text beside it describes. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function MediaImage({
  mediaId,
  size = 'thumbnail',
  resizeMode = 'cover',
  accessibilityLabel,
  style,
}: MediaImageProps) {
  const { uri, hasFailed } = useMediaUri(mediaId, size);
  return (
    <View aria-hidden={!accessibilityLabel} style={[styles.frame, style]}>
      {!!uri && (
        <FadeInImage
          key={uri}
          accessible={!!accessibilityLabel}
          accessibilityLabel={accessibilityLabel}
          accessibilityIgnoresInvertColors
          source={{ uri }}
          resizeMode={resizeMode}
          style={StyleSheet.absoluteFill}
        />
      )}
      {hasFailed && <Icon name="image-off-outline" color="textTertiary" />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.surfaceRaised,
  },
});
