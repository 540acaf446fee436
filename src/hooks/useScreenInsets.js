import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../theme/tokens';

/** Returns the safe area insets, with a minimum margin for a phone that has no notch or home indicator. */
export function useScreenInsets() {
  const { top, bottom } = useSafeAreaInsets();
  return { top: Math.max(top, SPACING.gap), bottom: Math.max(bottom, SPACING.gap) };
}
