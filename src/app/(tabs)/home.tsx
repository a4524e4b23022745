import type { ReactNode } from 'react';
import { View } from 'react-native';
import { NextMilestone } from '@/components/home/NextMilestone';
import { RecentTakes } from '@/components/home/RecentTakes';
import { Streaks } from '@/components/home/Streaks';
import { Introduction } from '@/components/onboarding/Introduction';
import { Button } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import { Heading, Text } from '@/components/ui/text';
import { usePracticeDays } from '@/context/habit';
import { useIsOnboarded } from '@/context/onboarding';
import { useStack } from '@/context/routes';
import { useToday } from '@/context/today';
import { Mic, Music } from '@/lib/icons';
import { formatLongDay } from '@/utils/format';

export function HomeScreen(): ReactNode {
  const stack = useStack();
  const today = useToday();
  const practiceDays = usePracticeDays();
  if (!useIsOnboarded()) return <Introduction />;
  return (
    <Screen tab>
      <View className="pt-4">
        <Text kind="caption">{formatLongDay(today)}</Text>
        <Heading kind="title" aria-level={1}>
          {practiceDays.includes(today) ? 'You recorded today' : 'No take yet today'}
        </Heading>
      </View>
      <View className="gap-3">
        <Button
          size="large"
          variant="red"
          icon={Mic}
          label="Record"
          className="min-h-20"
          onPress={() => stack.navigate('Recorder')}
        />
        <Button
          variant="secondary"
          icon={Music}
          label="Warm-ups"
          onPress={() => stack.navigate('Tabs', { screen: 'WarmUps' })}
        />
        <Streaks practiceDays={practiceDays} today={today} />
        <NextMilestone />
      </View>
      <RecentTakes today={today} />
    </Screen>
  );
}
