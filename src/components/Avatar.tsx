import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, sizes } from '../config/theme';
import { getInitials } from '../utils/personNames';
import { AppText } from './AppText';
import { GradientFill } from './GradientFill';

interface AvatarProps {
  name: string;
  size?: number;
  /** An image that covers the initials. */
  children?: ReactNode;
}

export function Avatar({ name, size = sizes.touchTarget, children }: AvatarProps) {
  return (
    <View aria-hidden style={[styles.avatar, { width: size, height: size }]}>
      <GradientFill gradient="illustration" />
      <AppText
        font="display"
        color="onIllustration"
        allowFontScaling={false}
        style={{ fontSize: size * 0.4, lineHeight: size * 0.55 }}
      >
        {getInitials(name)}
      </AppText>
      {children && <View style={StyleSheet.absoluteFill}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    overflow: 'hidden',
  },
});
