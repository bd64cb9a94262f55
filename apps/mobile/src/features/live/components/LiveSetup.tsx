import { type LiveSession, MAX_LIVE_TITLE_LENGTH } from '@riffcue/contracts';
import Radio from 'lucide-react-native/icons/radio';
import SwitchCamera from 'lucide-react-native/icons/switch-camera';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsOnline } from '@/api';
import { InstrumentFields } from '@/components/InstrumentFields';
import { Button, FormLayout, FormTextField, IconButton, InlineError } from '@/components/ui';

import { CaptureFailureNotice } from './CaptureFailureNotice';
import { LiveBackdrop } from './LiveBackdrop';
import { LiveVideo } from './LiveVideo';
import { Scrim } from './Scrim';
import type { Capture } from '../hooks/useCapture';
import { useLiveSetupForm } from '../hooks/useLiveSetupForm';

interface LiveSetupProps {
  capture: Capture;
  onStarted(session: LiveSession): void;
}

export function LiveSetup({ capture, onStarted }: LiveSetupProps): ReactElement {
  const topInset = useSafeAreaInsets().top;
  const isOnline = useIsOnline();
  const { form, instrument, submitForm } = useLiveSetupForm(onStarted);
  const { errors, isSubmitting } = form.formState;

  return (
    <>
      <LiveBackdrop instrument={instrument} />
      <LiveVideo
        stream={capture.camera}
        label="Camera preview"
        isMirrored={capture.isFrontCamera}
      />
      <View className="items-end px-4 pb-2.5" style={{ paddingTop: topInset }}>
        <Scrim edge="top" />
        <IconButton
          icon={SwitchCamera}
          label="Flip camera"
          variant="overlay"
          className="mt-2.5"
          onPress={capture.flipCamera}
        />
      </View>
      <FormLayout
        className="gap-0 p-0"
        footer={
          <>
            <InlineError
              message={isOnline ? errors.root?.message : 'You’re offline. Connect to go live.'}
            />
            <Button
              label="Go live"
              icon={Radio}
              variant="live"
              isLoading={isSubmitting}
              disabled={!isOnline || !capture.camera || !capture.microphone}
              onPress={submitForm}
            />
          </>
        }
      >
        <View className="min-h-[140px] grow items-center justify-center p-4">
          {capture.hasFailed && <CaptureFailureNotice onRetry={capture.restart} />}
        </View>
        <View className="gap-3.5 rounded-t-sheet bg-background/85 px-6 pb-1 pt-5">
          <FormTextField
            control={form.control}
            name="title"
            label="Title"
            placeholder="What are you playing?"
            returnKeyType="done"
            characterLimit={MAX_LIVE_TITLE_LENGTH}
          />
          <InstrumentFields
            control={form.control}
            instrumentName="instrument"
            tuningName="tuning"
          />
        </View>
      </FormLayout>
    </>
  );
}
