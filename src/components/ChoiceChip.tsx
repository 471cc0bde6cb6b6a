import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '../config/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { ScalePressable } from './ScalePressable';

interface ChoiceChipProps {
  label: string;
  onPress(): void;
  isSelected?: boolean;
  icon?: IconName;
  isDisabled?: boolean;
  accessibilityLabel?: string;
}

export function ChoiceChip({
  label,
  onPress,
  isSelected = false,
  icon,
  isDisabled = false,
  accessibilityLabel = label,
}: ChoiceChipProps) {
  const color = isSelected ? 'onAccent' : 'textPrimary';
  return (
    <ScalePressable
      accessibilityLabel={accessibilityLabel}
      aria-selected={isSelected}
      disabled={isDisabled}
      hasHaptic
      onPress={() => onPress()}
      style={styles.target}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        {icon && <Icon name={icon} size={16} color={color} />}
        <AppText
          variant="label"
          font={isSelected ? 'semiBold' : 'medium'}
          color={color}
          style={styles.label}
        >
          {label}
        </AppText>
      </View>
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  target: { maxWidth: '100%', paddingVertical: (sizes.touchTarget - sizes.chip) / 2 },
  chip: {
    minHeight: sizes.chip,
    minWidth: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceRaised,
  },
  selected: { backgroundColor: colors.selected },
  label: { flexShrink: 1 },
});
