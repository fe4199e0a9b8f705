import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';

import { defineBackgroundSyncTask } from '@/platform/native/backgroundSyncTask';
import { createNativePlatform } from '@/platform/native/createNativePlatform';
import { defineLocationTasks } from '@/platform/native/recording/locationTasks';
import { NativeRoot } from '@/platform/native/NativeRoot';
import { createServices } from '@/services/createServices';

import { App } from './App';

// For a background task, the OS evaluates this module and `NativeRoot` renders nothing.
const services = createServices(createNativePlatform(), {
  apiUrl: Constants.expoConfig?.extra?.apiUrl,
});
defineLocationTasks();
defineBackgroundSyncTask(() => services.account.runPeriodicWork());

void preventAutoHideAsync();
registerRootComponent(() =>
  createElement(NativeRoot, {
    renderApp: (props) => createElement(App, { ...props, services }),
  }),
);
