import { zodResolver } from '@hookform/resolvers/zod';
import { type ReportInput, reportInputSchema } from '@riffcue/contracts';
import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';

import { callApi, useFormSubmit } from '@/api';

import type { ReportTarget } from '../model/report-target';

const formSchema = reportInputSchema.pick({ reason: true, details: true });

export interface ReportForm {
  form: UseFormReturn<Pick<ReportInput, 'reason' | 'details'>>;
  submitForm: () => void;
}

export function useReportForm(target: ReportTarget): ReportForm & { isSent: boolean } {
  const [isSent, setIsSent] = useState(false);
  const form = useForm({ resolver: zodResolver(formSchema), defaultValues: { details: '' } });
  const submitForm = useFormSubmit(form, async (values) => {
    await callApi('createReport', {
      body: { ...values, targetType: target.type, targetId: target.id },
    });
    setIsSent(true);
  });
  return { form, submitForm, isSent };
}
