import { Pressable, StyleSheet } from 'react-native';
import { colors, radii, sizes } from '../config/theme';
import { formatDate } from '../utils/dateTime';
import { AppText } from './AppText';

interface DayButtonProps {
  /** YYYY-MM-DD. */
  date: string;
  isSelected: boolean;
  isDimmed?: boolean;
  hasBackground?: boolean;
  accessibilityLabel?: string;
  onPress(): void;
}

export const DAY_BUTTON_HEIGHT = 56;

/** Uses a plain Pressable because the calendar's week strip mounts three weeks of them. */
export function DayButton({
  date,
  isSelected,
  isDimmed = false,
  hasBackground = false,
  accessibilityLabel = formatDate(date),
  onPress,
}: DayButtonProps) {
  const numberColor = isDimmed ? 'textTertiary' : 'textPrimary';
  return (
    <Pressable
      role="button"
      accessibilityLabel={accessibilityLabel}
      aria-selected={isSelected}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.button,
        (hasBackground || pressed) && styles.filled,
        isSelected && styles.selected,
      ]}
    >
      <AppText
        variant="caption"
        color={isSelected ? 'onAccent' : 'textSecondary'}
        maxFontSizeMultiplier={1.2}
      >
        {formatDate(date, 'ddd')}
      </AppText>
      <AppText
        variant="navigationTitle"
        font={isDimmed ? 'regular' : 'bold'}
        color={isSelected ? 'onAccent' : numberColor}
        maxFontSizeMultiplier={1.2}
      >
        {formatDate(date, 'D')}
      </AppText>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: '100%',
    minWidth: sizes.touchTarget,
    height: DAY_BUTTON_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.field,
  },
  filled: { backgroundColor: colors.surfaceRaised },
  selected: { backgroundColor: colors.selected },
});
