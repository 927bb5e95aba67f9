import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { App } from './App';
import { startApp } from './src/start';

void preventAutoHideAsync();
startApp();
registerRootComponent(App);
