import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../config/theme';
import { AppText } from './AppText';

interface TabHeaderProps {
  title: string;
  /** A small line above the title. */
  overline?: string;
  actions?: ReactNode;
}

export function TabHeader({ title, overline, actions }: TabHeaderProps) {
  return (
    <View style={styles.header}>
      <View style={styles.titles}>
        {!!overline && (
          <AppText variant="small" color="textSecondary">
            {overline}
          </AppText>
        )}
        <AppText variant="title" role="heading" numberOfLines={2}>
          {title}
        </AppText>
      </View>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.touchTarget + 2 * spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: sizes.screenMargin,
    paddingVertical: spacing.sm,
  },
  titles: { flex: 1 },
});
