import { Info } from 'luxon';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Card } from '@/components/ui/card';
import { Chip } from '@/components/ui/choices';
import { ProblemText } from '@/components/ui/field';
import { Switch } from '@/components/ui/switch';
import { useJournal } from '@/context/journal';
import type { Reminders } from '@/services/reminders';
import { messageOf } from '@/utils/errors';
import { SettingRow } from './SettingRow';
import { TimePicker } from './TimePicker';

const toggled = (days: number[], day: number): number[] =>
  days.includes(day) ? days.filter((other) => other !== day) : [...days, day].sort();

export function ReminderCard(): ReactNode {
  const { reminders, device } = useJournal();
  const { enabled, time, weekdays } = useStore(reminders.state);
  const [problem, setProblem] = useState<string | null>(null);
  const change = (edit: Parameters<Reminders['change']>[0]): void =>
    void reminders
      .change(edit)
      .then(() => null, messageOf)
      .then(setProblem);

  const detail = device.scheduler.needsOpenApp
    ? 'In a browser, it arrives only while the app is open.'
    : 'A nudge to sing';
  return (
    <Card>
      <SettingRow title="Reminder" detail={detail}>
        <Switch label="Reminder" on={enabled} onChange={() => change((old) => ({ enabled: !old.enabled }))} />
      </SettingRow>
      <ProblemText text={problem} />
      <SettingRow title="Time">
        <TimePicker label="Time" time={time} onChange={(picked) => change(() => ({ time: picked }))} />
      </SettingRow>
      <View role="group" aria-label="Weekdays" className="-mx-1 flex-row flex-wrap gap-0.5">
        {Info.weekdays('long').map((name, index) => (
          <Chip
            key={name}
            role="checkbox"
            aria-label={name}
            aria-checked={weekdays.includes(index + 1)}
            label={Info.weekdays('narrow')[index]}
            chosen={weekdays.includes(index + 1)}
            className="px-0"
            onPress={() => change((old) => ({ weekdays: toggled(old.weekdays, index + 1) }))}
          />
        ))}
      </View>
    </Card>
  );
}
