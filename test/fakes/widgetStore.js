import { buildWidgetSnapshot } from '../../src/widgets/snapshot';

/** In-memory WidgetStore. Both getters return null before the first `publish` and after `clear`. */
export function createFakeWidgetStore() {
  let publishedData = null;
  let snapshot = null;

  return {
    async publish(widgetData, now) {
      snapshot = buildWidgetSnapshot(widgetData.timetable, now);
      publishedData = widgetData;
    },
    async clear() {
      snapshot = null;
      publishedData = null;
    },
    getWidgetData: () => publishedData,
    getSnapshot: () => snapshot,
  };
}
