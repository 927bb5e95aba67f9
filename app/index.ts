import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { App } from './App';
import { loadMemberScreens } from '@/navigation/useMemberScreens';
import { startApp } from '@/start';

void preventAutoHideAsync();
startApp();
registerRootComponent(App);
// The navigator tries again, and shows a failure.
loadMemberScreens().catch(() => undefined);
