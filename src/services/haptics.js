import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

export const haptics = {
  /** Never rejects. */
  playConfirmation: () =>
    impactAsync(ImpactFeedbackStyle.Light).catch((error) => console.warn('impactAsync failed', error)),
};
