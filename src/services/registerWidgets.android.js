import { registerWidgetTaskHandler } from 'react-native-android-widget';
import { renderMessage, renderWidget } from '../widgets/android/renderWidget';
import { resolveWidgetSize } from '../widgets/android/sizes';
import { locale } from './locale';
import { readWidgetData } from './widgetStore.android';

const DRAW_ACTIONS = ['WIDGET_ADDED', 'WIDGET_UPDATE', 'WIDGET_RESIZED'];

async function handleWidgetTask({ widgetAction, widgetInfo, renderWidget: drawWidget }) {
  if (!DRAW_ACTIONS.includes(widgetAction)) return;
  const { widgetName } = widgetInfo;
  const size = resolveWidgetSize(widgetInfo);
  try {
    const widgetData = (await readWidgetData()) ?? { timetable: null, language: locale.getLanguage() };
    drawWidget(renderWidget(widgetName, size, widgetData, new Date()));
  } catch (error) {
    // Without a new image, the launcher would keep showing an earlier day.
    console.error(`Failed to draw widgetName ${widgetName}`, error);
    drawWidget(renderMessage(widgetName, size, locale.getLanguage(), 'outdated'));
  }
}

/** Registers the headless task that draws the widgets while the app is closed. */
export function registerWidgets() {
  registerWidgetTaskHandler(handleWidgetTask);
}
