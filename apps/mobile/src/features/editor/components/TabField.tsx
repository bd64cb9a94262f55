import { MAX_TAB_TEXT_LENGTH, tabTextSchema } from '@riffcue/contracts';
import { createBlankStaff } from '@riffcue/music';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useDeferredValue, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { CharacterCounter, Chip, Field, Input, NO_LIGATURES_STYLE, Text } from '@/components/ui';
import { MONOSPACE_ADVANCE_EM, TabScore, useParsedTab } from '@/features/notation';
import { clamp } from '@/lib/clamp';
import { cn } from '@/lib/class-names';
import { getTabTextLabel, hasTabStaff } from '@/lib/labels';
import { formatQuantity } from '@/lib/locale-format';
import { fonts } from '@/lib/theme';

import { type TabSetup, TabSetupSuggestion } from './TabSetupSuggestion';

const FONT_SIZE_PX = 13;
const LINE_HEIGHT_PX = 18;
const VERTICAL_PADDING_PX = 13;
/** Covers the input's padding and the characters typed before the next render. */
const SPARE_COLUMN_COUNT = 8;
/** Bounds the native view's size. A longer line is prose, which may wrap. */
const MAX_COLUMN_COUNT = 400;
const MIN_VISIBLE_LINE_COUNT = 4;
const MAX_VISIBLE_LINE_COUNT = 10;

interface TabFieldProps {
  value: string;
  onChangeText: (text: string) => void;
  setup: TabSetup;
  onSetupChange: (setup: TabSetup) => void;
  error?: string;
}

/** A monospaced input that scrolls instead of wrapping, with a live preview of the staff. */
export function TabField({
  value,
  onChangeText,
  setup,
  onSetupChange,
  error,
}: TabFieldProps): ReactElement {
  const { instrument, tuning } = setup;
  const [isFocused, setIsFocused] = useState(false);
  const hasStaff = hasTabStaff(instrument);
  const label = getTabTextLabel(instrument);
  const lengthError = tabTextSchema.safeParse(value).error?.issues[0]?.message;
  const errorMessage = error ?? lengthError;
  const tab = useParsedTab(useDeferredValue(lengthError ? null : value));
  const lines = value.slice(0, 2 * MAX_TAB_TEXT_LENGTH).split('\n');
  const columnCount = Math.min(MAX_COLUMN_COUNT, Math.max(...lines.map((line) => line.length)));
  const visibleLineCount = clamp(lines.length, MIN_VISIBLE_LINE_COUNT, MAX_VISIBLE_LINE_COUNT);

  function appendBlankStaff(): void {
    onChangeText(
      [value.trimEnd(), createBlankStaff(instrument, tuning)].filter(Boolean).join('\n\n'),
    );
  }

  return (
    <View className="gap-2">
      <Field
        label={`${label} (optional)`}
        error={errorMessage}
        accessory={<CharacterCounter text={value} limit={MAX_TAB_TEXT_LENGTH} />}
      >
        <View
          className={cn(
            'overflow-hidden rounded-control border border-border bg-card',
            isFocused && 'border-primary/70',
            errorMessage && 'border-destructive',
          )}
        >
          <ScrollView
            horizontal
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={{
              minWidth: '100%',
              width: (columnCount + SPARE_COLUMN_COUNT) * FONT_SIZE_PX * MONOSPACE_ADVANCE_EM,
            }}
          >
            <Input
              label={label}
              placeholder={`Paste or type your ${label.toLowerCase()}`}
              multiline
              allowFontScaling={false}
              autoCapitalize="none"
              autoComplete="off"
              autoCorrect={false}
              spellCheck={false}
              smartInsertDelete={false}
              // On iOS `ascii-capable` also stops `--` from becoming an em dash.
              keyboardType={hasStaff ? 'ascii-capable' : 'default'}
              isInvalid={Boolean(errorMessage)}
              className="flex-1 border-0 pl-3 pr-0"
              style={[
                styles.text,
                { height: visibleLineCount * LINE_HEIGHT_PX + 2 * VERTICAL_PADDING_PX },
              ]}
              value={value}
              onChangeText={onChangeText}
              onFocus={() => setIsFocused(true)}
              onBlur={() => setIsFocused(false)}
            />
          </ScrollView>
        </View>
      </Field>
      <TabSetupSuggestion tab={tab} setup={setup} onSetupChange={onSetupChange} />
      {hasStaff && (
        <View className="flex-row items-center gap-3">
          <Chip label="Blank staff" icon={Plus} variant="outline" onPress={appendBlankStaff} />
          {tab.blocks.length > 0 && (
            <Text variant="caption" className="flex-1 text-right">
              {tab.bars.length > 0
                ? `Preview: ${formatQuantity(tab.bars.length, 'bar')}`
                : 'Shown as text. A staff needs 4 to 8 lines.'}
            </Text>
          )}
        </View>
      )}
      {tab.bars.length > 0 && <TabScore tab={tab} className="max-h-[280px]" />}
    </View>
  );
}

const styles = StyleSheet.create({
  text: {
    fontFamily: fonts.mono,
    fontSize: FONT_SIZE_PX,
    lineHeight: LINE_HEIGHT_PX,
    ...NO_LIGATURES_STYLE,
  },
});
