import Eye from 'lucide-react-native/icons/eye';
import type { ReactElement } from 'react';

import { usePagedQuery } from '@/api';
import { Button, EmptyState, PagedList, Sheet, StaticUserRow } from '@/components/ui';
import { formatUserSubtitle } from '@/features/follows';

import { confirmViewerRemoval } from '../api/remove-viewer';

const REFRESH_INTERVAL_MS = 3000;

/** Its rows open no profile, which would hide the broadcast from its host. */
function ViewerList({ sessionId }: { sessionId: string }): ReactElement {
  const query = usePagedQuery(
    'listLiveViewers',
    { params: { id: sessionId } },
    { staleTime: 0, refetchInterval: REFRESH_INTERVAL_MS },
  );
  return (
    <PagedList
      query={query}
      emptyState={
        <EmptyState
          icon={Eye}
          title="Nobody yet"
          message="Keep playing. Viewers show up here as they join."
        />
      }
      renderItem={({ item: user }) => (
        <StaticUserRow user={user} subtitle={formatUserSubtitle(user)}>
          <Button
            label="Remove"
            aria-label={`Remove @${user.handle}`}
            variant="muted"
            size="small"
            onPress={() => confirmViewerRemoval(sessionId, user)}
          />
        </StaticUserRow>
      )}
    />
  );
}

interface ViewersSheetProps {
  sessionId: string;
  isOpen: boolean;
  onClose(): void;
}

export function ViewersSheet({ sessionId, ...sheetProps }: ViewersSheetProps): ReactElement {
  return (
    <Sheet title="Watching now" height="60%" {...sheetProps}>
      <ViewerList sessionId={sessionId} />
    </Sheet>
  );
}
