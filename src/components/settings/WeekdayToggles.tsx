import type { ReactNode } from 'react';
import { View } from 'react-native';
import { choosable } from '@/components/ui/choosable';
import { FIXED_BOX_FONT_SCALE, Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { formatWeekday } from '@/utils/format';

/** Where seven don't fit on a line, the weekend moves down together. */
const LINES = [
  [1, 2, 3, 4, 5],
  [6, 7],
];

interface Props {
  /** 1 is Monday. */
  weekdays: number[];
  onToggle(weekday: number): void;
}

export function WeekdayToggles({ weekdays, onToggle }: Props): ReactNode {
  function toggle(weekday: number): ReactNode {
    const on = weekdays.includes(weekday);
    return (
      <Touchable
        key={weekday}
        {...choosable('checkbox', on, () => onToggle(weekday))}
        aria-label={formatWeekday(weekday, 'long')}
        className="p-0.5 active:opacity-70"
      >
        <View
          className={`h-10 w-10 items-center justify-center rounded-full ${on ? 'bg-primary' : 'bg-secondary'}`}
        >
          <Text
            kind="label"
            maxFontSizeMultiplier={FIXED_BOX_FONT_SCALE}
            className={on ? 'text-sm text-on-primary' : 'text-sm'}
          >
            {formatWeekday(weekday, 'narrow')}
          </Text>
        </View>
      </Touchable>
    );
  }
  return (
    <View role="group" aria-label="Weekdays" className="-mx-2 flex-row flex-wrap justify-center">
      {LINES.map((line) => (
        <View key={line[0]} className="flex-row">
          {line.map(toggle)}
        </View>
      ))}
    </View>
  );
}
