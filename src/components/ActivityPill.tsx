import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '../config/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { ScalePressable } from './ScalePressable';
import { STATUS_TONES, type StatusTone } from './statusTones';

interface ActivityPillProps {
  label: string;
  tone?: StatusTone;
  onPress?(): void;
}

/** Reports background work and the offline state. MainTabBar positions it. */
export function ActivityPill({ label, tone = 'info', onPress }: ActivityPillProps) {
  const pill = (
    <View role="status" aria-live="polite" style={styles.pill}>
      <View style={[styles.dot, { backgroundColor: colors[STATUS_TONES[tone].foreground] }]} />
      <AppText variant="caption" font="medium" maxFontSizeMultiplier={1.4} style={styles.label}>
        {label}
      </AppText>
      {onPress && <Icon name="chevron-right" size={16} color="textSecondary" />}
    </View>
  );
  if (!onPress) return pill;
  return (
    <ScalePressable accessibilityLabel={label} onPress={() => onPress()} style={styles.target}>
      {pill}
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touchTarget, justifyContent: 'flex-end' },
  pill: {
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.pill,
    backgroundColor: colors.background,
    pointerEvents: 'none',
  },
  dot: { width: 7, height: 7, borderRadius: radii.pill },
  label: { flexShrink: 1 },
});
