import { hide as hideSplash } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { ErrorBoundary } from './src/components/ErrorBoundary';
import { Toasts } from './src/components/Toasts';
import { useAppSelector } from './src/hooks/useStore';
import { AppNavigator } from './src/navigation/AppNavigator';
import { useFontsReady } from './src/services/media';
import { store } from './src/stores/store';

function Launched({ fromHome }: { fromHome: boolean }): ReactNode {
  const launched = useAppSelector(({ device }) => device.launched);
  const ready = useFontsReady() && launched;
  useEffect(() => {
    if (ready) hideSplash();
  }, [ready]);
  return ready && <AppNavigator fromHome={fromHome} />;
}

export const App = (): ReactNode => (
  <Provider store={store}>
    <SafeAreaProvider>
      <StatusBar style="dark" />
      <ErrorBoundary>{(recovered) => <Launched fromHome={recovered} />}</ErrorBoundary>
      <Toasts />
    </SafeAreaProvider>
  </Provider>
);
