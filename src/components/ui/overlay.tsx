import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useEffect, useState } from 'react';
import { Animated, Keyboard, KeyboardAvoidingView, Modal, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { classes } from '@/lib/classes';
import { Close } from '@/lib/icons';
import { IconButton } from './button';
import { Scroller } from './scroller';
import { TapGuard } from './tapGuard';
import { Heading } from './text';
import { SheetToast } from './toasts';
import { Touchable } from './touchable';

const SLIDE_MS = 300;
const SLIDE_PX = 120;

export interface OverlayProps {
  /** A sheet slides up from the bottom, and a dialog is centred. */
  shape: 'sheet' | 'dialog';
  title: string;
  /** Called for the close button, Android's Back and Escape, and for a tap outside a dialog. */
  onDismiss(): void;
  /** A sheet with nothing to type in. A tap above it closes it, instead of only putting the keyboard away. */
  readOnly?: boolean;
  /** Pinned under the content, above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

function useSlideIn(): Animated.Value {
  const [slide] = useState(() => new Animated.Value(SLIDE_PX));
  useEffect(() => {
    const motion = Animated.timing(slide, { toValue: 0, duration: SLIDE_MS, useNativeDriver: false });
    motion.start();
    return motion.stop;
  }, [slide]);
  return slide;
}

function Pane({ shape, title, onDismiss, readOnly, footer, children }: OverlayProps): ReactNode {
  const insets = useSafeAreaInsets();
  const slide = useSlideIn();
  const sheet = shape === 'sheet';
  return (
    <View
      className={classes('flex-1 bg-black/60', sheet ? 'justify-end' : 'justify-center px-4')}
      style={{ paddingTop: insets.top + 16, paddingBottom: sheet ? 0 : insets.bottom + 16 }}
      onAccessibilityEscape={onDismiss}
    >
      <Touchable
        aria-hidden
        tabIndex={-1}
        className="absolute inset-0"
        onPress={sheet && !readOnly ? Keyboard.dismiss : onDismiss}
      />
      {sheet && <SheetToast />}
      <Animated.View style={{ flexShrink: 1, transform: sheet ? [{ translateY: slide }] : [] }}>
        <View
          className={classes(
            'w-full shrink self-center border border-border bg-background',
            sheet ? 'max-w-2xl rounded-t-2xl' : 'max-w-md rounded-lg',
          )}
          style={{ paddingBottom: sheet ? insets.bottom : 0 }}
        >
          <View className={classes('min-h-14 flex-row items-center px-4 pt-1', sheet && 'pr-1')}>
            <Heading className="flex-1 py-2">{title}</Heading>
            {sheet && <IconButton label="Close" icon={Close} onPress={onDismiss} />}
          </View>
          <Scroller className="gap-4 px-4 pb-4">{children}</Scroller>
          {footer && <View className="gap-2 px-4 pb-4">{footer}</View>}
        </View>
      </Animated.View>
    </View>
  );
}

/** Open for as long as it is rendered. Never put one in another: iOS freezes when two close together. */
export function Overlay(props: OverlayProps): ReactNode {
  const { shape, title, onDismiss } = props;
  // A reminder's tap can open another screen. A question is then called off, and a sheet waits with its text.
  const covered = !useIsFocused();
  useEffect(() => {
    if (covered && shape === 'dialog') onDismiss();
  }, [covered, shape, onDismiss]);
  if (covered) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onDismiss}
    >
      <TapGuard>
        <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
          <Pane key={shape} {...props} />
        </KeyboardAvoidingView>
      </TapGuard>
    </Modal>
  );
}
