import type { ReactNode } from 'react';
import { IconButton } from '@/components/ui/button';
import { choosable } from '@/components/ui/choosable';
import { Star } from '@/lib/icons';

interface Props {
  starred: boolean;
  onChange(starred: boolean): unknown;
}

export function StarButton({ starred, onChange }: Props): ReactNode {
  const toggle = (): unknown => onChange(!starred);
  return (
    <IconButton
      {...choosable('checkbox', starred, toggle)}
      label="Star"
      icon={Star}
      solid={starred}
      onPress={toggle}
    />
  );
}
