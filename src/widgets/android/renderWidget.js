import { createTranslator } from '../../i18n/createTranslator';
import { createWidgetContext } from '../viewModels/context';
import { buildCountdownViewModel } from '../viewModels/countdown';
import { buildMessageViewModel } from '../viewModels/message';
import { buildTodayViewModel } from '../viewModels/today';
import { buildWeekViewModel } from '../viewModels/week';
import { CountdownWidget } from './CountdownWidget';
import { getListHeight, TodayWidget } from './TodayWidget';
import { WeekWidget } from './WeekWidget';

const COMPONENTS = { CountdownWidget, TodayWidget, WeekWidget };

// Android redraws at midnight and every 30 minutes, which is too coarse to mark the running session.
const VIEW_MODEL_BUILDERS = {
  CountdownWidget: buildCountdownViewModel,
  TodayWidget: (context, now, size) =>
    buildTodayViewModel(context, now, { listHeight: getListHeight(size), marksRunning: false }),
  WeekWidget: (context, now) => buildWeekViewModel(context, now, { isRedrawnDaily: true }),
};

function renderSchemes(widgetName, size, viewModel) {
  const Widget = COMPONENTS[widgetName];
  return {
    light: <Widget viewModel={viewModel} size={size} scheme="light" />,
    dark: <Widget viewModel={viewModel} size={size} scheme="dark" />,
  };
}

/** Returns the `light` and `dark` elements of a widget that shows a message. */
export function renderMessage(widgetName, size, language, messageName) {
  return renderSchemes(widgetName, size, buildMessageViewModel(createTranslator(language), messageName));
}

/** Returns the `light` and `dark` elements of a widget at `now`. Without a timetable, only `language` is read. */
export function renderWidget(widgetName, size, widgetData, now) {
  if (!widgetData.timetable) return renderMessage(widgetName, size, widgetData.language, 'noTimetable');
  return renderSchemes(widgetName, size, VIEW_MODEL_BUILDERS[widgetName](createWidgetContext(widgetData), now, size));
}
