import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { App } from './App';
import { launch } from './src/stores/launch';
import { store } from './src/stores/store';

void preventAutoHideAsync();
void store.dispatch(launch());
registerRootComponent(App);
