import { StyleSheet } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewProps,
} from 'react-native-keyboard-controller';
import { sizes, spacing } from '../config/theme';
import { useBottomClearance } from './useBottomClearance';

/** Leaves room for a ScreenFooter and a field's error between the caret and the keyboard. */
const KEYBOARD_OFFSET = sizes.button + 2 * spacing.xxl;

/** Scrolls a screen's content, with the screen margins and a 16 pt gap between children. */
export function ScreenScrollView({
  contentContainerStyle,
  ...scrollViewProps
}: KeyboardAwareScrollViewProps) {
  const paddingBottom = useBottomClearance();
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_OFFSET}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={[styles.content, { paddingBottom }, contentContainerStyle]}
      {...scrollViewProps}
    />
  );
}

const styles = StyleSheet.create({
  scrollView: { flex: 1 },
  content: {
    flexGrow: 1,
    gap: spacing.lg,
    paddingTop: spacing.xs,
    paddingHorizontal: sizes.screenMargin,
  },
});
