import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { useStore } from 'zustand';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useNotices } from '@/context/notices';
import { Check, Warning } from '@/lib/icons';
import type { Notice } from '@/services/notices';

const SHOWN_MS: Record<Notice['kind'], number> = { done: 2_200, news: 6_000, problem: 6_000 };
const UNDER_HEADER_PX = 60;

const LOOK: ToastConfig = {
  notice: ({ text1, props, isVisible }) =>
    isVisible && (
      <View
        role="status"
        className="mx-4 max-w-md flex-row items-center gap-3 rounded-lg bg-primary px-4 py-3"
      >
        <Icon of={props.kind === 'problem' ? Warning : Check} color="on-primary" />
        <Text className="shrink text-sm text-on-primary">{text1}</Text>
      </View>
    ),
};

/** Shows the journal's notices as toasts, one after another. Touches pass through them. */
export function Announcer(): ReactNode {
  const notices = useNotices();
  const notice = useStore(notices.queue, (queue) => queue.at(0));
  const { top } = useSafeAreaInsets();

  useEffect(() => {
    if (!notice) return Toast.hide();
    Toast.show({ type: 'notice', text1: notice.text, props: notice, autoHide: false });
    AccessibilityInfo.announceForAccessibility(notice.text);
    const timer = setTimeout(() => notices.dismiss(notice), SHOWN_MS[notice.kind]);
    return () => clearTimeout(timer);
  }, [notice, notices]);

  return (
    <View className="absolute inset-0 overflow-hidden" pointerEvents="none">
      <Toast config={LOOK} topOffset={top + UNDER_HEADER_PX} swipeable={false} />
    </View>
  );
}
