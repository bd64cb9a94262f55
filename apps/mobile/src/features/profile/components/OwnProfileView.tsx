import Bookmark from 'lucide-react-native/icons/bookmark';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Settings from 'lucide-react-native/icons/settings';
import Share2 from 'lucide-react-native/icons/share-2';
import Video from 'lucide-react-native/icons/video';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { invalidateEndpoints } from '@/api';
import {
  Button,
  Chip,
  EmptyState,
  IconButton,
  Screen,
  ScreenHeader,
  SectionLabel,
} from '@/components/ui';
import { PostGrid, shareUser } from '@/features/posts';
import { useOwnProfile } from '@/features/session';
import { formatQuantity } from '@/lib/locale-format';
import { useAppNavigation } from '@/lib/navigation';

import { ProfileBackdrop } from './ProfileBackdrop';
import { ProfileHeader } from './ProfileHeader';
import { useOwnPostLists } from '../hooks/useOwnPostLists';

const SECTIONS = [
  {
    listName: 'posts',
    label: 'Posts',
    icon: LayoutGrid,
    emptyState: {
      icon: Video,
      title: 'No posts yet',
      message: 'A few seconds of a riff is all it takes.',
    },
    actionLabel: 'Post your first jam',
    actionTab: 'Create',
  },
  {
    listName: 'saved',
    label: 'Saved',
    icon: Bookmark,
    emptyState: {
      icon: Bookmark,
      title: 'Nothing saved yet',
      message: 'Save the clips you want to learn. Only you see them.',
    },
    actionLabel: 'Find something to learn',
    actionTab: 'Explore',
  },
] as const;

export function OwnProfileView({ isTab }: { isTab: boolean }): ReactElement {
  const navigation = useAppNavigation();
  const user = useOwnProfile();
  const lists = useOwnPostLists(user.id);
  const [section, setSection] = useState<(typeof SECTIONS)[number]>(SECTIONS[0]);

  const header = (
    <>
      <ProfileHeader
        user={user}
        action={
          <Button
            label="Edit profile"
            variant="secondary"
            size="medium"
            onPress={() => navigation.navigate('EditProfile')}
          />
        }
      />
      <View className="flex-row flex-wrap items-center justify-between gap-2 px-4 pb-2">
        <View role="tablist" className="flex-row gap-2">
          {SECTIONS.map((option) => (
            <Chip
              key={option.listName}
              role="tab"
              label={option.label}
              icon={option.icon}
              isSelected={option === section}
              onPress={() => setSection(option)}
            />
          ))}
        </View>
        {section.listName === 'posts' && user.postCount > 0 && (
          <SectionLabel>{formatQuantity(user.postCount, 'post')}</SectionLabel>
        )}
      </View>
    </>
  );

  return (
    <Screen>
      <ProfileBackdrop user={user} />
      <ScreenHeader title="Profile" variant={isTab ? 'tab' : 'overlay'}>
        <IconButton
          icon={Share2}
          label="Share profile"
          variant="overlay"
          onPress={() => shareUser(user)}
        />
        <IconButton
          icon={Settings}
          label="Settings"
          variant="overlay"
          onPress={() => navigation.navigate('Settings')}
        />
      </ScreenHeader>
      <PostGrid
        query={lists[section.listName]}
        ListHeaderComponent={header}
        onRefresh={() => invalidateEndpoints('getCurrentUser')}
        emptyState={
          <EmptyState
            {...section.emptyState}
            action={{
              label: section.actionLabel,
              onPress: () => navigation.popTo('Tabs', { screen: section.actionTab }),
            }}
          />
        }
      />
    </Screen>
  );
}
