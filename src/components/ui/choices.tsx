import type { ReactNode } from 'react';
import { View } from 'react-native';
import { classes } from '@/lib/classes';
import { choosable } from './choosable';
import { Text } from './text';
import { Touchable, type TouchableProps } from './touchable';

interface ChipProps extends TouchableProps {
  label: string;
  chosen?: boolean;
}

export function Chip({ label, chosen, className, ...props }: ChipProps): ReactNode {
  return (
    <Touchable
      role="button"
      className={classes(
        'min-h-11 min-w-11 items-center justify-center rounded-full px-4 active:opacity-70',
        chosen ? 'bg-primary' : 'bg-secondary',
        className,
      )}
      {...props}
    >
      <Text kind="label" numberOfLines={1} className={classes('text-sm', chosen && 'text-on-primary')}>
        {label}
      </Text>
    </Touchable>
  );
}

/** A fact in a pill. It can't be pressed. */
export function Tag({ label }: { label: string }): ReactNode {
  return (
    <View className="rounded-full bg-secondary px-3 py-1">
      <Text kind="label" className="text-sm">
        {label}
      </Text>
    </View>
  );
}

interface ChoiceProps<Value extends string> {
  label: string;
  /** Each value with its wording. */
  options: Record<Value, string>;
  value: Value | null;
  onChange(value: NoInfer<Value>): void;
}

const entriesOf = <Value extends string>(options: Record<Value, string>): [Value, string][] =>
  Object.entries(options) as [Value, string][];

export function ChipChoice<Value extends string>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactNode {
  return (
    <View className="gap-2">
      <Text kind="label">{label}</Text>
      <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-2">
        {entriesOf(options).map(([option, wording]) => (
          <Chip
            key={option}
            {...choosable('radio', option === value, () => onChange(option))}
            label={wording}
            chosen={option === value}
            className="px-3"
          />
        ))}
      </View>
    </View>
  );
}

export function Segments<Value extends string>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactNode {
  return (
    <View role="tablist" aria-label={label} className="flex-row rounded-md bg-secondary p-1">
      {entriesOf(options).map(([option, wording]) => (
        <Touchable
          key={option}
          {...choosable('tab', option === value, () => onChange(option))}
          className={classes(
            'min-h-11 flex-1 items-center justify-center rounded px-2 active:opacity-70',
            option === value ? 'bg-raised' : 'bg-secondary',
          )}
        >
          <Text kind="label" className={classes('text-center text-sm', option !== value && 'text-muted')}>
            {wording}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}
