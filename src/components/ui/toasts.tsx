/** A toast is given room of its own, in the screen or the sheet in front, so that it covers nothing. */
import { useIsFocused } from '@react-navigation/native';
import { createContext, type ReactNode, use, useEffect, useState } from 'react';
import { type LayoutChangeEvent, View } from 'react-native';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { createStore, useStore } from 'zustand';
import { useNotices } from '@/context/notices';
import { Check, Warning } from '@/lib/icons';
import type { Notice } from '@/services/notices';
import { announce } from './announcement';
import { Icon } from './icon';
import { Text } from './text';

const SHOWN_MS: Record<Notice['kind'], number> = { done: 2_200, news: 6_000, problem: 6_000 };

const TOAST_CONFIG: ToastConfig = {
  notice: ({ props: { text, kind, onLayout } }) => (
    <View className="max-w-full px-4 py-2" onLayout={onLayout}>
      <View role="status" className="max-w-md flex-row items-center gap-3 rounded-lg bg-primary px-4 py-3">
        <Icon of={kind === 'problem' ? Warning : Check} color="on-primary" />
        <Text className="shrink text-sm text-on-primary">{text}</Text>
      </View>
    </View>
  ),
};

const CurrentNotice = createContext<Notice | undefined>(undefined);
const openSheets = createStore(() => 0);

/** Gives each of the journal's notices its turn. Goes inside the navigation container. */
export function ToastProvider({ children }: { children: ReactNode }): ReactNode {
  const notices = useNotices();
  const notice = useStore(notices.queue, (queue) => queue.at(0));
  useEffect(() => {
    if (!notice) return;
    announce(notice.text);
    const timer = setTimeout(() => notices.dismiss(notice), SHOWN_MS[notice.kind]);
    return () => clearTimeout(timer);
  }, [notice, notices]);
  return <CurrentNotice value={notice}>{children}</CurrentNotice>;
}

function ToastSlot({ notice }: { notice: Notice }): ReactNode {
  const [height, setHeight] = useState(0);
  useEffect(() => {
    const onLayout = ({ nativeEvent }: LayoutChangeEvent): void => setHeight(nativeEvent.layout.height);
    Toast.show({ type: 'notice', props: { ...notice, onLayout }, autoHide: false });
  }, [notice]);
  return (
    <View className="overflow-hidden" pointerEvents="none" style={{ height }}>
      <Toast
        config={TOAST_CONFIG}
        position="bottom"
        bottomOffset={0}
        avoidKeyboard={false}
        swipeable={false}
      />
    </View>
  );
}

const WhileFocused = ({ children }: { children: ReactNode }): ReactNode => useIsFocused() && children;

export function ScreenToast(): ReactNode {
  const notice = use(CurrentNotice);
  const underSheet = useStore(openSheets) > 0;
  if (!notice || underSheet) return null;
  return (
    <WhileFocused>
      <ToastSlot notice={notice} />
    </WhileFocused>
  );
}

/** A toast can push a tall sheet's fields down, which a mere success is not worth. */
export function SheetToast(): ReactNode {
  const notice = use(CurrentNotice);
  useEffect(() => {
    openSheets.setState((count) => count + 1);
    return () => openSheets.setState((count) => count - 1);
  }, []);
  return notice && notice.kind !== 'done' && <ToastSlot notice={notice} />;
}
