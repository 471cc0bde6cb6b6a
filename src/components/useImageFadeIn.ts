import {
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { durations } from '../config/theme';

const FADE_TIMING = { duration: durations.imageFade, reduceMotion: ReduceMotion.Never };

/** fadeStyle is transparent until startFade is called. Pass startFade as an Image's onLoad. */
export function useImageFadeIn() {
  const opacity = useSharedValue(0);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.value }));
  return { fadeStyle, startFade: () => opacity.set(withTiming(1, FADE_TIMING)) };
}
