import { type ReactElement, useEffect, useLayoutEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Chip } from '@/components/ui';
import { LiveNowRow } from '@/features/live';
import { CARD_HEADER_HEIGHT_PX } from '@/features/player';
import type { TabScreenProps } from '@/lib/navigation';
import { useLayoutSize } from '@/lib/useLayoutSize';

import { FeedEmptyState } from '../components/FeedEmptyState';
import { FeedPager, type FeedPagerHandle } from '../components/FeedPager';
import { FirstPostPrompt } from '../components/FirstPostPrompt';
import type { FeedName } from '../hooks/useFeedQuery';

const FEED_TABS = [
  { name: 'following', label: 'Following' },
  { name: 'discover', label: 'Discover' },
] as const;

export function FeedScreen({ navigation, route }: TabScreenProps<'Feed'>): ReactElement {
  const feedName = route.params?.feed ?? 'following';
  const topInset = useSafeAreaInsets().top;
  const pagerRef = useRef<FeedPagerHandle>(null);
  const [screenSize, onScreenLayout] = useLayoutSize();
  const [accessorySize, onAccessoryLayout] = useLayoutSize();
  const [isPanelOpen, setIsPanelOpen] = useState(false);

  useLayoutEffect(() => {
    navigation.setOptions({ tabBarStyle: { display: isPanelOpen ? 'none' : 'flex' } });
  }, [isPanelOpen, navigation]);

  useEffect(
    () =>
      navigation.addListener('tabPress', () => {
        if (navigation.isFocused()) pagerRef.current?.refreshFeed();
      }),
    [navigation],
  );

  function selectFeed(name: FeedName): void {
    if (name === feedName) pagerRef.current?.refreshFeed();
    else navigation.setParams({ feed: name });
  }
  const openCreate = (): void => navigation.navigate('Create');

  return (
    <View className="flex-1 bg-background" onLayout={onScreenLayout}>
      {!isPanelOpen && (
        <View
          pointerEvents="box-none"
          className="absolute inset-x-0 z-10"
          style={{ top: topInset }}
        >
          <View
            role="tablist"
            className="flex-row items-center gap-2 self-center"
            style={{ height: CARD_HEADER_HEIGHT_PX }}
          >
            {FEED_TABS.map(({ name, label }) => (
              <Chip
                key={name}
                role="tab"
                label={label}
                variant="overlay"
                isSelected={name === feedName}
                onPress={() => selectFeed(name)}
              />
            ))}
          </View>
          <View pointerEvents="box-none" onLayout={onAccessoryLayout}>
            {feedName === 'following' && (
              <LiveNowRow scope="following" isCompact className="pb-2" />
            )}
            {feedName === 'following' && <FirstPostPrompt onPress={openCreate} />}
          </View>
        </View>
      )}
      {screenSize.height > 0 && (
        <FeedPager
          key={feedName}
          ref={pagerRef}
          feedName={feedName}
          pageHeight={screenSize.height}
          headerAccessoryHeight={accessorySize.height}
          isPanelOpen={isPanelOpen}
          onPanelOpenChange={setIsPanelOpen}
          emptyState={
            <FeedEmptyState
              feedName={feedName}
              onOpenDiscover={() => selectFeed('discover')}
              onOpenCreate={openCreate}
            />
          }
        />
      )}
    </View>
  );
}
