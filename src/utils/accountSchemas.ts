import { type InferType, mixed, object, string } from 'yup';
import type { Role } from '../types/api.generated';
import { emailSchema } from './emailSchema';
import { collapseWhitespace } from './personNames';

const email = emailSchema.required('Enter your e-mail address.');

export const profileSchema = object({
  displayName: string()
    .transform(collapseWhitespace)
    .required('Enter your name.')
    .max(80, 'Use 80 characters or fewer.'),
  role: mixed<Role>().required('Choose how you use Lashline.'),
});

export const signUpSchema = profileSchema.shape({
  email,
  password: string()
    .defined()
    .min(8, 'Use at least 8 characters.')
    .max(200, 'Use 200 characters or fewer.'),
});

export const signInSchema = object({ email, password: string().required('Enter your password.') });

export const passwordResetSchema = object({ email });

export type Profile = InferType<typeof profileSchema>;
