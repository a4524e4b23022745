import { type ComponentProps, type ReactNode, useEffect, useRef } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';
import { Text } from './text';

/** A browser's screen reader follows live regions and alerts by itself. A phone's must be told. */
export function announce(text: string): void {
  if (Platform.OS !== 'web') AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
}

/** Has a phone's screen reader say `text` when it appears or changes. */
export function useAnnouncement(text: string | null | undefined): void {
  useEffect(() => {
    if (text) announce(text);
  }, [text]);
}

/** Text that screen readers say whenever it changes. */
export function LiveText(props: ComponentProps<typeof Text> & { children: string }): ReactNode {
  const text = props.children;
  const said = useRef(text);
  useEffect(() => {
    if (text !== said.current) announce(text);
    said.current = text;
  }, [text]);
  return <Text aria-live="polite" {...props} />;
}
