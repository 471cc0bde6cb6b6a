import { StyleSheet, TextInput, View } from 'react-native';
import { colors, fonts, radii, spacing } from '../config/theme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface SearchFieldProps {
  /** Also the accessible name. */
  placeholder: string;
  value: string;
  /** Use 'words' where the text can become a name. */
  autoCapitalize?: 'none' | 'words';
  onChangeText(value: string): void;
}

export function SearchField({
  placeholder,
  value,
  autoCapitalize = 'none',
  onChangeText,
}: SearchFieldProps) {
  return (
    <View style={styles.box}>
      <Icon name="magnify" color="textTertiary" />
      <TextInput
        accessibilityLabel={placeholder}
        placeholder={placeholder}
        placeholderTextColor={colors.textTertiary}
        selectionColor={colors.accent}
        keyboardAppearance="dark"
        maxFontSizeMultiplier={1.3}
        autoCapitalize={autoCapitalize}
        autoCorrect={false}
        returnKeyType="search"
        value={value}
        onChangeText={onChangeText}
        style={styles.input}
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          accessibilityLabel="Clear search"
          variant="plain"
          color="textTertiary"
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    borderRadius: radii.field,
    backgroundColor: colors.surface,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    color: colors.textPrimary,
    fontFamily: fonts.regular,
    fontSize: 15,
  },
});
