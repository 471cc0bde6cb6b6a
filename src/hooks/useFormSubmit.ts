import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';
import { getApiError, getErrorMessage } from '../services/api/errors';

/**
 * Submits a form that needs the server. A refusal that names one of the form's fields is shown
 * beside that field; any other failure is returned as errorMessage.
 */
export function useFormSubmit<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  sendValues: (values: Values) => Promise<unknown>,
) {
  const submit = form.handleSubmit(async (values) => {
    try {
      await sendValues(values);
    } catch (error) {
      const field = getApiError(error)?.field;
      const errorName = field && field in values ? (field as Path<Values>) : 'root';
      form.setError(errorName, { message: getErrorMessage(error) }, { shouldFocus: true });
    }
  });

  const { isSubmitting, errors } = form.formState;
  return { submit: () => submit(), isSubmitting, errorMessage: errors.root?.message };
}
