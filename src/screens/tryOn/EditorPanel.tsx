import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../config/theme';

interface EditorPanelProps {
  children: ReactNode;
}

/** The rounded panel of controls. It overlaps the stage above it by its corner radius. */
export function EditorPanel({ children }: EditorPanelProps) {
  return <View style={styles.panel}>{children}</View>;
}

const styles = StyleSheet.create({
  panel: {
    marginTop: -radii.sheet,
    paddingTop: spacing.lg,
    gap: spacing.md,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.background,
  },
});
