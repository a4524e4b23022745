import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { type Glyph, Warning } from '@/lib/icons';
import { usePalette } from '@/lib/theme';
import { messageOf } from '@/utils/errors';
import { useAnnouncement } from './announcement';
import { Button } from './button';
import { Icon } from './icon';
import { Text } from './text';

export function Spinner({ label = 'Loading', small }: { label?: string; small?: boolean }): ReactNode {
  return (
    <ActivityIndicator
      aria-label={label}
      size={small ? 'small' : 'large'}
      color={usePalette().muted}
      className={small ? '' : 'p-6'}
    />
  );
}

interface PanelProps {
  icon: Glyph;
  text: string;
  detail?: string;
  alert?: boolean;
  /** The next action. */
  children?: ReactNode;
}

/** An empty or error state. */
export function Panel({ icon, text, detail, alert, children }: PanelProps): ReactNode {
  useAnnouncement(alert ? [text, detail].join('\n').trim() : null);
  return (
    <View role={alert ? 'alert' : undefined} className="items-center gap-3 rounded-lg bg-secondary p-6">
      <Icon of={icon} color="muted" size={28} />
      <Text kind="label" className="text-center">
        {text}
      </Text>
      {detail ? (
        <Text kind="caption" className="text-center">
          {detail}
        </Text>
      ) : null}
      {children}
    </View>
  );
}

/** A line of advice or news within a screen. */
export function Banner({
  icon = Warning,
  text,
  alert,
}: {
  icon?: Glyph;
  text: string;
  alert?: boolean;
}): ReactNode {
  useAnnouncement(alert ? text : null);
  return (
    <View
      role={alert ? 'alert' : undefined}
      className="flex-row items-center gap-3 rounded-lg bg-secondary p-3"
    >
      <Icon of={icon} />
      <Text className="flex-1 text-sm">{text}</Text>
    </View>
  );
}

export function Failure({
  text,
  error,
  onRetry,
}: {
  text: string;
  error: unknown;
  onRetry(): unknown;
}): ReactNode {
  return (
    <Panel alert icon={Warning} text={text} detail={messageOf(error)}>
      <Button label="Try again" onPress={onRetry} />
    </Panel>
  );
}

export interface Reading {
  error: Error | null;
  refetch(): unknown;
}

/** Stands in for a query's data: a spinner, or its error. */
export function Pending({ query }: { query: Reading }): ReactNode {
  return query.error ? (
    <Failure text="This could not be loaded." error={query.error} onRetry={query.refetch} />
  ) : (
    <Spinner />
  );
}
