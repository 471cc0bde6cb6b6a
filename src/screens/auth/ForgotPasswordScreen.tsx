import { yupResolver } from '@hookform/resolvers/yup';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { FormTextField } from '../../components/FormTextField';
import { NoticeBanner } from '../../components/NoticeBanner';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useApi } from '../../hooks/useServices';
import { requestPasswordReset } from '../../services/api/accounts';
import type { ScreenProps } from '../../types/navigation';
import { passwordResetSchema } from '../../utils/accountSchemas';
import { AuthForm } from './AuthForm';
import { EMAIL_INPUT_PROPS } from './inputProps';

export function ForgotPasswordScreen({ navigation, route }: ScreenProps<'ForgotPassword'>) {
  const api = useApi();
  const [recipient, setRecipient] = useState<string | null>(null);
  const form = useForm({
    resolver: yupResolver(passwordResetSchema),
    defaultValues: { email: route.params?.email ?? '' },
  });
  const submission = useFormSubmit(form, async ({ email }) => {
    await requestPasswordReset(api, email);
    setRecipient(email);
  });

  if (recipient) {
    return (
      <AuthForm
        title="Check your inbox"
        subtitle={`If ${recipient} has an account, a link is on its way. It works once, for an hour.`}
        submitLabel="Back to sign in"
        submit={navigation.goBack}
      >
        <NoticeBanner
          message="Nothing yet? Look in your spam, or check the address."
          action={{ label: 'Try again', onPress: () => setRecipient(null) }}
        />
      </AuthForm>
    );
  }
  return (
    <AuthForm
      title="Reset your password"
      subtitle="We'll e-mail you a link to choose a new one."
      submitLabel="Send link"
      {...submission}
    >
      <FormTextField
        control={form.control}
        name="email"
        {...EMAIL_INPUT_PROPS}
        returnKeyType="send"
        onSubmitEditing={submission.submit}
      />
    </AuthForm>
  );
}
