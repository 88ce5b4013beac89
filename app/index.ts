import '@/config/polyfills';

import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { registerOfflineShell } from '@/services/offlineShell';

import { App } from './App';

void preventAutoHideAsync();
registerOfflineShell();
registerRootComponent(App);
