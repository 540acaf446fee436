import { MIN_SIZES } from '../../src/widgets/android/sizes';
import { LAYOUTS } from '../../src/widgets/ios/layouts';
import { buildEmptyTimelines, buildTimelines } from '../../src/widgets/ios/timelines';
import { renderIosLayout } from '../../test/widgets/iosRuntime';
import { createSampleWidgetData } from '../../test/widgets/sampleTerm';
import { WIDGET_STATES } from '../../test/widgets/states';
import { buildAndroidTree } from './buildAndroidTree';

function createSizes(smallWidth, smallHeight, width, largeHeight) {
  return {
    CountdownWidget: { width: smallWidth, height: smallHeight },
    TodayWidget: { width, height: smallHeight },
    WeekWidget: { width, height: largeHeight },
  };
}

/** The iOS sizes are those of screens 320, 390 and 430 pt wide. */
const SIZES = {
  ios: {
    smallest: createSizes(141, 141, 292, 311),
    typical: createSizes(158, 158, 338, 354),
    largest: createSizes(170, 170, 364, 382),
  },
  android: { smallest: MIN_SIZES, typical: createSizes(160, 170, 340, 380), largest: createSizes(190, 250, 400, 540) },
};

const FIGURES_PER_ROW = { CountdownWidget: 9, TodayWidget: 5, WeekWidget: 5 };
const OUTDATED_STATE = { stateName: 'timeline ended', localTime: '2025-01-27T08:00', entryIndex: -1 };

function buildIosTree({ widgetName, widgetData, now, scheme, entryIndex = 0 }) {
  const timelines = widgetData.timetable
    ? buildTimelines(widgetData, now)
    : buildEmptyTimelines(widgetData.language, now);
  const environment =
    scheme === 'tinted' ? { colorScheme: 'dark', widgetRenderingMode: 'accented' } : { colorScheme: scheme };
  return renderIosLayout(LAYOUTS[widgetName], timelines[widgetName].at(entryIndex).props, environment);
}

/**
 * Returns a leaf of a sheet: one widget of the sample term at `localTime`, or with no timetable when that is null.
 * `variant` is `{ platform, language, scheme, sizeName, textSize }`.
 */
export function buildFigure(variant, { widgetName, localTime, stateName, entryIndex }) {
  const { platform, language, scheme, sizeName } = variant;
  const size = SIZES[platform][sizeName][widgetName];
  const widgetData = localTime ? createSampleWidgetData(variant) : { timetable: null, language };
  const now = localTime ? new Date(localTime) : new Date();
  const buildTree = platform === 'ios' ? buildIosTree : buildAndroidTree;
  return {
    platform,
    scheme,
    size,
    caption: stateName,
    tree: buildTree({ widgetName, size, widgetData, now, scheme, entryIndex }),
  };
}

/** Returns the parameter of `showSheet` as JSON, in which Number.MAX_VALUE replaces Infinity. */
export function serializeSheet(content, language, style) {
  const { sessions } = createSampleWidgetData({ language }).timetable;
  const userTexts = sessions.flatMap((session) => [session.title, session.professor ?? '']);
  return JSON.stringify({ content, style, userTexts }, (_key, value) =>
    value === Infinity ? Number.MAX_VALUE : value,
  );
}

/** Returns rows of figures with every state of every widget. */
export function buildStateRows(variant) {
  return Object.entries(FIGURES_PER_ROW).flatMap(([widgetName, rowLength]) => {
    const states = WIDGET_STATES.filter((state) => state.widgetName === widgetName);
    if (variant.platform === 'ios') states.push({ ...OUTDATED_STATE, widgetName });
    const figures = states.map((state) => buildFigure(variant, state));
    const rowCount = Math.ceil(figures.length / rowLength);
    return Array.from({ length: rowCount }, (_, index) => figures.slice(index * rowLength, (index + 1) * rowLength));
  });
}
