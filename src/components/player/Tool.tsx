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

/** The button under Loop, Speed and Mark. While it is on it has a ring, since only Play is filled. */
export function Tool({ label, text, icon, on, size, ...props }: Props): ReactNode {
  const large = size === 'large';
  return (
    <Touchable
      role="button"
      aria-label={label}
      className={classes(
        'h-11 min-w-11 flex-row items-center justify-center gap-1 rounded-full border-2 active:opacity-70',
        large && 'flex-1 bg-secondary',
        on ? 'border-foreground bg-secondary' : 'border-transparent',
      )}
      {...props}
    >
      {icon && <Icon of={icon} size={large ? 16 : 20} />}
      {(large || !icon) && (
        <Text
          kind="label"
          maxFontSizeMultiplier={FIXED_BOX_FONT_SCALE}
          className={large ? 'text-sm' : 'px-0.5 text-[13px]'}
        >
          {text}
        </Text>
      )}
    </Touchable>
  );
}
