import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '../../components/ActionButton';
import { FormTextField } from '../../components/FormTextField';
import { NoticeBanner } from '../../components/NoticeBanner';
import { RolePicker } from '../../components/RolePicker';
import { spacing } from '../../config/theme';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { type Profile, profileSchema } from '../../utils/accountSchemas';
import { NAME_INPUT_PROPS } from '../auth/inputProps';

interface ProfileFormProps {
  defaultValues: Partial<Profile>;
  submitLabel: string;
  onSubmit(profile: Profile): Promise<unknown>;
}

/** The role and name, for a first Apple sign-in and for Settings. */
export function ProfileForm({ defaultValues, submitLabel, onSubmit }: ProfileFormProps) {
  const form = useForm<Profile>({ resolver: yupResolver(profileSchema), defaultValues });
  const { submit, isSubmitting, errorMessage } = useFormSubmit(form, onSubmit);
  const isLeavingArtistRole = defaultValues.role === 'artist' && form.watch('role') === 'diy';

  return (
    <View style={styles.form}>
      <RolePicker control={form.control} name="role" />
      {isLeavingArtistRole && (
        <NoticeBanner message="Clients and Calendar are hidden, and your studio page stops taking bookings. Everything is kept for when you switch back." />
      )}
      <FormTextField
        control={form.control}
        name="displayName"
        {...NAME_INPUT_PROPS}
        onSubmitEditing={submit}
      />
      {!!errorMessage && <NoticeBanner tone="danger" message={errorMessage} />}
      <ActionButton label={submitLabel} isLoading={isSubmitting} onPress={submit} />
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.lg },
});
