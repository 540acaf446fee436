// Mock of the ExpoWidgets native module, and of the widget extension that reads what it stores.
import { renderIosLayout } from './iosRuntime';

/** `{ layout, timeline }` by widget name. */
export const appGroup = new Map();

/** The bridge drops undefined object properties. UserDefaults raises an exception for any other invalid value. */
function assertPropertyList(value, keyPath) {
  if (value !== null && typeof value === 'object') {
    for (const [key, child] of Object.entries(value)) {
      if (child !== undefined || Array.isArray(value)) assertPropertyList(child, `${keyPath}.${key}`);
    }
  } else if (typeof value !== 'string' && typeof value !== 'boolean' && !Number.isFinite(value)) {
    throw new Error(`${keyPath} is ${value}, which is not a property list value`);
  }
}

export class Widget {
  constructor(widgetName, layout) {
    this.widgetName = widgetName;
    appGroup.set(widgetName, { timeline: [], ...appGroup.get(widgetName), layout });
  }

  updateTimeline(timeline) {
    assertPropertyList(timeline, this.widgetName);
    appGroup.get(this.widgetName).timeline = timeline;
  }
}

/** Returns the view tree of the last entry that starts at or before `instant`, which is the one WidgetKit shows. */
export function renderStoredWidget(widgetName, instant, environment) {
  const { layout, timeline } = appGroup.get(widgetName);
  const entry = timeline.findLast(({ timestamp }) => timestamp <= instant.getTime());
  return renderIosLayout(layout, entry?.props ?? {}, environment);
}
