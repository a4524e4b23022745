import type { ReactNode } from 'react';
import { type Control, type FieldValues, type Path, useController } from 'react-hook-form';
import { TextInput, type TextInputProps, View } from 'react-native';
import { classes } from '@/lib/classes';
import { usePalette } from '@/lib/theme';
import type { TextRule } from '@/rules/validation';
import { useAnnouncement } from './announcement';
import { MAX_FONT_SCALE, Text } from './text';

export function Input({ className, multiline, ...props }: TextInputProps): ReactNode {
  return (
    <TextInput
      multiline={multiline}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={usePalette().muted}
      textAlignVertical={multiline ? 'top' : 'center'}
      className={classes(
        'min-h-12 rounded-md border border-faint bg-background px-3 py-2 font-regular text-[16px] text-foreground',
        multiline && 'min-h-20',
        className,
      )}
      {...props}
    />
  );
}

export function ProblemText({ text }: { text?: string | null }): ReactNode {
  useAnnouncement(text);
  return text ? (
    <Text kind="caption" role="alert" className="text-red-text">
      {text}
    </Text>
  ) : null;
}

interface FieldProps<Form extends FieldValues> extends TextInputProps {
  control: Control<Form>;
  name: Path<Form>;
  label: string;
  rule: TextRule;
}

/** A form's text input, with its label above and its error below. */
export function Field<Form extends FieldValues>({
  control,
  name,
  label,
  rule,
  ...input
}: FieldProps<Form>): ReactNode {
  const { field, fieldState } = useController({ control, name, rules: { validate: (text) => rule(text) } });
  return (
    <View className="gap-2">
      <Text kind="label">{label}</Text>
      <Input
        aria-label={label}
        value={field.value}
        onChangeText={field.onChange}
        onBlur={field.onBlur}
        {...input}
      />
      <ProblemText text={fieldState.error?.message} />
    </View>
  );
}
