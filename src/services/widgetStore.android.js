import AsyncStorage from '@react-native-async-storage/async-storage';
import { getWidgetInfo, requestWidgetUpdateById } from 'react-native-android-widget';
import { renderWidget } from '../widgets/android/renderWidget';
import { resolveWidgetSize, WIDGET_NAMES } from '../widgets/android/sizes';

const WIDGET_DATA_KEY = 'blockbell:v1:widgetData';

/** Omits the session fields that no widget reads, because the headless task parses the whole value at each draw. */
function serializeWidgetData(widgetData) {
  const sessions = widgetData.timetable.sessions.map(({ id, importId, rawText, ...session }) => session);
  return JSON.stringify({ ...widgetData, timetable: { ...widgetData.timetable, sessions } });
}

/** Returns the last published widget data, or null. */
export async function readWidgetData() {
  const json = await AsyncStorage.getItem(WIDGET_DATA_KEY);
  return json === null ? null : JSON.parse(json);
}

/** Updates by id because `requestWidgetUpdate` resolves before it draws and leaves its errors unhandled. */
async function redrawWidgets(widgetData, now) {
  for (const widgetName of WIDGET_NAMES) {
    for (const { widgetId } of await getWidgetInfo(widgetName)) {
      await requestWidgetUpdateById({
        widgetName,
        widgetId,
        renderWidget: (widgetInfo) => renderWidget(widgetName, resolveWidgetSize(widgetInfo), widgetData, now),
      });
    }
  }
}

export const widgetStore = {
  async publish(widgetData, now) {
    await AsyncStorage.setItem(WIDGET_DATA_KEY, serializeWidgetData(widgetData));
    await redrawWidgets(widgetData, now);
  },

  async clear(language) {
    await AsyncStorage.removeItem(WIDGET_DATA_KEY);
    await redrawWidgets({ timetable: null, language }, new Date());
  },
};
