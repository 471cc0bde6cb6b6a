import type { ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';
import { spacing } from '../config/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { ScalePressable } from './ScalePressable';
import { useIsLargeText } from './useIsLargeText';

interface ListRowProps extends Pick<
  AccessibilityProps,
  'role' | 'aria-checked' | 'accessibilityHint'
> {
  title: string;
  subtitle?: string;
  /** A short text at the trailing edge, such as a setting's value. Large text moves it under the title. */
  value?: string;
  icon?: IconName;
  leading?: ReactNode;
  /** Replaces the chevron of a pressable row. Pass null for nothing. */
  trailing?: ReactNode;
  /** Shown under the texts. */
  footer?: ReactNode;
  onPress?(): void;
  isDestructive?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
}

export function ListRow({
  title,
  subtitle,
  value,
  icon,
  leading,
  footer,
  onPress,
  trailing = onPress && <Icon name="chevron-right" color="textTertiary" />,
  isDestructive = false,
  isDisabled = false,
  accessibilityLabel = [title, subtitle, value].filter(Boolean).join(', '),
  ...accessibilityProps
}: ListRowProps) {
  const isLargeText = useIsLargeText();
  const content = (
    <>
      {icon && <Icon name={icon} color={isDestructive ? 'danger' : 'accent'} />}
      {leading}
      <View style={styles.texts}>
        <AppText
          font="semiBold"
          color={isDestructive ? 'danger' : 'textPrimary'}
          numberOfLines={isLargeText ? undefined : 3}
        >
          {title}
        </AppText>
        {!!subtitle && (
          <AppText variant="small" color="textSecondary">
            {subtitle}
          </AppText>
        )}
        {!!value && isLargeText && (
          <AppText variant="small" color="textSecondary">
            {value}
          </AppText>
        )}
        {footer}
      </View>
      {!!value && !isLargeText && (
        <AppText
          variant="small"
          color="textSecondary"
          align="right"
          numberOfLines={2}
          style={styles.value}
        >
          {value}
        </AppText>
      )}
      {trailing}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <ScalePressable
      accessibilityLabel={accessibilityLabel}
      pressedScale={0.98}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.row}
      {...accessibilityProps}
    >
      {content}
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1 },
  value: { maxWidth: '45%' },
});
