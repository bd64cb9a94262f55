import { useEffect } from 'react';

import { Button, FormLayout, Screen, ScreenHeader } from '@/components/ui';
import { updateDraft } from '@/features/drafts';
import { useOwnProfile } from '@/features/session';
import type { ScreenProps } from '@/lib/navigation';

import { DetailsFields } from '../components/DetailsFields';
import { FormErrorSummary } from '../components/FormErrorSummary';
import { StepIndicator } from '../components/StepIndicator';
import { withDraft } from '../components/withDraft';
import { useDetailsForm } from '../hooks/useDetailsForm';

export const DetailsScreen = withDraft<ScreenProps<'Details'>>(function DetailsStep({
  draft,
  navigation,
}) {
  const { gear } = useOwnProfile();
  const form = useDetailsForm(draft.details);
  const { subscribe } = form;

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) => updateDraft(() => ({ details: { ...values } })),
      }),
    [subscribe],
  );

  return (
    <Screen>
      <ScreenHeader title="Details" />
      <StepIndicator step="details" />
      <FormLayout
        footer={
          <>
            <FormErrorSummary control={form.control} />
            <Button
              label="Next"
              onPress={form.handleSubmit(() => navigation.navigate('ChordEditor'))}
            />
          </>
        }
      >
        <DetailsFields form={form} gearItems={gear} />
      </FormLayout>
    </Screen>
  );
});
