import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { DateTime } from 'luxon';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { Button } from '@/components/ui/button';
import { formatTime } from '@/utils/format';
import type { TimePickerProps } from './timePickerProps';

/** iOS has an inline picker; Android has a dialog. Both work in UTC, where no flight or summer time shifts the hour. */
export function TimePicker({ label, time, onChange }: TimePickerProps): ReactNode {
  const picker = {
    mode: 'time' as const,
    timeZoneName: 'UTC',
    value: DateTime.fromISO(time, { zone: 'utc' }).toJSDate(),
    onValueChange: (_: unknown, date: Date) => onChange(date.toISOString().slice(11, 16)),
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
