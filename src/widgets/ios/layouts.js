// Babel replaces each function that has the 'widget' directive with its source text, which the widget extension
// evaluates in a JavaScript context of its own. Such a function can use its parameters and unaliased @expo/ui names,
// and nothing else from its module. It cannot contain a backslash, or syntax that Babel compiles to a helper call
// (array destructuring, spread, rest).
import { LOGO_COLORS } from '../../theme/logo';
import { DECORATION_ALPHAS, FONT_SIZES, GRID_UNITS, PALETTES, TODAY_LIST, WEEK_CELL } from '../theme';
import { CountdownWidget } from './CountdownWidget';
import { createBaseParts } from './createBaseParts';
import { createMessageParts } from './createMessageParts';
import { createSessionParts } from './createSessionParts';
import { TodayWidget } from './TodayWidget';
import { WeekWidget } from './WeekWidget';

/** In tinted mode iOS keeps only the alpha channel, so an opaque fill would hide the text on it. */
const TINTED_TONE = { background: '#FFFFFF29', text: '#FFFFFF', textSecondary: '#FFFFFFBF', accent: '#FFFFFF' };
const TINTED_EMPHASIS_TONE = { ...TINTED_TONE, background: '#FFFFFF47' };
const TINTED_PALETTE = {
  surface: TINTED_TONE,
  inverse: TINTED_TONE,
  examDay: TINTED_EMPHASIS_TONE,
  todayMark: TINTED_EMPHASIS_TONE,
  gridLine: '#FFFFFF14',
};

const THEME = {
  palettes: { ...PALETTES, tinted: TINTED_PALETTE },
  fontSizes: FONT_SIZES,
  logoColors: LOGO_COLORS,
  decorationAlphas: DECORATION_ALPHAS,
  todayList: TODAY_LIST,
  weekCell: WEEK_CELL,
  gridUnits: GRID_UNITS,
  characters: { bullet: '•', newline: '\n' },
};

/** Returns the source text of a layout that calls `widgetSource` with the view model and the shared parts. */
function linkLayout(widgetSource) {
  return `function (viewModel, environment) {
    const parts = (${createBaseParts})(viewModel, environment, ${JSON.stringify(THEME)});
    Object.assign(parts, (${createMessageParts})(viewModel, parts), (${createSessionParts})(parts));
    return (${widgetSource})(viewModel, parts);
  }`;
}

/** The keys are the widget names in the app config. */
export const LAYOUTS = {
  CountdownWidget: linkLayout(CountdownWidget),
  TodayWidget: linkLayout(TodayWidget),
  WeekWidget: linkLayout(WeekWidget),
};
