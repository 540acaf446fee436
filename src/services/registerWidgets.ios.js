import { createWidget } from 'expo-widgets';
import { LAYOUTS } from '../widgets/ios/layouts';

const widgetsByName = new Map();

/** Writes each layout to the app group, from which the widget extension reads it. */
export function registerWidgets() {
  for (const [widgetName, layout] of Object.entries(LAYOUTS)) {
    widgetsByName.set(widgetName, createWidget(widgetName, layout));
  }
}

export function getRegisteredWidget(widgetName) {
  const widget = widgetsByName.get(widgetName);
  if (!widget) throw new Error(`widgetName ${widgetName} is not registered; call registerWidgets first`);
  return widget;
}
