import { CommonActions, StackActions, type NavigationAction } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { Place } from '../stores/sessions';

export type Routes = {
  Home: undefined;
  Quiz: Place;
  Results: { session: string };
  States: undefined;
  History: undefined;
  Settings: undefined;
  About: undefined;
  Unlock: undefined;
  Study: undefined;
  Topics: undefined;
  Signs: undefined;
  Saved: undefined;
  Search: undefined;
  Readiness: undefined;
  DuelSetup: undefined;
  DuelPlay: undefined;
  DuelResults: undefined;
  Host: undefined;
  Join: { code?: string } | undefined;
  Room: undefined;
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends Routes {}
  }
}

interface Navigator {
  dispatch(action: NavigationAction): void;
  canGoBack(): boolean;
  getState(): { routes: readonly { name: string }[] } | undefined;
}

export const goHome = (navigation: Navigator): void => navigation.dispatch(StackActions.popTo('Home'));

export const goBack = (navigation: Navigator): void =>
  navigation.canGoBack() ? navigation.dispatch(CommonActions.goBack()) : goHome(navigation);

/** A quiz takes the place of the results that led to it, so that Back never walks through old sessions. */
export function showQuiz(navigation: Navigator, place: Place): void {
  const fromResults = navigation.getState()?.routes.at(-1)?.name.endsWith('Results');
  navigation.dispatch(fromResults ? StackActions.replace('Quiz', place) : CommonActions.navigate('Quiz', place));
}
