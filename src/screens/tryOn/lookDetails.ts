import { boolean, object, string, type InferType } from 'yup';

const MAXIMUM_NAME_LENGTH = 80;
export const SAVE_FAILURE_MESSAGE = "Couldn't save the look. Try again.";

export const lookDetailsSchema = object({
  name: string()
    .trim()
    .required('Give the look a name.')
    .max(MAXIMUM_NAME_LENGTH, `Use at most ${MAXIMUM_NAME_LENGTH} characters.`),
  clientId: string().nullable().defined(),
  favourite: boolean().required(),
});

export type LookDetails = InferType<typeof lookDetailsSchema>;
