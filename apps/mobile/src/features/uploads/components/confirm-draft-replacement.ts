import { confirmAction } from '@/components/ui';
import { getDraft } from '@/features/drafts';

/** Resolves to true when there is no draft, or when the user agrees to lose it. */
export async function confirmDraftReplacement(): Promise<boolean> {
  if (!getDraft()) return true;
  return confirmAction({
    title: 'Replace your draft?',
    message: 'You have a post in progress. Its clip, chords and tab will be deleted.',
    confirmLabel: 'Replace',
  });
}
