import type { UserSummary } from '@riffcue/contracts';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import type { PagedQuery } from '@/api';
import { Button, EmptyState, PagedList, SectionLabel, Sheet } from '@/components/ui';
import { UserRow } from '@/features/follows';

const PREVIEW_ROW_COUNT = 3;

/** Shows the best matches, and all of them in a sheet. */
export function UserResults({ query }: { query: PagedQuery<UserSummary> }): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <View className="pb-3">
      <View className="min-h-6 flex-row items-center justify-between pl-4 pr-0.5">
        <SectionLabel>Players</SectionLabel>
        {query.items.length > PREVIEW_ROW_COUNT && (
          <Button
            label="See all"
            aria-label="See all players"
            variant="ghost"
            size="small"
            onPress={() => setIsSheetOpen(true)}
          />
        )}
      </View>
      {query.items.slice(0, PREVIEW_ROW_COUNT).map((user) => (
        <UserRow key={user.id} user={user} />
      ))}
      <Sheet
        title="Players"
        height="85%"
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      >
        <PagedList
          query={query}
          renderItem={({ item }) => <UserRow user={item} />}
          emptyState={<EmptyState icon={SearchX} title="No players found" />}
        />
      </Sheet>
    </View>
  );
}
