import type { ReactNode } from 'react';
import { IconButton } from '@/components/ui/button';
import { choosable } from '@/components/ui/choosable';
import { Star } from '@/lib/icons';

/** Narrows a list to the starred takes. */
export function StarFilter({ on, onChange }: { on: boolean; onChange(on: boolean): void }): ReactNode {
  const toggle = (): void => onChange(!on);
  return (
    <IconButton
      {...choosable('checkbox', on, toggle)}
      role="switch"
      label="Starred only"
      icon={Star}
      solid={on}
      variant={on ? 'filled' : 'secondary'}
      onPress={toggle}
    />
  );
}
