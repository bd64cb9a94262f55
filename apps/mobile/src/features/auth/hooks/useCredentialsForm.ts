import { zodResolver } from '@hookform/resolvers/zod';
import { endpoints } from '@riffcue/contracts';
import { useForm, type UseFormReturn } from 'react-hook-form';

import { type ApiInput, callApi, setFormErrors } from '@/api';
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
  const { isSubmitting } = form.formState;
  const handleSubmit = form.handleSubmit(async (body) => {
    try {
      await startSession(await callApi(endpointName, { body }));
    } catch (error) {
      setFormErrors(form, error, { email_in_use: 'email', invalid_credentials: 'password' });
    }
  });
  return {
    form,
    submitForm() {
      if (!isSubmitting) void handleSubmit();
    },
  };
}
