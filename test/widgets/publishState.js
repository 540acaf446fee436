import { createSampleWidgetData } from './sampleTerm';
import { WIDGET_STATES } from './states';

/** Every widget state in both languages, as rows for `test.each`. */
export const STATE_CASES = ['en', 'ko'].flatMap((language) =>
  WIDGET_STATES.map((state) => ({ ...state, language, expectedText: state.expectedText[language] })),
);

/** Sets Jest's fake clock and the contents of `widgetStore` for an element of STATE_CASES. */
export function publishState(widgetStore, { localTime, language }) {
  if (!localTime) return widgetStore.clear(language);
  jest.setSystemTime(new Date(localTime));
  return widgetStore.publish(createSampleWidgetData({ language, textSize: 'm' }), new Date());
}
