import { zodResolver } from '@hookform/resolvers/zod';
import { type OwnProfile, profileInputSchema } from '@riffcue/contracts';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import type { ProfileChanges } from '../api/save-profile';

const profileFormSchema = profileInputSchema.extend({ avatarBase64: z.string().nullish() });

/** Returns a form that starts from profile, or empty during setup. */
export function useProfileForm(profile?: OwnProfile): UseFormReturn<ProfileChanges> {
  return useForm<ProfileChanges>({
    resolver: zodResolver(profileFormSchema),
    mode: 'onTouched',
    defaultValues: {
      avatarBase64: undefined,
      handle: profile?.handle ?? '',
      displayName: profile?.displayName ?? '',
      instruments: profile?.instruments ?? [],
      skillLevel: profile?.skillLevel,
      bio: profile?.bio ?? '',
      gear: profile?.gear ?? [],
    },
  });
}
