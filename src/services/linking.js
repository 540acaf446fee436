import { addEventListener, clearInitialURL, getLinkingURL, openSettings } from 'expo-linking';

// expo-linking retains the latest URL for the life of the process. Clearing it reports each URL only once.
export const linking = {
  /** React Native's getInitialURL would miss a URL that Android delivers to a restored activity. */
  async getInitialUrl() {
    const url = getLinkingURL();
    clearInitialURL();
    return url;
  },

  addUrlListener(listener) {
    const subscription = addEventListener('url', ({ url }) => {
      clearInitialURL();
      listener(url);
    });
    return () => subscription.remove();
  },

  openSettings: () => openSettings(),
};
