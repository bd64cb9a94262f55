import type { ComponentType, ReactElement } from 'react';

import { Screen } from '@/components/ui';
import { type PostDraft, useDraft } from '@/features/drafts';

/** Supplies the draft to a step, which stays mounted for its exit transition after publishing. */
export function withDraft<Props extends object>(
  Step: ComponentType<Props & { draft: PostDraft }>,
): (props: Props) => ReactElement {
  return function DraftStep(props) {
    const draft = useDraft();
    return draft ? <Step {...props} draft={draft} /> : <Screen />;
  };
}
