import { cva } from 'class-variance-authority';
import type { ReactNode } from 'react';
import { classes } from '@/lib/classes';
import type { Glyph } from '@/lib/icons';
import type { ColorName } from '@/lib/palette';
import { usePalette } from '@/lib/theme';
import { Icon } from './icon';
import { Text } from './text';
import { Touchable, type TouchableProps } from './touchable';

const INKS = {
  filled: 'on-primary',
  red: 'on-red',
  outline: 'foreground',
  secondary: 'foreground',
  ghost: 'foreground',
  danger: 'red-text',
} satisfies Record<string, ColorName>;

const surface = cva('flex-row items-center justify-center gap-2 active:opacity-70', {
  variants: {
    variant: {
      filled: 'bg-primary',
      red: 'bg-red',
      outline: 'border border-border bg-background',
      secondary: 'bg-secondary',
      ghost: '',
      danger: 'border border-border bg-background',
    },
    disabled: { true: 'opacity-40' },
  },
});

export interface ButtonProps extends TouchableProps {
  /** Also the accessible name. */
  label: string;
  onPress(): unknown;
  icon?: Glyph;
  /** Draws the icon solid, as for Play and Stop. */
  solid?: boolean;
  variant?: keyof typeof INKS;
  size?: 'regular' | 'large';
}

export function Button({
  label,
  icon,
  solid,
  variant = 'filled',
  size,
  className,
  ...props
}: ButtonProps): ReactNode {
  const color = usePalette()[INKS[variant]];
  const large = size === 'large';
  return (
    <Touchable
      role="button"
      aria-label={label}
      className={classes(
        surface({ variant, disabled: props.disabled }),
        'rounded-md px-4 py-2',
        large ? 'min-h-14' : 'min-h-12',
        className,
      )}
      {...props}
    >
      {icon && <Icon of={icon} color={INKS[variant]} filled={solid} />}
      <Text kind={large ? 'row' : 'label'} className="shrink text-center" style={{ color }}>
        {label}
      </Text>
    </Touchable>
  );
}

/** Round, with only an icon. */
export function IconButton(button: ButtonProps & { icon: Glyph }): ReactNode {
  const { label, icon, solid, variant = 'ghost', size, className, ...props } = button;
  const large = size === 'large';
  return (
    <Touchable
      role="button"
      aria-label={label}
      className={classes(
        surface({ variant, disabled: props.disabled }),
        'rounded-full',
        large ? 'h-16 w-16' : 'h-12 w-12',
        className,
      )}
      {...props}
    >
      <Icon of={icon} color={INKS[variant]} filled={solid} size={large ? 28 : 22} />
    </Touchable>
  );
}
