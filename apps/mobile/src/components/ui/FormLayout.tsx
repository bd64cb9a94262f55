import { type ReactElement, type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';

import { cn } from '@/lib/class-names';
import { useBottomInset } from '@/lib/useBottomInset';

/** Keeps the focused field's error line visible as well as its caret. */
const CARET_CLEARANCE_PX = 56;

interface FormLayoutProps {
  /** Stays at the bottom of the screen, and above the keyboard while that is open. */
  footer?: ReactNode;
  className?: string;
  children: ReactNode;
}

/** Scrolling content that keeps the focused field above the keyboard. */
export function FormLayout({ footer, className, children }: FormLayoutProps): ReactElement {
  const bottomInset = useBottomInset();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + CARET_CLEARANCE_PX}
        keyboardShouldPersistTaps="handled"
        style={{ flex: 1 }}
        contentContainerStyle={{ flexGrow: 1, paddingBottom: footer ? 0 : bottomInset }}
      >
        <View className={cn('grow gap-5 px-6 pb-6 pt-2', className)}>{children}</View>
      </KeyboardAwareScrollView>
      {footer ? (
        <KeyboardStickyView offset={{ opened: bottomInset }}>
          <View className="bg-background" style={{ paddingBottom: bottomInset }}>
            <View
              className="gap-2.5 px-6 pb-4 pt-3"
              onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
            >
              {footer}
            </View>
          </View>
        </KeyboardStickyView>
      ) : null}
    </>
  );
}
