import { buildEmptyTimelines, buildTimelines } from '../widgets/ios/timelines';
import { getRegisteredWidget } from './registerWidgets.ios';

/** Each call replaces the widget's whole timeline in the app group and reloads the widget. */
function writeTimelines(timelines) {
  for (const [widgetName, entries] of Object.entries(timelines)) {
    getRegisteredWidget(widgetName).updateTimeline(entries);
  }
}

export const widgetStore = {
  async publish(widgetData, now) {
    writeTimelines(buildTimelines(widgetData, now));
  },

  async clear(language) {
    writeTimelines(buildEmptyTimelines(language, new Date()));
  },
};
