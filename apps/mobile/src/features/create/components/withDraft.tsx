import type { ComponentType, ReactElement } from 'react';

import { Screen } from '@/components/ui';
import { type PostDraft, useDraft } from '@/features/drafts';

/**
 * Supplies the draft to a step, whose route stays mounted for its exit transition after publishing.
 * A different draft remounts the step, so that it cannot save the state of the previous one.
 */
export function withDraft<Props extends object>(
  Step: ComponentType<Props & { draft: PostDraft }>,
): (props: Props) => ReactElement {
  return function DraftStep(props) {
    const draft = useDraft();
    return draft ? <Step key={draft.video.id} {...props} draft={draft} /> : <Screen />;
  };
}
