import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import type { LucideIcon } from 'lucide-react-native';
import {
  type ComponentType,
  type ReactElement,
  type ReactNode,
  type Ref,
  use,
  useState,
} from 'react';
import { Platform, StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import { cn } from '@/lib/class-names';
import { applyOpacity, colors, fonts } from '@/lib/theme';

import { Icon } from './Icon';
import { IsInSheetContext } from './sheet-context';
import { MAX_FONT_SCALE } from './Text';

type NativeInputProps = TextInputProps & { ref?: Ref<TextInput> };

export interface InputProps extends NativeInputProps {
  /** The accessible name. */
  label: string;
  icon?: LucideIcon;
  trailing?: ReactNode;
  isInvalid?: boolean;
}

// BottomSheetTextInput calls an API that react-native-web lacks, and a browser has no keyboard to
// avoid. The cast corrects its ref type, which names the component instead of its instance.
const SheetTextInput =
  Platform.OS === 'web' ? TextInput : (BottomSheetTextInput as ComponentType<NativeInputProps>);

/** A bordered text input. `className` styles the box and `style` the text. */
export function Input({
  label,
  icon,
  trailing,
  isInvalid = false,
  className,
  style,
  onFocus,
  onBlur,
  ...props
}: InputProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  const NativeInput = use(IsInSheetContext) ? SheetTextInput : TextInput;

  return (
    <View
      className={cn(
        'min-h-[50px] flex-row items-center gap-2.5 rounded-control border border-border bg-card pl-4',
        trailing ? 'pr-1' : 'pr-4',
        isFocused && 'border-primary/70',
        isInvalid && 'border-destructive',
        className,
      )}
    >
      {icon && <Icon icon={icon} size={18} color="muted-foreground" />}
      <NativeInput
        aria-label={label}
        aria-invalid={isInvalid}
        keyboardAppearance="dark"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={applyOpacity(colors['muted-foreground'], 0.8)}
        cursorColor={colors.primary}
        selectionColor={Platform.OS === 'ios' ? colors.primary : applyOpacity(colors.primary, 0.4)}
        style={[styles.text, props.multiline && styles.multilineText, style]}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        {...props}
      />
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  text: {
    flex: 1,
    minWidth: 0,
    paddingVertical: 13,
    color: colors.foreground,
    fontFamily: fonts.sans,
    fontSize: 15,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multilineText: { minHeight: 92, paddingTop: 13, textAlignVertical: 'top' },
});
