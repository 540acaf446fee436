import { Dimensions } from 'react-native';

let simulatedFontScale = 1;

// Registered before any component's listener, so useWindowDimensions reports the simulated scale.
Dimensions.addEventListener('change', (dimensions) => {
  dimensions.window.fontScale = simulatedFontScale;
});

/** Stands in for the system text size, which browsers do not have. */
export function simulateFontScale(fontScale) {
  simulatedFontScale = fontScale;
  window.visualViewport.dispatchEvent(new Event('resize'));
}
