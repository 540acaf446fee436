// Browsers have no system text size. This applies one to the current screen as iOS and Android would.
import { flushSync } from 'react-dom';
import { Dimensions } from 'react-native';

let simulatedFontScale = 1;

// Registered before any component's listener, so useWindowDimensions reports the simulated scale.
Dimensions.addEventListener('change', (dimensions) => {
  dimensions.window.fontScale = simulatedFontScale;
});

/** Returns the props of the Text component that rendered `element`. */
function getTextProps(element) {
  const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber'));
  let fiber = element[fiberKey];
  while (fiber && fiber.type?.displayName !== 'Text') fiber = fiber.return;
  return fiber.memoizedProps;
}

export function simulateFontScale(fontScale) {
  simulatedFontScale = fontScale;
  flushSync(() => window.visualViewport.dispatchEvent(new Event('resize')));

  for (const element of document.querySelectorAll('[dir="auto"]')) {
    const { allowFontScaling = true, maxFontSizeMultiplier = Infinity } = getTextProps(element);
    const scale = allowFontScaling ? Math.min(fontScale, maxFontSizeMultiplier) : 1;
    const { fontSize, lineHeight } = getComputedStyle(element);
    element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
    element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
  }
}
