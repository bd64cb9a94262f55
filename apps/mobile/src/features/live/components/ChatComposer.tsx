import { chatInputSchema, MAX_CHAT_MESSAGE_LENGTH } from '@riffcue/contracts';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import { type ReactElement, type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { getErrorMessage } from '@/api';
import {
  CharacterCounter,
  IconButton,
  InlineError,
  Input,
  isNearCharacterLimit,
} from '@/components/ui';

import { sendLiveEvent } from '../api/send-live-event';

interface ChatComposerProps {
  sessionId: string;
  /** The controls beside the input. */
  children: ReactNode;
}

/** The text stays in the input until the server has accepted it. */
export function ChatComposer({ sessionId, children }: ChatComposerProps): ReactElement {
  const [text, setText] = useState('');
  const [errorMessage, setErrorMessage] = useState<string>();
  const [isSending, setIsSending] = useState(false);
  const canSend = text.trim() !== '' && !isSending;
  const hasCounter = isNearCharacterLimit(text, MAX_CHAT_MESSAGE_LENGTH);

  async function sendMessage(): Promise<void> {
    if (!canSend) return;
    const input = chatInputSchema.safeParse({ sessionId, text });
    setErrorMessage(input.error?.issues[0]?.message);
    if (!input.success) return;
    setIsSending(true);
    try {
      await sendLiveEvent('chat:send', input.data);
      // Keeps what the user has typed since.
      setText((current) => (current.startsWith(text) ? current.slice(text.length) : current));
    } catch (error) {
      setErrorMessage(getErrorMessage(error));
    }
    setIsSending(false);
  }

  return (
    <View className="gap-2">
      {(errorMessage !== undefined || hasCounter) && (
        <View className="max-w-full flex-row items-center gap-3 self-start rounded-control bg-background/90 px-3 py-1.5">
          <InlineError message={errorMessage} className="shrink" />
          {hasCounter && <CharacterCounter text={text} limit={MAX_CHAT_MESSAGE_LENGTH} />}
        </View>
      )}
      <View className="flex-row items-center gap-2">
        <Input
          label="Chat message"
          placeholder="Say something"
          returnKeyType="send"
          submitBehavior="submit"
          className="flex-1 gap-0 rounded-full bg-card/90"
          value={text}
          onChangeText={(nextText) => {
            setText(nextText);
            setErrorMessage(undefined);
          }}
          onSubmitEditing={sendMessage}
          trailing={
            <IconButton
              icon={SendHorizontal}
              label="Send message"
              variant="ghost"
              color={canSend ? 'primary' : 'foreground'}
              disabled={!canSend}
              onPress={sendMessage}
            />
          }
        />
        {children}
      </View>
    </View>
  );
}
