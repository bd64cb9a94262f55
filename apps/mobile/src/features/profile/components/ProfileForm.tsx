import { HANDLE_TAKEN_MESSAGE, MAX_BIO_LENGTH, type OwnProfile } from '@riffcue/contracts';
import AtSign from 'lucide-react-native/icons/at-sign';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { Controller, type UseFormReturn, useFormState, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { useFormSubmit } from '@/api';
import {
  Button,
  Field,
  FormLayout,
  FormTextField,
  Icon,
  InlineError,
  INSTRUMENT_OPTIONS,
  MultiChipGroup,
  Spinner,
} from '@/components/ui';
import { GearListEditor } from '@/features/gear';

import { AvatarField } from './AvatarField';
import { SkillLevelPicker } from './SkillLevelPicker';
import { type ProfileChanges, saveProfile } from '../api/save-profile';
import { useHandleStatus } from '../hooks/useHandleStatus';

interface ProfileFormProps {
  form: UseFormReturn<ProfileChanges>;
  /** Undefined during setup. */
  profile?: OwnProfile;
}

export function ProfileForm({ form, profile }: ProfileFormProps): ReactElement {
  const { control } = form;
  const { errors, isSubmitting, isSubmitted } = useFormState({ control });
  const handleStatus = useHandleStatus(useWatch({ control, name: 'handle' }), profile?.handle);
  // The field with the error may be scrolled out of view.
  const isBlocked = handleStatus === 'taken' || (isSubmitted && Object.keys(errors).length > 0);

  const submitForm = useFormSubmit(form, saveProfile);

  return (
    <FormLayout
      footer={
        <>
          <InlineError
            message={errors.root?.message ?? (isBlocked ? 'Fix the marked fields to save' : null)}
          />
          <Button
            label="Save profile"
            isLoading={isSubmitting}
            disabled={handleStatus === 'taken'}
            onPress={submitForm}
          />
        </>
      }
    >
      <AvatarField control={control} savedAvatarUrl={profile?.avatarUrl ?? null} />
      <FormTextField
        control={control}
        name="handle"
        label="Handle"
        icon={AtSign}
        placeholder="your_handle"
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete="off"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('displayName')}
        error={handleStatus === 'taken' ? HANDLE_TAKEN_MESSAGE : null}
        hint={
          handleStatus === 'available' ? 'That one’s free.' : 'Lowercase letters, digits, _ and .'
        }
        trailing={
          <View className="w-10 items-center">
            {handleStatus === 'checking' && <Spinner />}
            {handleStatus === 'available' && <Icon icon={CircleCheck} size={18} color="success" />}
          </View>
        }
      />
      <FormTextField
        control={control}
        name="displayName"
        label="Display name"
        icon={UserRound}
        placeholder="Your name or stage name"
        autoCapitalize="words"
        autoCorrect={false}
        autoComplete="name"
      />
      <Controller
        control={control}
        name="instruments"
        render={({ field, fieldState }) => (
          <Field label="Main instruments" error={fieldState.error?.message}>
            <MultiChipGroup
              label="Main instruments"
              options={INSTRUMENT_OPTIONS}
              values={field.value}
              onChange={field.onChange}
            />
          </Field>
        )}
      />
      <Controller
        control={control}
        name="skillLevel"
        render={({ field, fieldState }) => (
          <Field label="Skill level" error={fieldState.error?.message}>
            <SkillLevelPicker value={field.value} onChange={field.onChange} />
          </Field>
        )}
      />
      <FormTextField
        control={control}
        name="bio"
        label="Bio"
        placeholder="What do you love to play? (optional)"
        characterLimit={MAX_BIO_LENGTH}
        multiline
      />
      <Controller
        control={control}
        name="gear"
        render={({ field, fieldState }) => (
          <Field
            label="Gear"
            hint="Optional. Add it to your posts to show how you get your tone."
            error={fieldState.error?.message}
          >
            <GearListEditor value={field.value ?? []} onChange={field.onChange} />
          </Field>
        )}
      />
    </FormLayout>
  );
}
