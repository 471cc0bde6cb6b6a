import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { ActionButton } from '../../components/ActionButton';
import { FormTextField } from '../../components/FormTextField';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useApi } from '../../hooks/useServices';
import { useAppDispatch } from '../../hooks/useStore';
import { logIn } from '../../services/api/accounts';
import { startSession } from '../../store';
import type { ScreenProps } from '../../types/navigation';
import { signInSchema } from '../../utils/accountSchemas';
import { AuthForm } from './AuthForm';
import { EMAIL_INPUT_PROPS, NEXT_KEY_PROPS, PASSWORD_INPUT_PROPS } from './inputProps';

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>) {
  const api = useApi();
  const dispatch = useAppDispatch();
  const form = useForm({
    resolver: yupResolver(signInSchema),
    defaultValues: { email: '', password: '' },
  });
  const submission = useFormSubmit(form, async (values) =>
    dispatch(startSession(await logIn(api, values))),
  );

  return (
    <AuthForm
      title="Welcome back"
      subtitle="Your looks and maps are where you left them."
      submitLabel="Sign in"
      {...submission}
    >
      <FormTextField
        control={form.control}
        name="email"
        {...EMAIL_INPUT_PROPS}
        {...NEXT_KEY_PROPS}
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormTextField
        control={form.control}
        name="password"
        {...PASSWORD_INPUT_PROPS}
        autoComplete="current-password"
        onSubmitEditing={submission.submit}
      />
      <ActionButton
        label="Forgot your password?"
        variant="link"
        isCompact
        onPress={() => navigation.navigate('ForgotPassword', { email: form.getValues('email') })}
      />
    </AuthForm>
  );
}
