import { DateTime } from 'luxon';
import { type ReactNode, useMemo } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { FIXED_BOX_FONT_SCALE, Text } from '@/components/ui/text';
import { classes } from '@/lib/classes';
import { Check } from '@/lib/icons';
import { currentStreak, longestStreak } from '@/rules/streak';
import { weekOf } from '@/utils/days';
import { countOf, formatLongDay, formatWeekday } from '@/utils/format';

function Figure({ label, days }: { label: string; days: number }): ReactNode {
  return (
    <View accessible role="group" aria-label={`${label}: ${countOf(days, 'day')}`} className="flex-1">
      <Text kind="caption">{label}</Text>
      <Text kind="title">{countOf(days, 'day')}</Text>
    </View>
  );
}

function Day({ day, sung, isToday }: { day: string; sung: boolean; isToday: boolean }): ReactNode {
  const date = DateTime.fromISO(day);
  return (
    <View
      accessible
      role="img"
      aria-label={`${formatLongDay(day)}: ${sung ? 'practised' : 'no take'}`}
      className="items-center gap-1"
    >
      <Text
        kind="caption"
        maxFontSizeMultiplier={FIXED_BOX_FONT_SCALE}
        className={classes('text-xs', isToday && 'font-strong text-foreground')}
      >
        {formatWeekday(date.weekday, 'narrow')}
      </Text>
      <View
        className={classes(
          'h-8 w-8 items-center justify-center rounded-full',
          sung ? 'bg-primary' : 'bg-secondary',
          isToday && 'border border-primary',
        )}
      >
        {sung ? (
          <Icon of={Check} color="on-primary" size={16} />
        ) : (
          <Text kind="caption" maxFontSizeMultiplier={FIXED_BOX_FONT_SCALE} className="text-xs">
            {date.day}
          </Text>
        )}
      </View>
    </View>
  );
}

export function Streaks({ practiceDays, today }: { practiceDays: string[]; today: string }): ReactNode {
  const [current, longest] = useMemo(
    () => [currentStreak(practiceDays, today), longestStreak(practiceDays)],
    [practiceDays, today],
  );
  return (
    <Card>
      <View className="flex-row gap-3">
        <Figure label="Current streak" days={current} />
        <Figure label="Longest streak" days={longest} />
      </View>
      <View className="flex-row justify-between">
        {weekOf(today).map((day) => (
          <Day key={day} day={day} sung={practiceDays.includes(day)} isToday={day === today} />
        ))}
      </View>
    </Card>
  );
}
