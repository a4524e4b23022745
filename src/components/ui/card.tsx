import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { classes } from '@/lib/classes';
import { Chevron } from '@/lib/icons';
import { Icon } from './icon';
import { Text } from './text';
import { Touchable, type TouchableProps } from './touchable';

const CARD = 'rounded-lg border border-border bg-background shadow-sm shadow-black/5';

export function Card({ className, ...props }: ViewProps): ReactNode {
  return <View className={classes(CARD, 'gap-3 p-4', className)} {...props} />;
}

export interface RowCardProps extends TouchableProps {
  title: string;
  detail: string;
  /** A third line, cut to fit. */
  extra?: string;
  leading?: ReactNode;
  /** Ends the title's line, in place of the chevron. */
  aside?: ReactNode;
  /** A chevron, unless given. */
  trailing?: ReactNode;
}

/** A list row that leads somewhere. Its texts start at one edge, whichever way their script runs. */
export function RowCard({
  title,
  detail,
  extra,
  leading,
  aside,
  trailing,
  className,
  ...props
}: RowCardProps): ReactNode {
  return (
    <Touchable
      role="button"
      className={classes(CARD, 'flex-row items-center gap-3 p-3 active:opacity-70', className)}
      {...props}
    >
      {leading}
      <View className="flex-1">
        <View className="flex-row items-start justify-between gap-2">
          <Text kind="row" numberOfLines={2} className="shrink leading-6">
            {title}
          </Text>
          {aside}
        </View>
        <Text kind="caption">{detail}</Text>
        {extra ? (
          <Text kind="caption" numberOfLines={1} className="self-start">
            {extra}
          </Text>
        ) : null}
      </View>
      {trailing ?? (!aside && <Icon of={Chevron} color="muted" />)}
    </Touchable>
  );
}
