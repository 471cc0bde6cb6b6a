import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../config/theme';

interface ChipRowProps {
  children: ReactNode;
  /** Wraps onto further lines instead of scrolling. */
  isWrapped?: boolean;
}

/** Lays out ChoiceChips inside the screen margins. The scrolling row extends to the screen edges. */
export function ChipRow({ children, isWrapped = false }: ChipRowProps) {
  if (isWrapped) return <View style={styles.wrapped}>{children}</View>;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  wrapped: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -sizes.screenMargin },
  content: { gap: spacing.sm, paddingHorizontal: sizes.screenMargin },
});
