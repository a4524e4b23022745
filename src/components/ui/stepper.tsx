import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Minus, Plus } from '@/lib/icons';
import { LiveText } from './announcement';
import { IconButton } from './button';
import { Text } from './text';

interface Props {
  label: string;
  value: number;
  /** The value in words. */
  text: string;
  range: { min: number; max: number; step: number };
  onChange(value: number): void;
}

export function Stepper({ label, value, text, range: { min, max, step }, onChange }: Props): ReactNode {
  const what = label.toLowerCase();
  return (
    <View className="flex-row items-center gap-2">
      <View className="flex-1">
        <Text kind="caption">{label}</Text>
        <LiveText kind="row">{text}</LiveText>
      </View>
      <IconButton
        repeats
        variant="secondary"
        icon={Minus}
        label={`Lower ${what}`}
        disabled={value <= min}
        onPress={() => onChange(value - step)}
      />
      <IconButton
        repeats
        variant="secondary"
        icon={Plus}
        label={`Raise ${what}`}
        disabled={value >= max}
        onPress={() => onChange(value + step)}
      />
    </View>
  );
}
