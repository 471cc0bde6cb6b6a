import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { Icon } from '../../components/Icon';
import { ScalePressable } from '../../components/ScalePressable';
import { useIsLargeText } from '../../components/useIsLargeText';
import { colors, radii, spacing } from '../../config/theme';
import type { Role, User } from '../../types/api.generated';

interface ProfileSummaryProps {
  user: User;
  onPress(): void;
}

const ROLE_LABELS: Record<Role, string> = { artist: 'Lash artist', diy: 'My own lashes' };

export function ProfileSummary({ user, onPress }: ProfileSummaryProps) {
  const roleLabel = ROLE_LABELS[user.role];
  const isLargeText = useIsLargeText();
  return (
    <ScalePressable
      accessibilityLabel={`Change name or role: ${user.displayName}, ${roleLabel}`}
      pressedScale={0.98}
      onPress={onPress}
      style={styles.card}
    >
      {!isLargeText && <Avatar name={user.displayName} size={56} />}
      <View style={styles.texts}>
        <AppText variant="heading">{user.displayName}</AppText>
        {!!user.email && (
          <AppText
            variant="small"
            color="textSecondary"
            numberOfLines={isLargeText ? undefined : 1}
            ellipsizeMode="middle"
          >
            {user.email}
          </AppText>
        )}
        <AppText variant="small" font="semiBold" color="accent">
          {roleLabel}
        </AppText>
      </View>
      <Icon name="chevron-right" color="textTertiary" />
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  texts: { flex: 1, gap: 2 },
});
