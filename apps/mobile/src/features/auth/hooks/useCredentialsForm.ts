import { zodResolver } from '@hookform/resolvers/zod';
import { endpoints } from '@riffcue/contracts';
import { useForm, type UseFormReturn } from 'react-hook-form';

import { type ApiInput, callApi, useFormSubmit } from '@/api';
import { startSession } from '@/features/session';

export interface CredentialsForm {
  form: UseFormReturn<ApiInput<'signIn'>['body']>;
  submitForm: () => void;
}

export function useCredentialsForm(endpointName: 'signIn' | 'signUp', email = ''): CredentialsForm {
  const form = useForm({
    resolver: zodResolver(endpoints[endpointName].body),
    defaultValues: { email, password: '' },
  });
  const submitForm = useFormSubmit(
    form,
    async (body) => startSession(await callApi(endpointName, { body })),
    { email_in_use: 'email', invalid_credentials: 'password' },
  );
  return { form, submitForm };
}
