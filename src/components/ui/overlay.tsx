import { type ReactNode, useEffect, useState } from 'react';
import { Animated, KeyboardAvoidingView, Modal, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { classes } from '@/lib/classes';
import { Close } from '@/lib/icons';
import { IconButton } from './button';
import { TapGuard } from './tapGuard';
import { Heading } from './text';
import { Touchable } from './touchable';

const SLIDE_MS = 300;
const SLIDE_PX = 120;

export interface OverlayProps {
  /** A sheet slides up from the bottom, and a dialog is centred. */
  shape: 'sheet' | 'dialog';
  title: string;
  /** Called for the backdrop, the close button, Android's Back and Escape. */
  onDismiss(): void;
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

function Pane({ shape, title, onDismiss, footer, children }: OverlayProps): ReactNode {
  const insets = useSafeAreaInsets();
  const slide = useSlideIn();
  const sheet = shape === 'sheet';
  return (
    <View
      className={classes('flex-1 bg-black/60', sheet ? 'justify-end' : 'justify-center px-4')}
      style={{ paddingTop: insets.top + 16, paddingBottom: sheet ? 0 : insets.bottom + 16 }}
      onAccessibilityEscape={onDismiss}
    >
      <Touchable aria-hidden tabIndex={-1} className="absolute inset-0" onPress={onDismiss} />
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
          <ScrollView
            keyboardShouldPersistTaps="handled"
            tabIndex={0}
            contentContainerClassName="gap-4 px-4 pb-4"
          >
            {children}
          </ScrollView>
          {footer && <View className="gap-2 px-4 pb-4">{footer}</View>}
        </View>
      </Animated.View>
    </View>
  );
}

/** Open for as long as it is rendered. Never put one in another: iOS freezes when two close together. */
export function Overlay(props: OverlayProps): ReactNode {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={props.title}
      onRequestClose={props.onDismiss}
    >
      <TapGuard>
        <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
          <Pane key={props.shape} {...props} />
        </KeyboardAvoidingView>
      </TapGuard>
    </Modal>
  );
}
