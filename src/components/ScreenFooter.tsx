import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { colors, sizes, spacing } from '../config/theme';
import { useBottomInset } from './useBottomClearance';

interface ScreenFooterProps {
  children: ReactNode;
  /** In a row, give the primary ActionButton `isExpanded`. */
  isRow?: boolean;
}

/** Holds a screen's main actions above the home bar, or above the keyboard while it is open. */
export function ScreenFooter({ children, isRow = false }: ScreenFooterProps) {
  const paddingBottom = useBottomInset();
  return (
    <KeyboardStickyView offset={{ opened: paddingBottom - spacing.md }}>
      <View style={[styles.footer, isRow && styles.row, { paddingBottom }]}>{children}</View>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  footer: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingHorizontal: sizes.screenMargin,
    backgroundColor: colors.background,
  },
  row: { flexDirection: 'row', alignItems: 'center' },
});
