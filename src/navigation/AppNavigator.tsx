import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, type ComponentType, type ReactNode } from 'react';
import { useAppSelector } from '../hooks/useStore';
import type { Feature } from '../rules/access';
import { HomeScreen } from '../screens/home/HomeScreen';
import { ResultsScreen } from '../screens/results/ResultsScreen';
import { QuizScreen } from '../screens/solo/QuizScreen';
import { report } from '../services/diagnostics';
import { keepForOffline } from '../services/offline';
import { selectIsLocked } from '../stores/unlock';
import * as text from '../text';
import { colors } from '../theme';
import { deferred } from './deferred';
import { linking } from './linking';
import type { Routes, ScreenProps } from './routes';

const extras = deferred(() => import('./extras'));
const games = deferred(() => import('./games'));

/** Long enough for a learner who taps Start at once to have the first question before anything else loads. */
const QUIET_START_MS = 1500;

const UnlockOffer = extras.screen((m) => m.UnlockOffer);

/** Shows Unlock in a screen's place while its feature is locked, however the screen was reached. */
function behindLock<Props extends object>(
  featureOf: (props: Props) => Feature,
  Content: ComponentType<Props>,
): ComponentType<Props> {
  return function Lock(props: Props): ReactNode {
    return useAppSelector((state) => selectIsLocked(state, featureOf(props))) ? (
      <UnlockOffer />
    ) : (
      <Content {...props} />
    );
  };
}

const behindDuelLock = <Props extends object>(Content: ComponentType<Props>): ComponentType<Props> =>
  behindLock(() => 'duel', Content);

const SCREENS: { [Name in keyof Routes]?: ComponentType<ScreenProps<Name>> } = {
  Home: HomeScreen,
  Quiz: behindLock<ScreenProps<'Quiz'>>(({ route }) => route.params.code, QuizScreen),
  Results: ResultsScreen,
  States: extras.screen((m) => m.StatesScreen),
  History: extras.screen((m) => m.HistoryScreen),
  Settings: extras.screen((m) => m.SettingsScreen),
  About: extras.screen((m) => m.AboutScreen),
  Unlock: extras.screen((m) => m.UnlockScreen),
  Study: extras.screen((m) => m.StudyScreen),
  Topics: extras.screen((m) => m.TopicsScreen),
  Signs: extras.screen((m) => m.SignsScreen),
  Saved: extras.screen((m) => m.SavedScreen),
  Search: extras.screen((m) => m.SearchScreen),
  Readiness: extras.screen((m) => m.ReadinessScreen),
  DuelSetup: behindDuelLock(games.screen((m) => m.DuelSetupScreen)),
  DuelPlay: behindDuelLock(games.screen((m) => m.DuelPlayScreen)),
  DuelResults: behindDuelLock(games.screen((m) => m.DuelResultsScreen)),
  Host: behindLock(
    () => 'host',
    games.screen((m) => m.HostScreen),
  ),
  Join: games.screen((m) => m.JoinScreen),
  Room: games.screen((m) => m.RoomScreen),
};

const Stack = createNativeStackNavigator();
const theme = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.page, primary: colors.primary } };
const documentTitle = { formatter: (): string => text.common.appName };
// From iOS 26 a drag anywhere is Back by default, which a palm in the duel or a swipe in History would set off.
const screenOptions = { headerShown: false, fullScreenGestureEnabled: false };
const AT_HOME = { routes: [{ name: 'Home' }] };

export function AppNavigator({ fromHome }: { fromHome: boolean }): ReactNode {
  useEffect(() => {
    const fetchTheRest = () =>
      Promise.all([extras.preload(), keepForOffline()]).catch((error: unknown) => report('preload', error));
    const timer = setTimeout(fetchTheRest, QUIET_START_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <NavigationContainer
      linking={linking}
      initialState={fromHome ? AT_HOME : undefined}
      theme={theme}
      documentTitle={documentTitle}
    >
      <Stack.Navigator screenOptions={screenOptions}>
        {Object.entries(SCREENS).map(([name, component]) => (
          <Stack.Screen key={name} name={name} component={component as ComponentType} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
