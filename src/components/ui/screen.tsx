import { type ReactNode, useState } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useGoBack } from '@/context/leaving';
import { classes } from '@/lib/classes';
import { Back } from '@/lib/icons';
import { IconButton } from './button';
import { Scroller } from './scroller';
import { Heading } from './text';
import { ScreenToast } from './toasts';

/** Caps and centres content on wide screens. */
export const COLUMN = 'w-full max-w-2xl self-center';

function BackButton(): ReactNode {
  return <IconButton label="Back" icon={Back} onPress={useGoBack()} />;
}

export interface ScreenFrameProps {
  title?: string;
  /** Under the title. */
  subtitle?: ReactNode;
  /** A tab has no back arrow, and the tab bar takes the bottom inset. */
  tab?: boolean;
  actions?: ReactNode;
  /** Pinned under the body. */
  footer?: ReactNode;
  /** The body is a list that scrolls itself. */
  list?: boolean;
  centred?: boolean;
  children: ReactNode;
}

function Body({ list, centred, children }: ScreenFrameProps): ReactNode {
  // The content keeps its height while a toast takes some of it, so that nothing centred moves.
  const [height, setHeight] = useState(0);
  return (
    <View className="flex-1" onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}>
      {list ? (
        children
      ) : (
        <Scroller
          minHeight={height}
          className={classes(COLUMN, 'grow gap-5 px-4 pb-6 pt-2', centred && 'justify-center')}
        >
          {children}
        </Scroller>
      )}
      <ScreenToast />
    </View>
  );
}

export function Screen({ title, subtitle, tab, actions, footer, ...body }: ScreenFrameProps): ReactNode {
  const { top, bottom, left, right } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
      <View
        className="flex-1 bg-background"
        style={{ paddingTop: top, paddingBottom: tab ? 0 : bottom, paddingLeft: left, paddingRight: right }}
      >
        {title && (
          <View
            className={classes(COLUMN, 'min-h-14 flex-row items-center gap-1', tab ? 'px-4 pt-3' : 'px-1')}
          >
            {!tab && <BackButton />}
            <View className={classes('flex-1', subtitle && 'py-2')}>
              <Heading aria-level={1} kind={tab ? 'title' : 'section'} numberOfLines={2}>
                {title}
              </Heading>
              {subtitle}
            </View>
            {actions}
          </View>
        )}
        <Body {...body} />
        {footer && (
          <View className="border-t border-border">
            <View className={`${COLUMN} gap-2 px-4 py-3`}>{footer}</View>
          </View>
        )}
      </View>
    </KeyboardAvoidingView>
  );
}
