import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { ActionButton } from '../../components/ActionButton';
import { InlineMessage } from '../../components/InlineMessage';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { type Profile, profileSchema } from '../../utils/accountSchemas';
import { ProfileFields } from './ProfileFields';

interface AppleProfileFormProps {
  displayName?: string;
  onSubmit(profile: Profile): Promise<void>;
}

export function AppleProfileForm({ displayName = '', onSubmit }: AppleProfileFormProps) {
  const form = useForm<Profile>({
    resolver: yupResolver(profileSchema),
    defaultValues: { displayName },
  });
  const { submit, isSubmitting, errorMessage } = useFormSubmit(form, onSubmit);

  return (
    <>
      <ProfileFields control={form.control} onSubmit={submit} />
      {!!errorMessage && <InlineMessage message={errorMessage} />}
      <ActionButton label="Get started" isLoading={isSubmitting} onPress={submit} />
    </>
  );
}
