import Eye from 'lucide-react-native/icons/eye';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { usePagedQuery } from '@/api';
import { Avatar, Button, EmptyState, PagedList, Sheet, Text } from '@/components/ui';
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
        <View className="flex-row items-center gap-3 px-4 py-2">
          <Avatar user={user} />
          <View className="flex-1 items-start">
            <Text variant="label" numberOfLines={1} className="max-w-full">
              {user.displayName}
            </Text>
            <Text variant="caption" numberOfLines={1} className="max-w-full">
              {formatUserSubtitle(user)}
            </Text>
          </View>
          <Button
            label="Remove"
            aria-label={`Remove @${user.handle}`}
            variant="muted"
            size="small"
            onPress={() => confirmViewerRemoval(sessionId, user)}
          />
        </View>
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
