import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { InlineMessage } from '../../components/InlineMessage';
import { TextField, type TextFieldProps } from '../../components/TextField';
import { colors, spacing } from '../../config/theme';
import { normalizeSlug, slugSchema } from './slug';
import { useSlugStatus } from './useSlugStatus';

interface SlugFieldProps extends Pick<TextFieldProps, 'error' | 'onChangeText' | 'ref'> {
  value: string;
  /** undefined before the studio is first saved. */
  savedSlug: string | undefined;
}

export function SlugField({ value, savedSlug, error, ...fieldProps }: SlugFieldProps) {
  const slug = normalizeSlug(value);
  const status = useSlugStatus(slug !== savedSlug && slugSchema.isValidSync(slug) ? slug : null);
  const isAvailable = status === 'available' && !error;
  return (
    <View style={styles.field}>
      <TextField
        label="Your link"
        prefix="/book/"
        value={value}
        error={status === 'taken' ? 'That link is taken. Try another.' : error}
        hint={isAvailable ? undefined : '3 to 30 letters, numbers or hyphens.'}
        autoCapitalize="none"
        autoCorrect={false}
        trailing={
          status === 'checking' && (
            <ActivityIndicator color={colors.textTertiary} style={styles.spinner} />
          )
        }
        {...fieldProps}
      />
      {isAvailable && <InlineMessage tone="success" message={`/book/${slug} is available.`} />}
      {isAvailable && !!savedSlug && (
        <InlineMessage tone="warning" message="Your old link and QR code will stop working." />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  spinner: { marginRight: spacing.md },
});
