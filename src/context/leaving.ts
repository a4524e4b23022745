import { type NavigationAction, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { askBeforeUnload } from '@/device/system/unload';
import { useStack } from './routes';

/** Leaves this screen if it is still in front. After slow work, a plain `goBack` would close whichever is. */
export function useGoBack(): () => void {
  const stack = useStack();
  return () => {
    if (stack.isFocused()) stack.goBack();
  };
}

export interface HeldExit {
  leave(): void;
  stay(): void;
}

/** While there is `unsaved` text, holds back any attempt to leave the screen, and returns it to be asked about. */
export function useHeldExit(unsaved: boolean): HeldExit | undefined {
  const stack = useStack();
  const [held, setHeld] = useState<NavigationAction>();
  usePreventRemove(unsaved, ({ data }) => setHeld(data.action));
  useEffect(() => (unsaved ? askBeforeUnload() : undefined), [unsaved]);
  return held && { leave: () => stack.dispatch(held), stay: () => setHeld(undefined) };
}
