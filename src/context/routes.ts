import { type NavigatorScreenParams, useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';
import type { TakeKind } from '@/constants/vocabulary';

export type TabRoutes = { Home: undefined; Archive: undefined; WarmUps: undefined; Settings: undefined };

export type Routes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Recorder:
    | {
        first?: boolean;
        songId?: string;
        kind?: TakeKind;
        exerciseId?: string;
      }
    | undefined;
  Take: { takeId: string };
  Analysis: { takeId: string };
  /** The Archive's search and star filter follow into the song. */
  Song: { songId: string; query?: string; only?: 'starred' };
  Compare: { a: string; b: string };
  WarmUp: { exerciseId: string };
  Milestones: undefined;
  /** `takeId` is the take that the singer asked to analyze. */
  Paywall: { takeId?: string } | undefined;
  Feedback: undefined;
};

/** Stands for a song's id in the route that lists the takes without one. */
export const UNLABELED_ID = 'unlabeled';

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

export const useStack = (): NativeStackNavigationProp<Routes> =>
  useNavigation<NativeStackNavigationProp<Routes>>();
