import '@/global.css';
import { StatusBar } from 'expo-status-bar';
import type { ComponentType, ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Screen } from '@/components/ui/screen';
import { Button } from '@/components/ui/button';
import { Failure, Panel, Spinner } from '@/components/ui/states';
import { TapGuard } from '@/components/ui/tapGuard';
import { JournalProvider } from '@/context/journal';
import { type Launch, startLaunch, useOutcome } from '@/context/launch';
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

function Launched({ launch }: { launch: Launch }): ReactNode {
  const { journal, error } = useOutcome(launch);
  if (!journal) {
    const text = 'Your journal could not be opened. Nothing was deleted.';
    return (
      <Screen centred>
        {error ? <Failure text={text} error={error} onRetry={launch.retry} /> : <Spinner />}
      </Screen>
    );
  }
  return (
    <JournalProvider journal={journal}>
      <ErrorBoundary FallbackComponent={Crash} onError={launch.afterCrash}>
        <Navigator screens={launch.screens} />
      </ErrorBoundary>
    </JournalProvider>
  );
}

/** Called once a process, so that the journal is opened once however often the app is mounted. */
export function createApp(): ComponentType {
  const launch = startLaunch();
  return function App() {
    return (
      <GestureHandlerRootView style={{ flex: 1 }}>
        <SafeAreaProvider>
          <StatusBar style="auto" />
          <TapGuard>
            <Launched launch={launch} />
          </TapGuard>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    );
  };
}
