import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { DateTime } from 'luxon';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { Button } from '@/components/ui/button';
import { formatTime } from '@/utils/format';
import type { TimePickerProps } from './timePickerProps';

/** iOS has an inline picker; Android has a dialog. */
export function TimePicker({ label, time, onChange }: TimePickerProps): ReactNode {
  const picker = {
    mode: 'time' as const,
    value: DateTime.fromISO(time).toJSDate(),
    onValueChange: (_: unknown, date: Date) => onChange(DateTime.fromJSDate(date).toISOTime()!.slice(0, 5)),
  };
  return Platform.OS === 'ios' ? (
    <DateTimePicker accessibilityLabel={label} {...picker} />
  ) : (
    <Button
      variant="secondary"
      label={formatTime(time)}
      aria-label={`${label}, ${formatTime(time)}`}
      onPress={() => DateTimePickerAndroid.open(picker)}
    />
  );
}
