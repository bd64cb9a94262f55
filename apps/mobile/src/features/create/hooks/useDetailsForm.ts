import { zodResolver } from '@hookform/resolvers/zod';
import { getTuningError, type PostDetails, postDetailsSchema } from '@riffcue/contracts';
import { useForm, type UseFormReturn } from 'react-hook-form';

const formSchema = postDetailsSchema.superRefine(({ instrument, tuning }, context) => {
  const message = getTuningError(instrument, tuning);
  if (message) context.addIssue({ code: 'custom', path: ['tuning'], message });
});

export type DetailsForm = UseFormReturn<PostDetails>;

export function useDetailsForm(defaultValues: PostDetails): DetailsForm {
  return useForm({ defaultValues, mode: 'onChange', resolver: zodResolver(formSchema) });
}
