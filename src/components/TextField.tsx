import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { colors, fonts, radii, sizes, spacing } from '../config/theme';
import { AppText, MAX_FONT_SCALE } from './AppText';
import { IconButton } from './IconButton';
import { InlineMessage } from './InlineMessage';

export interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  error?: string;
  hint?: string;
  /** Fixed text before the value, such as the start of a link. */
  prefix?: string;
  trailing?: ReactNode;
  /** A multiline field starts two lines high instead of four. */
  isCompact?: boolean;
  ref?: Ref<TextInput>;
}

/** With secureTextEntry the field gets a button that reveals the password. */
export function TextField({
  label,
  error,
  hint,
  prefix,
  trailing,
  isCompact = false,
  secureTextEntry,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <View style={styles.field}>
      <AppText variant="small" font="medium" color="textSecondary" aria-hidden>
        {label}
      </AppText>
      <View style={[styles.box, isFocused && styles.focused, !!error && styles.invalid]}>
        {!!prefix && <AppText color="textTertiary">{prefix}</AppText>}
        <TextInput
          accessibilityLabel={label}
          placeholderTextColor={colors.textTertiary}
          selectionColor={colors.accent}
          keyboardAppearance="dark"
          maxFontSizeMultiplier={MAX_FONT_SCALE.text}
          secureTextEntry={secureTextEntry && !isRevealed}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            inputProps.multiline && styles.multiline,
            isCompact && styles.compact,
          ]}
          {...inputProps}
        />
        {secureTextEntry && (
          <IconButton
            icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
            accessibilityLabel={isRevealed ? 'Hide characters' : 'Show characters'}
            variant="plain"
            color="textSecondary"
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
        {trailing}
      </View>
      {!!error && <InlineMessage message={error} />}
      {!error && !!hint && (
        <AppText variant="caption" color="textTertiary">
          {hint}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    borderWidth: 1,
    borderColor: colors.borderInput,
    borderRadius: radii.field,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.button - 2,
    paddingLeft: 0,
    paddingRight: spacing.md,
    color: colors.textPrimary,
    fontFamily: fonts.regular,
    fontSize: 15,
  },
  multiline: { minHeight: 112, paddingTop: 14, paddingBottom: 14, textAlignVertical: 'top' },
  compact: { minHeight: 68 },
});
