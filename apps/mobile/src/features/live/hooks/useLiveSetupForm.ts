import { zodResolver } from '@hookform/resolvers/zod';
import {
  getDefaultTuning,
  type Instrument,
  type LiveSession,
  type LiveSessionInput,
  liveSessionInputSchema,
} from '@riffcue/contracts';
import { useForm, type UseFormReturn, useWatch } from 'react-hook-form';

import { useFormSubmit } from '@/api';
import { useDiscardGuard } from '@/components/useDiscardGuard';
import { useOwnProfile } from '@/features/session';

import { sendLiveEvent } from '../api/send-live-event';

interface LiveSetupForm {
  form: UseFormReturn<LiveSessionInput>;
  instrument: Instrument;
  submitForm(): void;
}

export function useLiveSetupForm(onStarted: (session: LiveSession) => void): LiveSetupForm {
  const [mainInstrument = 'guitar'] = useOwnProfile().instruments;
  const form = useForm<LiveSessionInput>({
    resolver: zodResolver(liveSessionInputSchema),
    defaultValues: {
      title: '',
      instrument: mainInstrument,
      tuning: getDefaultTuning(mainInstrument),
    },
  });
  const instrument = useWatch({ control: form.control, name: 'instrument' });
  useDiscardGuard(form.formState.dirtyFields.title === true, 'Your title won’t be kept.');
  const submitForm = useFormSubmit(form, async (input) =>
    onStarted((await sendLiveEvent('live:start', input)).session),
  );

  return { form, instrument, submitForm };
}
