import type { LiveChatMessage } from '@riffcue/contracts';
import { memo, type ReactElement, useState } from 'react';
import { FlatList, useWindowDimensions, View } from 'react-native';

import { Avatar, PressableScale, Text } from '@/components/ui';
import { cn } from '@/lib/class-names';
import { useLatestCallback } from '@/lib/useLatestCallback';

const ROW_HEIGHT_PX = 46;
const MAX_SCREEN_SHARE = 0.28;
const SCROLLED_OFFSET_PX = 12;

type ChatUser = LiveChatMessage['user'];

interface ChatRowProps {
  message: LiveChatMessage;
  isFromHost: boolean;
  opacity: number;
  onSelectUser(user: ChatUser): void;
}

const ChatRow = memo(function ChatRow({
  message,
  isFromHost,
  opacity,
  onSelectUser,
}: ChatRowProps) {
  const { user, text } = message;
  const name = isFromHost ? `${user.handle} · Host` : user.handle;
  return (
    <View style={{ opacity }}>
      <PressableScale
        aria-label={`${name}: ${text}`}
        pressedScale={0.98}
        className="flex-row gap-2.5 py-1"
        onPress={() => onSelectUser(user)}
      >
        <View className="pt-1">
          <Avatar user={user} size={30} />
        </View>
        <View className="shrink items-start">
          <Text
            variant="caption"
            numberOfLines={1}
            className={cn(
              'max-w-full text-[12px] leading-[17px]',
              isFromHost ? 'text-primary' : 'text-foreground/70',
            )}
          >
            {name}
          </Text>
          <Text className="max-w-full text-[14px]">{text}</Text>
        </View>
      </PressableScale>
    </View>
  );
});

interface ChatListProps {
  /** Newest first. */
  messages: LiveChatMessage[];
  hostId: string;
  onSelectUser(user: ChatUser): void;
}

/** Shows the latest messages. The topmost fades until the user scrolls back. */
export function ChatList({ messages, hostId, onSelectUser }: ChatListProps): ReactElement {
  const rowCount = Math.floor((useWindowDimensions().height * MAX_SCREEN_SHARE) / ROW_HEIGHT_PX);
  const [isScrolled, setIsScrolled] = useState(false);
  const selectUser = useLatestCallback(onSelectUser);

  return (
    <View role="log" aria-label="Chat" className="mr-14">
      <FlatList
        inverted
        data={messages}
        keyExtractor={({ id }) => id}
        showsVerticalScrollIndicator={false}
        style={{ flexGrow: 0, maxHeight: rowCount * ROW_HEIGHT_PX }}
        onScroll={(event) => setIsScrolled(event.nativeEvent.contentOffset.y > SCROLLED_OFFSET_PX)}
        renderItem={({ item, index }) => (
          <ChatRow
            message={item}
            isFromHost={item.userId === hostId}
            opacity={isScrolled || index < rowCount - 1 ? 1 : 0.55}
            onSelectUser={selectUser}
          />
        )}
      />
    </View>
  );
}
