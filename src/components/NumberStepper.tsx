import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { colors, fonts, sizes, spacing } from '../config/theme';
import { parseDecimal } from '../utils/parseDecimal';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { InlineMessage } from './InlineMessage';
import { useIsLargeText } from './useIsLargeText';

interface NumberStepperProps {
  label: string;
  value: number;
  min: number;
  max: number;
  step?: number;
  /** Typed values are rounded to this many decimal places. */
  decimalPlaces?: number;
  unit?: string;
  formatValue?(value: number): string;
  /** Receives only values between min and max. */
  onChange(value: number): void;
}

/** A typed value outside the range is clamped and explained under the control. */
export function NumberStepper({
  label,
  value,
  min,
  max,
  step = 1,
  decimalPlaces = 0,
  unit = '',
  formatValue = String,
  onChange,
}: NumberStepperProps) {
  const [edit, setEdit] = useState<{ text: string; previousValue: number } | null>(null);
  const [error, setError] = useState<string | null>(null);
  const isLargeText = useIsLargeText();
  const range = `${formatValue(min)} to ${formatValue(max)} ${unit}`.trim();
  const rangeError = `${label} must be ${range}.`;

  function applyValue(nextValue: number) {
    const clampedValue = Math.min(max, Math.max(min, Number(nextValue.toFixed(decimalPlaces))));
    if (clampedValue !== value) onChange(clampedValue);
  }

  function stepValue(direction: 1 | -1) {
    setEdit(null);
    setError(null);
    applyValue(value + direction * step);
  }

  // Applied on each keystroke, because pressing Save does not blur the input on a phone.
  function handleChangeText(text: string) {
    const previousValue = edit?.previousValue ?? value;
    const nextValue = parseDecimal(text, unit) ?? previousValue;
    setEdit({ text, previousValue });
    // A value below min may be the first digit of a valid one, so it is reported on blur.
    setError(nextValue > max ? rangeError : null);
    applyValue(nextValue);
  }

  function finishEditing() {
    if (!edit) return;
    const typedValue = parseDecimal(edit.text, unit);
    if (typedValue === null) setError(`Enter a number from ${range}.`);
    else if (typedValue < min || typedValue > max) setError(rangeError);
    setEdit(null);
  }

  return (
    <View style={styles.stepper}>
      <View style={[styles.row, isLargeText && styles.wrappingRow]}>
        <AppText
          color="textSecondary"
          style={isLargeText ? styles.fullWidthLabel : styles.label}
          aria-hidden
        >
          {label}
        </AppText>
        <IconButton
          icon="minus"
          accessibilityLabel={`Decrease ${label.toLowerCase()}`}
          isDisabled={value <= min}
          hasHaptic
          onPress={() => stepValue(-1)}
        />
        <View style={styles.valueBox}>
          <TextInput
            accessibilityLabel={label}
            accessibilityHint={unit}
            inputMode={decimalPlaces > 0 ? 'decimal' : 'numeric'}
            returnKeyType="done"
            keyboardAppearance="dark"
            selectionColor={colors.accent}
            selectTextOnFocus
            maxFontSizeMultiplier={1.2}
            value={edit?.text ?? formatValue(value)}
            onChangeText={handleChangeText}
            onBlur={finishEditing}
            onSubmitEditing={finishEditing}
            style={[styles.input, !unit && styles.centered]}
          />
          {!!unit && (
            <AppText variant="small" color="textSecondary" maxFontSizeMultiplier={1.2} aria-hidden>
              {unit}
            </AppText>
          )}
        </View>
        <IconButton
          icon="plus"
          accessibilityLabel={`Increase ${label.toLowerCase()}`}
          isDisabled={value >= max}
          hasHaptic
          onPress={() => stepValue(1)}
        />
      </View>
      {error && <InlineMessage message={error} />}
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { gap: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center' },
  label: { flex: 1, paddingRight: spacing.sm },
  wrappingRow: { flexWrap: 'wrap' },
  fullWidthLabel: { width: '100%' },
  valueBox: {
    width: 100,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
  input: {
    width: 52,
    minHeight: sizes.touchTarget,
    padding: 0,
    color: colors.textPrimary,
    fontFamily: fonts.bold,
    fontSize: 19,
    textAlign: 'right',
  },
  centered: { textAlign: 'center' },
});
