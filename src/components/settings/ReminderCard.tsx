import { type ReactNode, useState } from 'react';
import { Card } from '@/components/ui/card';
import { ProblemText } from '@/components/ui/field';
import { Row } from '@/components/ui/row';
import { Switch } from '@/components/ui/switch';
import { useReminderSetting } from '@/context/reminders';
import type { Reminders } from '@/services/reminders';
import { explain } from '@/utils/errors';
import { TimePicker } from './TimePicker';
import { WeekdayToggles } from './WeekdayToggles';

const toggled = (days: number[], day: number): number[] =>
  days.includes(day) ? days.filter((other) => other !== day) : [...days, day].sort();

export function ReminderCard(): ReactNode {
  const setting = useReminderSetting();
  const { enabled, time, weekdays } = setting.reminder;
  const [problem, setProblem] = useState<string | null>(null);
  const change = (edit: Parameters<Reminders['change']>[0]): void =>
    void setting
      .change(edit)
      .then(() => null, explain)
      .then(setProblem);

  const detail = setting.needsOpenApp
    ? 'In a browser, it arrives only while the app is open.'
    : 'A nudge to sing';
  return (
    <Card>
      <Row title="Reminder" detail={detail}>
        <Switch label="Reminder" on={enabled} onChange={() => change((old) => ({ enabled: !old.enabled }))} />
      </Row>
      <ProblemText text={problem} />
      <Row title="Time">
        <TimePicker label="Time" time={time} onChange={(picked) => change(() => ({ time: picked }))} />
      </Row>
      <WeekdayToggles
        weekdays={weekdays}
        onToggle={(day) => change((old) => ({ weekdays: toggled(old.weekdays, day) }))}
      />
    </Card>
  );
}
