import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { App } from './App';
import { startApp } from '@/start';

void preventAutoHideAsync();
startApp();
registerRootComponent(App);
