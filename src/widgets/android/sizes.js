/** The minimum size of each widget in the app config, in dp. */
export const MIN_SIZES = {
  CountdownWidget: { width: 110, height: 110 },
  TodayWidget: { width: 250, height: 110 },
  WeekWidget: { width: 250, height: 250 },
};

export const WIDGET_NAMES = Object.keys(MIN_SIZES);

const MIN_SCALE = 0.86;
const MAX_SCALE = 1.15;

/** Returns the reported size, or the minimum size when a launcher reports 0 or more than the screen. */
export function resolveWidgetSize({ widgetName, width, height, screenInfo }) {
  // The launcher's orientation can differ from that of the app in the foreground.
  const maxLength = Math.max(screenInfo.screenWidthDp, screenInfo.screenHeightDp);
  const isValidLength = (length) => length > 0 && length <= maxLength;
  return isValidLength(width) && isValidLength(height) ? { width, height } : MIN_SIZES[widgetName];
}

/** Returns the factor for the fonts and insets of a widget of `size` that was designed at `designSize`. */
export function getScale(size, designSize) {
  const ratio = Math.min(size.width / designSize.width, size.height / designSize.height);
  return Math.min(MAX_SCALE, Math.max(MIN_SCALE, ratio));
}
