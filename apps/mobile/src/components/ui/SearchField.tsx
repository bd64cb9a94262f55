import { searchTextSchema } from '@riffcue/contracts';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useEffect, useState } from 'react';
import { View } from 'react-native';

import { useDebouncedValue } from '@/lib/useDebouncedValue';

import { InlineError } from './Field';
import { IconButton } from './IconButton';
import { Input } from './Input';

interface SearchFieldProps {
  label: string;
  placeholder: string;
  /** Receives the normalized text, without a leading `@`, once typing pauses. */
  onSearch: (searchText: string) => void;
}

export function SearchField({ onSearch, ...inputProps }: SearchFieldProps): ReactElement {
  const [text, setText] = useState('');
  const { data: validText, error } = searchTextSchema.safeParse(text);
  const searchText = useDebouncedValue(validText?.replace(/^@/, ''));

  useEffect(() => {
    if (searchText !== undefined) onSearch(searchText);
  }, [searchText, onSearch]);

  return (
    <View className="gap-2 px-4 pb-3">
      <Input
        {...inputProps}
        icon={Search}
        value={text}
        onChangeText={setText}
        isInvalid={error !== undefined}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        trailing={
          text !== '' && (
            <IconButton
              icon={X}
              label="Clear search"
              variant="ghost"
              color="muted-foreground"
              iconSize={18}
              onPress={() => setText('')}
            />
          )
        }
      />
      <InlineError message={error?.issues[0]?.message} />
    </View>
  );
}
