import type { ReactNode } from 'react';
import { Icon } from '@/components/ui/icon';
import { FIXED_BOX_FONT_SCALE, Text } from '@/components/ui/text';
import { Touchable, type TouchableProps } from '@/components/ui/touchable';
import { classes } from '@/lib/classes';
import type { Glyph } from '@/lib/icons';
import type { Playback } from '@/services/playback/playback';

export interface ToolProps {
  playback: Playback;
  /** A large tool is a pill that spells out its name. */
  size?: 'regular' | 'large';
}

interface Props extends TouchableProps, Pick<ToolProps, 'size'> {
  /** The accessible name. */
  label: string;
  /** Shown when the tool is large, or has no icon. */
  text: string;
  icon?: Glyph;
  on?: boolean;
}

/** The button under Loop, Speed and Mark. It is filled while it is on. */
export function Tool({ label, text, icon, on, size, ...props }: Props): ReactNode {
  const large = size === 'large';
  return (
    <Touchable
      role="button"
      aria-label={label}
      className={classes(
        'h-11 min-w-11 flex-row items-center justify-center gap-1.5 rounded-full active:opacity-70',
        large && 'flex-1 bg-secondary',
        on && 'bg-primary',
      )}
      {...props}
    >
      {icon && <Icon of={icon} size={large ? 16 : 20} color={on ? 'on-primary' : 'foreground'} />}
      {(large || !icon) && (
        <Text
          kind="label"
          maxFontSizeMultiplier={FIXED_BOX_FONT_SCALE}
          className={classes(large ? 'text-sm' : 'px-1 text-[13px]', on && 'text-on-primary')}
        >
          {text}
        </Text>
      )}
    </Touchable>
  );
}
