import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Keyboard, Platform, Pressable, StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { colors } from '../config/theme';

interface BackdropProps {
  opacity: SharedValue<number>;
  onDismiss(): void;
}

/** Dims the screen behind an overlay. A tap on it, or Android's back button, calls onDismiss. */
export function Backdrop({ opacity, onDismiss }: BackdropProps) {
  const fadeStyle = useAnimatedStyle(() => ({ opacity: Math.min(opacity.value, 1) }));
  const handleBackPress = useEffectEvent(() => {
    onDismiss();
    return true;
  });

  useEffect(() => Keyboard.dismiss(), []);

  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
    return () => subscription.remove();
  }, []);

  return (
    <Animated.View aria-hidden style={[styles.backdrop, fadeStyle]}>
      <Pressable accessible={false} onPress={() => onDismiss()} style={StyleSheet.absoluteFill} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  backdrop: { ...StyleSheet.absoluteFill, backgroundColor: colors.backdrop },
});
