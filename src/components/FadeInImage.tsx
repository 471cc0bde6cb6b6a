import type { ImageProps } from 'react-native';
import Animated from 'react-native-reanimated';
import { useImageFadeIn } from './useImageFadeIn';

type FadeInImageProps = Omit<ImageProps, 'onLoad' | 'fadeDuration'>;

/** An Image that fades in once it has loaded. */
export function FadeInImage({ style, ...imageProps }: FadeInImageProps) {
  const { fadeStyle, startFade } = useImageFadeIn();
  return (
    <Animated.Image
      accessibilityIgnoresInvertColors
      {...imageProps}
      fadeDuration={0}
      onLoad={startFade}
      style={[style, fadeStyle]}
    />
  );
}
