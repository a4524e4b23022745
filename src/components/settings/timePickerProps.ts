export interface TimePickerProps {
  label: string;
  /** HH:mm. */
  time: string;
  onChange(time: string): void;
}
