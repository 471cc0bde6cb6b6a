import { type InferType, object, string } from 'yup';
import type { Client } from '../../types/api.generated';
import { emailSchema } from '../../utils/emailSchema';
import { collapseWhitespace } from '../../utils/personNames';
import { getDialString } from './phoneNumbers';

export const MAX_NAME_LENGTH = 80;

function createTextSchema(maxLength: number) {
  return string()
    .defined()
    .trim()
    .max(maxLength, `Use ${maxLength.toLocaleString('en-GB')} characters or fewer.`);
}

export const clientSchema = object({
  name: createTextSchema(MAX_NAME_LENGTH).transform(collapseWhitespace).required('Enter a name.'),
  phone: createTextSchema(40).test(
    'phone',
    'Enter a phone number with at least 5 digits.',
    (phone) => phone === '' || getDialString(phone) !== '',
  ),
  email: emailSchema,
  allergies: createTextSchema(500),
  patchTestDate: string().defined(),
  notes: createTextSchema(2000),
});

export type ClientFormValues = InferType<typeof clientSchema>;

export function convertToFormValues(client: Client | undefined): ClientFormValues {
  return {
    name: client?.name ?? '',
    phone: client?.phone ?? '',
    email: client?.email ?? '',
    allergies: client?.allergies ?? '',
    patchTestDate: client?.patchTestDate ?? '',
    notes: client?.notes ?? '',
  };
}

export function convertToClientFields({ phone, email, patchTestDate, ...texts }: ClientFormValues) {
  return {
    ...texts,
    phone: phone || null,
    email: email || null,
    patchTestDate: patchTestDate || null,
  };
}
