import { type ComponentProps, type ReactNode, useEffect, useRef, useState } from 'react';
import { type Control, type FieldValues, type Path, useController } from 'react-hook-form';
import { type HostInstance, TextInput, type TextInputProps, View } from 'react-native';
import { classes } from '@/lib/classes';
import { usePalette } from '@/lib/theme';
import type { TextRule } from '@/rules/validation';
import { useAnnouncement } from './announcement';
import { useKeepInView } from './scroller';
import { MAX_FONT_SCALE, Text } from './text';

export function Input({ className, multiline, ...props }: ComponentProps<typeof TextInput>): ReactNode {
  return (
    <TextInput
      multiline={multiline}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={usePalette().muted}
      textAlignVertical={multiline ? 'top' : 'center'}
      className={classes(
        'min-h-12 rounded-md border border-faint bg-background px-3 py-2 font-regular text-[16px] text-foreground',
        // Longer text scrolls inside, so that the field fits above a small phone's keyboard.
        multiline && 'max-h-40 min-h-20',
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

/** A form's text input, with its label above and its error below. It stays in view while it is typed in. */
export function Field<Form extends FieldValues>({
  control,
  name,
  label,
  rule,
  ...input
}: FieldProps<Form>): ReactNode {
  const { field, fieldState, formState } = useController({
    control,
    name,
    rules: { validate: (text) => rule(text) },
  });
  // Given the input, the form focuses it when it is refused.
  const { value, onChange, ref } = field;
  const { submitCount } = formState;
  const [focused, setFocused] = useState(false);
  const box = useRef<HostInstance>(null);
  const keepInView = useKeepInView();
  useEffect(() => {
    if (!focused) return;
    keepInView(box.current);
    return () => keepInView(null);
  }, [focused, submitCount, keepInView]);
  return (
    <View ref={box} className="gap-2">
      <Text kind="label">{label}</Text>
      <Input
        aria-label={label}
        value={value}
        onChangeText={onChange}
        ref={ref}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        {...input}
      />
      {/* Each refused try says the error again. */}
      <ProblemText key={submitCount} text={fieldState.error?.message} />
    </View>
  );
}
