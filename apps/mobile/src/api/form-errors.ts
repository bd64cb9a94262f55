import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';

import { ApiError, type ApiErrorCode } from './api-error';
import { getErrorMessage } from './error-messages';

/**
 * Shows a failed submission in form: on the field that fieldByCode names for its code, else on the
 * fields that the server names, else as `formState.errors.root`.
 */
export function setFormErrors<Values extends FieldValues>(
  form: Pick<UseFormReturn<Values>, 'setError' | 'getValues'>,
  error: unknown,
  fieldByCode: Partial<Record<ApiErrorCode, FieldPath<Values>>> = {},
): void {
  const apiError = error instanceof ApiError ? error : undefined;
  const mappedField = apiError && fieldByCode[apiError.code];
  const messageByField = mappedField ? { [mappedField]: getErrorMessage(error) } : apiError?.fields;
  const entries = Object.entries(messageByField ?? {}).filter(([name]) => name in form.getValues());

  if (entries.length === 0) form.setError('root', { message: getErrorMessage(error) });
  entries.forEach(([name, message], index) => {
    // The filter above keeps only the names of the form's own fields.
    form.setError(name as FieldPath<Values>, { message }, { shouldFocus: index === 0 });
  });
}
