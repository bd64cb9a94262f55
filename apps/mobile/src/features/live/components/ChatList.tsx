import type { LiveChatMessage } from '@riffcue/contracts';
import { memo, type ReactElement, useState } from 'react';
import { FlatList, useWindowDimensions, View } from 'react-native';

import { Avatar, PressableScale, Text } from '@/components/ui';
import { cn } from '@/lib/class-names';
import { useLatestCallback } from '@/lib/useLatestCallback';

const MAX_HEIGHT_FRACTION = 0.3;
const FADE_HEIGHT_PX = 46;
const FADED_OPACITY = 0.6;
const SCROLLED_OFFSET_PX = 12;

type ChatUser = LiveChatMessage['user'];

interface ChatRowProps {
  message: LiveChatMessage;
  isFromHost: boolean;
  opacity: number;
  onHeightChange(messageId: string, heightPx: number): void;
  onSelectUser(user: ChatUser): void;
}

const ChatRow = memo(function ChatRow({
  message,
  isFromHost,
  opacity,
  onHeightChange,
  onSelectUser,
}: ChatRowProps) {
  const { user, text } = message;
  const name = isFromHost ? `${user.handle} · Host` : user.handle;
  return (
    <View
      style={{ opacity }}
      pointerEvents={opacity === 0 ? 'none' : 'auto'}
      onLayout={(event) => onHeightChange(message.id, event.nativeEvent.layout.height)}
    >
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

/** Until the user scrolls back, shows the latest messages that fit whole, and fades the topmost. */
export function ChatList({ messages, hostId, onSelectUser }: ChatListProps): ReactElement {
  const maxHeight = useWindowDimensions().height * MAX_HEIGHT_FRACTION;
  const [heightById, setHeightById] = useState<Record<string, number | undefined>>({});
  const [isScrolled, setIsScrolled] = useState(false);
  const selectUser = useLatestCallback(onSelectUser);
  const recordHeight = useLatestCallback((messageId: string, heightPx: number) =>
    setHeightById((heights) => ({
      ...Object.fromEntries(messages.map(({ id }) => [id, heights[id]])),
      [messageId]: heightPx,
    })),
  );

  function getRowOpacity(index: number): number {
    const topPx = messages
      .slice(0, index + 1)
      .reduce((sum, { id }) => sum + (heightById[id] ?? 0), 0);
    if (isScrolled || index === 0 || topPx <= maxHeight - FADE_HEIGHT_PX) return 1;
    return topPx <= maxHeight ? FADED_OPACITY : 0;
  }

  return (
    <View role="log" aria-label="Chat" className="mr-14">
      <FlatList
        inverted
        data={messages}
        keyExtractor={({ id }) => id}
        showsVerticalScrollIndicator={false}
        style={{ flexGrow: 0, maxHeight }}
        onScroll={(event) => setIsScrolled(event.nativeEvent.contentOffset.y > SCROLLED_OFFSET_PX)}
        renderItem={({ item, index }) => (
          <ChatRow
            message={item}
            isFromHost={item.userId === hostId}
            opacity={getRowOpacity(index)}
            onHeightChange={recordHeight}
            onSelectUser={selectUser}
          />
        )}
      />
    </View>
  );
}
