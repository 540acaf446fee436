import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 350;

/** Is true on a narrow phone or with large system text, where side-by-side text has to be stacked. */
export function useIsCompactLayout() {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}
