import type { ReactElement } from 'react';
import { useFormState, useWatch } from 'react-hook-form';

import { InlineError } from '@/components/ui';
import { getTabTextLabel } from '@/lib/labels';

import type { DetailsForm } from '../hooks/useDetailsForm';

/** Stands beside the submit button, since the field at fault can be scrolled out of view. */
export function FormErrorSummary({ control }: Pick<DetailsForm, 'control'>): ReactElement {
  const { errors, isSubmitted } = useFormState({ control });
  const instrument = useWatch({ control, name: 'instrument' });
  const fieldLabel =
    (errors.caption && 'caption') ??
    (errors.tuning && 'tuning') ??
    (errors.tabText && getTabTextLabel(instrument).toLowerCase());
  return (
    <InlineError message={isSubmitted && fieldLabel ? `Check the ${fieldLabel} to go on.` : null} />
  );
}
