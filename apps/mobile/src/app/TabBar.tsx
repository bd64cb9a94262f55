import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { LinearGradient } from 'expo-linear-gradient';
import type { LucideIcon } from 'lucide-react-native';
import Bell from 'lucide-react-native/icons/bell';
import Compass from 'lucide-react-native/icons/compass';
import House from 'lucide-react-native/icons/house';
import Plus from 'lucide-react-native/icons/plus';
import User from 'lucide-react-native/icons/user';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, MAX_TOOLBAR_FONT_SCALE, PressableScale, Text } from '@/components/ui';
import { cn } from '@/lib/class-names';
import { applyOpacity, colors } from '@/lib/theme';

export const TAB_BAR_HEIGHT_PX = 60;

const TAB_ICONS: Record<string, LucideIcon> = {
  Feed: House,
  Explore: Compass,
  Notifications: Bell,
  Profile: User,
};
const FADE_COLORS = [
  applyOpacity(colors.black, 0),
  applyOpacity(colors.black, 0.88),
  colors.black,
] as const;

interface TabButtonProps {
  name: string;
  badge?: string | number;
  isSelected: boolean;
  onPress: () => void;
}

function TabButton({ name, badge, isSelected, onPress }: TabButtonProps): ReactElement {
  const icon = TAB_ICONS[name];
  return (
    <PressableScale
      role="tab"
      aria-label={badge ? `${name}, ${badge} unread` : name}
      isSelected={isSelected}
      haptic="selection"
      className="flex-1 items-center justify-center gap-1 pt-1"
      onPress={onPress}
    >
      <View
        className={cn('h-6 w-[38px] items-center justify-center rounded-lg', !icon && 'bg-primary')}
      >
        {icon ? (
          <Icon
            icon={icon}
            size={23}
            strokeWidth={isSelected ? 2.3 : 1.7}
            color={isSelected ? 'foreground' : 'muted-foreground'}
          />
        ) : (
          <Icon icon={Plus} size={18} strokeWidth={2.4} color="primary-foreground" />
        )}
        {badge ? (
          <View className="absolute -top-1.5 left-5 w-10 items-start">
            <View className="min-w-[18px] items-center rounded-full bg-live px-1 py-0.5">
              <Text variant="micro" allowFontScaling={false} className="font-semibold text-white">
                {badge}
              </Text>
            </View>
          </View>
        ) : null}
      </View>
      <View pointerEvents="none" className="w-24">
        <Text
          variant="micro"
          maxFontSizeMultiplier={MAX_TOOLBAR_FONT_SCALE}
          className={cn('text-center', !isSelected && icon && 'font-sans text-muted-foreground')}
        >
          {name}
        </Text>
      </View>
    </PressableScale>
  );
}

/** Floats over the focused screen, which hides it with `tabBarStyle: { display: 'none' }`. */
export function TabBar({
  state,
  descriptors,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement | null {
  const focusedKey = state.routes[state.index]?.key ?? '';
  const barStyle = StyleSheet.flatten(descriptors[focusedKey]?.options.tabBarStyle);
  if (barStyle && 'display' in barStyle && barStyle.display === 'none') return null;

  function selectTab({ key, name, params }: (typeof state.routes)[number]): void {
    const event = navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
    if (key !== focusedKey && !event.defaultPrevented) navigation.navigate(name, params);
  }

  return (
    <View className="absolute inset-x-0 bottom-0" style={{ paddingBottom: insets.bottom }}>
      <LinearGradient
        pointerEvents="none"
        colors={FADE_COLORS}
        locations={[0, 0.35, 0.7]}
        style={[StyleSheet.absoluteFill, { top: -8 }]}
      />
      <View
        role="tablist"
        className="flex-row overflow-hidden px-1"
        style={{ height: TAB_BAR_HEIGHT_PX }}
      >
        {state.routes.map((route) => (
          <TabButton
            key={route.key}
            name={route.name}
            badge={descriptors[route.key]?.options.tabBarBadge}
            isSelected={route.key === focusedKey}
            onPress={() => selectTab(route)}
          />
        ))}
      </View>
    </View>
  );
}
