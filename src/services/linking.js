import { addEventListener, getInitialURL, openSettings } from 'expo-linking';

export const linking = {
  getInitialUrl: () => getInitialURL(),

  addUrlListener(listener) {
    const subscription = addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
  },

  openSettings: () => openSettings(),
};
