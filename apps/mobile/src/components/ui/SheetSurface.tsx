import BottomSheet, {
  type BottomSheetBackgroundProps,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, type ReactNode, useCallback, useEffect, useMemo, useRef } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { TIMING_CONFIG } from '@/lib/motion';
import { applyOpacity, colors, sizes } from '@/lib/theme';

import { IconButton } from './IconButton';
import { useIsModalCovered } from './modal-stack';
import { Text } from './Text';

export interface SheetProps {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  /**
   * A fixed height that `children` fill, for a list. Without it the sheet fits its content, adds
   * the gutter and scrolls when needed.
   */
  height?: `${number}%`;
  children: ReactNode;
}

function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  return (
    <View
      pointerEvents="none"
      className="rounded-t-sheet border border-b-0 border-border bg-background"
      style={style}
    />
  );
}

function SheetHeader({ title, onClose }: Pick<SheetProps, 'title' | 'onClose'>): ReactElement {
  return (
    <View className="pb-1 pt-2">
      <View className="mb-1 h-1 w-9 self-center rounded-full bg-white/25" />
      <View className="flex-row items-center gap-2 pl-4 pr-1.5">
        <Text role="heading" variant="heading" numberOfLines={2} className="flex-1 text-[18px]">
          {title}
        </Text>
        <IconButton
          icon={X}
          label="Close"
          variant="ghost"
          color="muted-foreground"
          onPress={onClose}
        />
      </View>
    </View>
  );
}

export function SheetSurface({
  isOpen,
  onClose,
  title,
  height,
  children,
}: SheetProps): ReactElement {
  const insets = useSafeAreaInsets();
  const isCovered = useIsModalCovered(isOpen);
  const sheetRef = useRef<BottomSheet>(null);
  const wasOpenRef = useRef(isOpen);
  const snapPoints = useMemo(() => height && [height], [height]);
  const animatedIndex = useSharedValue(-1);
  const backdropStyle = useAnimatedStyle(() => ({ opacity: Math.min(1, animatedIndex.get() + 1) }));

  useEffect(() => {
    if (!isOpen) sheetRef.current?.close();
    else if (!wasOpenRef.current) sheetRef.current?.snapToIndex(0);
    wasOpenRef.current = isOpen;
  }, [isOpen]);

  // The whole header is the handle, since a drag on a list refreshes that list.
  const renderHeader = useCallback(
    () => <SheetHeader title={title} onClose={onClose} />,
    [title, onClose],
  );

  return (
    <View
      role="dialog"
      aria-modal={isOpen && !isCovered}
      // A native View ignores aria-modal.
      accessibilityViewIsModal={isOpen && !isCovered}
      importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
      aria-label={title}
      aria-hidden={!isOpen}
      pointerEvents={isOpen ? 'auto' : 'none'}
      onAccessibilityEscape={onClose}
      className="absolute inset-0 overflow-hidden"
    >
      <Animated.View style={[StyleSheet.absoluteFill, styles.backdrop, backdropStyle]}>
        <Pressable accessible={false} tabIndex={-1} className="flex-1" onPress={onClose} />
      </Animated.View>
      <BottomSheet
        ref={sheetRef}
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        animatedIndex={animatedIndex}
        animationConfigs={TIMING_CONFIG}
        snapPoints={snapPoints}
        enableDynamicSizing={!height}
        enablePanDownToClose
        enableBlurKeyboardOnGesture
        keyboardBlurBehavior="restore"
        topInset={insets.top + sizes.gutter}
        backgroundComponent={SheetBackground}
        handleComponent={renderHeader}
        onClose={onClose}
      >
        {height ? (
          <View className="flex-1" style={{ paddingBottom: insets.bottom }}>
            {children}
          </View>
        ) : (
          <BottomSheetScrollView keyboardShouldPersistTaps="handled">
            <View
              className="gap-4 px-4 pt-1"
              style={{ paddingBottom: insets.bottom + sizes.gutter }}
            >
              {children}
            </View>
          </BottomSheetScrollView>
        )}
      </BottomSheet>
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { backgroundColor: applyOpacity(colors.black, 0.55) },
});
