import '@/global.css';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useState } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Announcer } from '@/components/Announcer';
import { Screen } from '@/components/ui/screen';
import { Button } from '@/components/ui/button';
import { Failure, Panel, Spinner } from '@/components/ui/states';
import { TapGuard } from '@/components/ui/tapGuard';
import { JournalProvider, useLaunch } from '@/context/journal';
import { Warning } from '@/lib/icons';
import { messageOf } from '@/utils/errors';
import { Navigator } from './Navigator';

function Crash({ error, resetErrorBoundary }: FallbackProps): ReactNode {
  return (
    <Screen centred>
      <Panel alert icon={Warning} text="Something went wrong. Your takes are safe." detail={messageOf(error)}>
        <Button label="Back to Home" onPress={resetErrorBoundary} />
      </Panel>
    </Screen>
  );
}

function Launched(): ReactNode {
  const { journal, error, retry } = useLaunch();
  const [crashed, setCrashed] = useState(false);
  if (!journal) {
    const text = 'Your journal could not be opened. Nothing was deleted.';
    return (
      <Screen centred>{error ? <Failure text={text} error={error} onRetry={retry} /> : <Spinner />}</Screen>
    );
  }
  return (
    <JournalProvider journal={journal}>
      <ErrorBoundary FallbackComponent={Crash} onReset={() => setCrashed(true)}>
        <Navigator fromHome={crashed} />
      </ErrorBoundary>
      <Announcer />
    </JournalProvider>
  );
}

export function App(): ReactNode {
  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <SafeAreaProvider>
        <StatusBar style="auto" />
        <TapGuard>
          <Launched />
        </TapGuard>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
