import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { choosable } from '@/components/ui/choosable';
import { Icon } from '@/components/ui/icon';
import { COLUMN } from '@/components/ui/screen';
import { FIXED_BOX_FONT_SCALE, Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useIsOnboarded } from '@/context/onboarding';
import type { TabRoutes } from '@/context/routes';
import { Gear, type Glyph, House, Library, Music } from '@/lib/icons';

const TABS: Record<keyof TabRoutes, { label: string; icon: Glyph }> = {
  Home: { label: 'Home', icon: House },
  Archive: { label: 'Archive', icon: Library },
  WarmUps: { label: 'Warm-ups', icon: Music },
  Settings: { label: 'Settings', icon: Gear },
};

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const onboarded = useIsOnboarded();
  const current = state.routes[state.index].name;
  // Onboarding stands in for Home, and fills the screen.
  if (!onboarded && current === 'Home') return null;
  return (
    <View className="border-t border-border bg-background" style={{ paddingBottom: insets.bottom }}>
      <View role="tablist" className={`${COLUMN} h-14 flex-row px-2`}>
        {Object.entries(TABS).map(([name, { label, icon }]) => (
          <Touchable
            key={name}
            {...choosable('tab', name === current, () => navigation.navigate(name))}
            aria-label={label}
            className="grow flex-row items-center justify-center gap-2 px-3 active:opacity-70"
          >
            <Icon of={icon} size={22} color={name === current ? 'foreground' : 'muted'} />
            {name === current && (
              <Text kind="label" maxFontSizeMultiplier={FIXED_BOX_FONT_SCALE}>
                {label}
              </Text>
            )}
          </Touchable>
        ))}
      </View>
    </View>
  );
}
