import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { colors, radii, sizes, spacing } from '../config/theme';
import { AppText } from './AppText';
import { BUTTON_VARIANTS, type ButtonVariant } from './buttonVariants';
import { GradientFill } from './GradientFill';
import { Icon, type IconName } from './Icon';
import { ScalePressable } from './ScalePressable';

interface ActionButtonProps {
  label: string;
  onPress(): void;
  variant?: ButtonVariant;
  icon?: IconName;
  isCompact?: boolean;
  /** Takes the remaining width of a row. */
  isExpanded?: boolean;
  isLoading?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function ActionButton({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact = false,
  isExpanded = false,
  isLoading = false,
  isDisabled = false,
  accessibilityLabel = label,
  style,
}: ActionButtonProps) {
  const { background, foreground } = BUTTON_VARIANTS[variant];
  return (
    <ScalePressable
      accessibilityLabel={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      hasHaptic={variant === 'primary'}
      onPress={() => onPress()}
      style={[
        styles.button,
        isCompact && styles.compact,
        isExpanded && styles.expanded,
        { backgroundColor: colors[background] },
        style,
      ]}
    >
      {variant === 'primary' && <GradientFill />}
      {isLoading && <ActivityIndicator color={colors[foreground]} />}
      {icon && !isLoading && <Icon name={icon} size={20} color={foreground} />}
      <AppText
        variant={isCompact ? 'label' : 'body'}
        font="semiBold"
        color={foreground}
        align="center"
        maxFontSizeMultiplier={1.5}
        style={styles.label}
      >
        {label}
      </AppText>
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    overflow: 'hidden',
  },
  compact: { minHeight: sizes.touchTarget },
  expanded: { flex: 1 },
  label: { flexShrink: 1 },
});
