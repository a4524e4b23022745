import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import {
  DefaultTheme,
  type LinkingOptions,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ReactNode, useCallback, useState } from 'react';
import { Platform } from 'react-native';
import { TabBar } from '@/components/TabBar';
import { ToastProvider } from '@/components/ui/toasts';
import type { Launch } from '@/context/launch';
import { useReminderTap } from '@/context/reminders';
import type { Routes, TabRoutes } from '@/context/routes';
import { usePalette } from '@/lib/theme';
import { ArchiveScreen } from './(tabs)/archive';
import { HomeScreen } from './(tabs)/home';
import { SettingsScreen } from './(tabs)/settings';
import { WarmUpsScreen } from './(tabs)/warm-ups';
import { AnalysisScreen } from './analysis';
import { CompareScreen } from './compare';
import { FeedbackScreen } from './feedback';
import { MilestonesScreen } from './milestones';
import { PaywallScreen } from './paywall';
import { RecorderScreen } from './recorder';
import { SongScreen } from './song';
import { TakeScreen } from './take';
import { WarmUpScreen } from './warm-up';

const Stack = createNativeStackNavigator<Routes>();
const Tab = createBottomTabNavigator<TabRoutes>();

const LINKING: LinkingOptions<Routes> = {
  enabled: Platform.OS === 'web',
  prefixes: [],
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: { screens: { Home: '', Archive: 'archive', WarmUps: 'warm-ups', Settings: 'settings' } },
      Recorder: 'record',
      Take: 'take/:takeId',
      Analysis: 'take/:takeId/analysis',
      Song: 'song/:songId',
      Compare: 'compare/:a/:b',
      WarmUp: 'warm-ups/:exerciseId',
      Milestones: 'milestones',
      Paywall: 'plans',
      Feedback: 'feedback',
    },
  },
};

function Tabs(): ReactNode {
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Archive" component={ArchiveScreen} />
      <Tab.Screen name="WarmUps" component={WarmUpsScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}

export function Navigator({ screens }: Pick<Launch, 'screens'>): ReactNode {
  const navigation = useNavigationContainerRef<Routes>();
  const [ready, setReady] = useState(false);
  const { background } = usePalette();

  const openRecorder = useCallback(() => {
    if (navigation.getCurrentRoute()?.name !== 'Recorder') navigation.navigate('Recorder');
  }, [navigation]);
  useReminderTap(ready ? openRecorder : null);

  return (
    <NavigationContainer
      ref={navigation}
      linking={LINKING}
      direction="ltr"
      initialState={screens.getState()}
      onStateChange={(state) => screens.setState(state, true)}
      theme={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }}
      documentTitle={{ formatter: () => 'Singing Practice Journal' }}
      onReady={() => setReady(true)}
    >
      {/* A swipe back starts at the edge only, so that it doesn't take drags from the waveform and charts. */}
      <Stack.Navigator
        layout={({ children }) => <ToastProvider>{children}</ToastProvider>}
        screenOptions={{ headerShown: false, fullScreenGestureEnabled: false }}
      >
        <Stack.Screen name="Tabs" component={Tabs} />
        <Stack.Screen name="Recorder" component={RecorderScreen} />
        <Stack.Screen name="Take" component={TakeScreen} />
        <Stack.Screen name="Analysis" component={AnalysisScreen} />
        <Stack.Screen name="Song" component={SongScreen} />
        <Stack.Screen name="Compare" component={CompareScreen} />
        <Stack.Screen name="WarmUp" component={WarmUpScreen} />
        <Stack.Screen name="Milestones" component={MilestonesScreen} />
        <Stack.Screen name="Paywall" component={PaywallScreen} />
        <Stack.Screen name="Feedback" component={FeedbackScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
