import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';

import type { ApiErrorCode } from './api-error';
import { setFormErrors } from './form-errors';

/**
 * Returns a function that validates form and calls sendValues, unless a submission is in progress.
 * A failure is shown as by setFormErrors.
 */
export function useFormSubmit<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  sendValues: (values: Output) => Promise<void>,
  fieldByCode?: Partial<Record<ApiErrorCode, FieldPath<Values>>>,
): () => void {
  const { isSubmitting } = form.formState;
  const handleSubmit = form.handleSubmit((values) =>
    sendValues(values).catch((error) => setFormErrors(form, error, fieldByCode)),
  );
  return () => {
    if (!isSubmitting) void handleSubmit();
  };
}
