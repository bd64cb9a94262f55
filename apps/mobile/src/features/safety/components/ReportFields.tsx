import { MAX_REPORT_DETAILS_LENGTH, REPORT_REASONS } from '@riffcue/contracts';
import CircleEllipsis from 'lucide-react-native/icons/circle-ellipsis';
import Copyright from 'lucide-react-native/icons/copyright';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Megaphone from 'lucide-react-native/icons/megaphone';
import MessageCircleWarning from 'lucide-react-native/icons/message-circle-warning';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactElement, useState } from 'react';
import { useController } from 'react-hook-form';

import { Button, FormTextField, InlineError, SettingsGroup, SettingsRow } from '@/components/ui';

import type { ReportForm } from '../hooks/useReportForm';

const ROW_BY_REASON = {
  spam: { icon: Megaphone, label: 'Spam or scam' },
  harassment: { icon: MessageCircleWarning, label: 'Harassment or hate' },
  sexual: { icon: EyeOff, label: 'Nudity or sexual content' },
  violence: { icon: TriangleAlert, label: 'Violence or self-harm' },
  copyright: { icon: Copyright, label: 'Someone else’s work' },
  other: { icon: CircleEllipsis, label: 'Something else' },
};

/** Asks for the reason first, so that the details and the button fit above the keyboard. */
export function ReportFields({ form, submitForm }: ReportForm): ReactElement {
  const { field: reasonField } = useController({ control: form.control, name: 'reason' });
  const [isChoosingReason, setIsChoosingReason] = useState(false);

  if (!reasonField.value || isChoosingReason) {
    return (
      <SettingsGroup title="What’s wrong?">
        {REPORT_REASONS.map((reason) => (
          <SettingsRow
            key={reason}
            {...ROW_BY_REASON[reason]}
            onPress={() => {
              reasonField.onChange(reason);
              setIsChoosingReason(false);
            }}
          />
        ))}
      </SettingsGroup>
    );
  }

  return (
    <>
      <SettingsGroup>
        <SettingsRow
          {...ROW_BY_REASON[reasonField.value]}
          trailing={
            <Button
              label="Change"
              aria-label="Change reason"
              variant="muted"
              size="small"
              onPress={() => setIsChoosingReason(true)}
            />
          }
        />
      </SettingsGroup>
      <FormTextField
        control={form.control}
        name="details"
        label="Details (optional)"
        placeholder="What should we look at?"
        multiline
        characterLimit={MAX_REPORT_DETAILS_LENGTH}
      />
      <InlineError message={form.formState.errors.root?.message} />
      <Button label="Send report" isLoading={form.formState.isSubmitting} onPress={submitForm} />
    </>
  );
}
