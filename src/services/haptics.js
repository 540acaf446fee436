import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { logError } from '../context/logError';

export const haptics = {
  /** Never rejects. */
  playConfirmation: () => impactAsync(ImpactFeedbackStyle.Light).catch((error) => logError('impactAsync', error)),
};
