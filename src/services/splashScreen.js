import { hide, preventAutoHideAsync } from 'expo-splash-screen';

// At module scope, because the splash screen otherwise hides as soon as the first view is mounted.
preventAutoHideAsync();

export const splashScreen = {
  hide: () => hide(),
};
