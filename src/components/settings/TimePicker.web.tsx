import type { ReactNode } from 'react';
import type { TimePickerProps } from './timePickerProps';

export function TimePicker({ label, time, onChange }: TimePickerProps): ReactNode {
  return (
    <input
      type="time"
      aria-label={label}
      defaultValue={time}
      className="min-h-12 rounded-md bg-secondary pl-2.5 pr-1 font-strong text-base text-foreground [color-scheme:light_dark]"
      onChange={({ target }) => target.value && onChange(target.value)}
    />
  );
}
