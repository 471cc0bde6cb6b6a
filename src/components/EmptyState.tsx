import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../config/theme';
import { ActionButton } from './ActionButton';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { EyeIllustration } from './lashes/EyeIllustration';

interface EmptyStateProps {
  title: string;
  message?: string;
  /** Replaces the illustration, for a search without results or a section of a screen. */
  icon?: IconName;
  action?: { label: string; onPress(): void; icon?: IconName };
  /** Further buttons under the action. */
  children?: ReactNode;
}

export function EmptyState({ title, message, icon, action, children }: EmptyStateProps) {
  return (
    <View style={styles.container}>
      {icon ? (
        <View style={styles.iconCircle}>
          <Icon name={icon} size={30} color="accent" />
        </View>
      ) : (
        <EyeIllustration style={styles.illustration} />
      )}
      <View style={styles.texts}>
        <AppText variant="heading" role="heading" align="center">
          {title}
        </AppText>
        {!!message && (
          <AppText color="textSecondary" align="center">
            {message}
          </AppText>
        )}
      </View>
      {action && <ActionButton {...action} style={styles.action} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.lg,
  },
  illustration: { width: 184, height: 124, borderRadius: radii.hero },
  iconCircle: {
    padding: spacing.lg,
    borderRadius: radii.pill,
    backgroundColor: colors.accentMuted,
  },
  texts: { maxWidth: 300, gap: spacing.xs },
  action: { minWidth: 200 },
});
