import type { ReactElement } from 'react';
import { useFormState } from 'react-hook-form';

import { InlineError } from '@/components/ui';

import type { DetailsForm } from '../hooks/useDetailsForm';

/** Stands beside the submit button, since the field at fault can be scrolled out of view. */
export function FormErrorSummary({ control }: Pick<DetailsForm, 'control'>): ReactElement {
  const { errors, isSubmitted } = useFormState({ control });
  const fieldLabel =
    (errors.caption && 'caption') ?? (errors.tuning && 'tuning') ?? (errors.tabText && 'tab');
  return (
    <InlineError message={isSubmitted && fieldLabel ? `Check the ${fieldLabel} to go on.` : null} />
  );
}
