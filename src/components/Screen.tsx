import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors } from '../config/theme';

interface ScreenProps {
  children: ReactNode;
  /** Lets a photo or an illustration extend under the status bar. */
  isFullBleed?: boolean;
}

/** The root of a screen. It holds a header, a scroll view or list, and optionally a footer. */
export function Screen({ children, isFullBleed = false }: ScreenProps) {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.screen, !isFullBleed && { paddingTop: insets.top }]}>{children}</View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
});
