import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { ActionButton } from '../../components/ActionButton';
import { FormTextField } from '../../components/FormTextField';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useApi } from '../../hooks/useServices';
import { useAppDispatch } from '../../hooks/useStore';
import { signUp } from '../../services/api/accounts';
import { startSession } from '../../store';
import type { ScreenProps } from '../../types/navigation';
import { signUpSchema } from '../../utils/accountSchemas';
import { AuthForm } from './AuthForm';
import {
  EMAIL_INPUT_PROPS,
  NAME_INPUT_PROPS,
  NEXT_KEY_PROPS,
  PASSWORD_INPUT_PROPS,
} from './inputProps';
import { RolePicker } from './RolePicker';

export function SignUpScreen({ navigation }: ScreenProps<'SignUp'>) {
  const api = useApi();
  const dispatch = useAppDispatch();
  const form = useForm({
    resolver: yupResolver(signUpSchema),
    defaultValues: { displayName: '', email: '', password: '' },
  });
  const submission = useFormSubmit(form, async (values) =>
    dispatch(startSession(await signUp(api, values))),
  );

  return (
    <AuthForm
      title="Create your account"
      subtitle="How will you use Lashline? You can switch later."
      submitLabel="Get started"
      {...submission}
    >
      <RolePicker control={form.control} name="role" />
      <FormTextField
        control={form.control}
        name="displayName"
        {...NAME_INPUT_PROPS}
        {...NEXT_KEY_PROPS}
        onSubmitEditing={() => form.setFocus('email')}
      />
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
        placeholder="At least 8 characters"
        autoComplete="new-password"
        onSubmitEditing={submission.submit}
      />
      <ActionButton
        label="How we look after your photos"
        variant="link"
        isCompact
        onPress={() => navigation.navigate('Privacy')}
      />
    </AuthForm>
  );
}
