// Follows SwiftUI's layout protocol. A `view` is `{ priority, layout }`, where `layout(proposal)` returns a `result`
// as `{ width, height, paintView }`. A proposed length of null asks for the ideal length.
import { FONTS } from '../../../src/theme/tokens';
import { createBox, moveBox } from './elements';
import { layoutText, paintText } from './text';

const IDEAL_SHAPE_LENGTH = 10;
const SCALE_STEP = 0.02;
const BREAK_PATTERN = /(?<=[ \n\u00AD-])/;

/** Returns 0 for start, 0.5 for center and 1 for end, by axis, for an alignment such as 'topLeading'. */
function getAlignmentRatios(alignment = 'center') {
  const getRatio = (startPattern, endPattern) => {
    if (startPattern.test(alignment)) return 0;
    return endPattern.test(alignment) ? 1 : 0.5;
  };
  return { width: getRatio(/leading/i, /trailing/i), height: getRatio(/top/, /bottom/) };
}

/** Returns a result of `size` in which each of `results` is placed by `alignment`. */
export function alignResults(results, size, alignment) {
  const ratios = getAlignmentRatios(alignment);
  const paintChild = (result) =>
    moveBox(
      result.paintView(),
      (size.width - result.width) * ratios.width,
      (size.height - result.height) * ratios.height,
    );
  return { ...size, paintView: () => createBox(size, {}, results.map(paintChild)) };
}

/**
 * Apple's fonts are not available, so the app's fonts substitute for them, with the line height of the system fonts.
 * San Francisco at text sizes and New York are wider than their substitutes, hence the spacing and the enlargement.
 */
function createFont({ size, weight = 'regular', design }, kerning) {
  const verticalMetrics = { ascent: size * 0.952, descent: size * 0.241 };
  if (design === 'serif') return { family: FONTS.serif, size: size * 1.05, letterSpacing: 0, ...verticalMetrics };
  return { family: FONTS[weight], size, letterSpacing: kerning + size * 0.025, ...verticalMetrics };
}

/** Text takes the lines that fit the proposed height, and shrinks down to `minScale` before it truncates. */
export function layoutTextView(text, environment, proposal) {
  const { font, kerning = 0, lineLimit = Infinity, minScale = 1, foreground, textAlignment } = environment;
  const maxHeight = proposal.height ?? Infinity;
  const layoutAtScale = (scale) => {
    const scaledFont = createFont({ ...font, size: font.size * scale }, kerning);
    const fittingLineCount = Math.floor((maxHeight + 0.01) / (scaledFont.ascent + scaledFont.descent));
    const maxLines = Math.max(1, Math.min(lineLimit, fittingLineCount));
    return layoutText(text, {
      font: scaledFont,
      maxWidth: proposal.width ?? Infinity,
      maxLines,
      breakPattern: BREAK_PATTERN,
    });
  };

  let scale = 1;
  let textLayout = layoutAtScale(scale);
  while (scale > minScale && (textLayout.isTruncated || textLayout.height > maxHeight + 0.01)) {
    scale = Math.max(minScale, scale - SCALE_STEP);
    textLayout = layoutAtScale(scale);
  }
  const paintView = () =>
    paintText(textLayout, { color: foreground.color, alignment: textAlignment === 'center' ? 0.5 : 0 });
  return { width: textLayout.width, height: textLayout.height, paintView };
}

function convertShapeStyle({ type, color, colors, startPoint, endPoint }, size) {
  if (type === 'color') return color;
  const angle = Math.atan2((endPoint.x - startPoint.x) * size.width, (startPoint.y - endPoint.y) * size.height);
  return `linear-gradient(${angle}rad, ${colors.join(', ')})`;
}

export function layoutShape(radii, environment, proposal) {
  const size = { width: proposal.width ?? IDEAL_SHAPE_LENGTH, height: proposal.height ?? IDEAL_SHAPE_LENGTH };
  const borderRadius = radii.map((radius = 0) => `${radius}px`).join(' ');
  return {
    ...size,
    paintView: () => createBox(size, { borderRadius, background: convertShapeStyle(environment.foreground, size) }),
  };
}

const getMaxLength = (results, axis) => Math.max(0, ...results.map((result) => result[axis]));

export function layoutZStack(views, { alignment }, proposal) {
  const results = views.map((view) => view.layout(proposal));
  return alignResults(
    results,
    { width: getMaxLength(results, 'width'), height: getMaxLength(results, 'height') },
    alignment,
  );
}

/**
 * Visits `views` by descending priority and then ascending flexibility. Each is proposed an equal share, among its
 * priority, of the length that remains after the minimum lengths of the lower priorities.
 */
function distributeLength(views, length, axis, proposal) {
  const layoutView = (view, proposedLength) => view.layout({ ...proposal, [axis]: proposedLength });
  const queue = views
    .map((view, index) => {
      const minLength = layoutView(view, 0)[axis];
      const flexibility = Math.min(layoutView(view, Infinity)[axis] - minLength, Number.MAX_SAFE_INTEGER);
      return { view, index, minLength, flexibility };
    })
    .sort((left, right) => right.view.priority - left.view.priority || left.flexibility - right.flexibility);

  const results = [];
  let remainingLength = length;
  while (queue.length > 0) {
    const { view, index } = queue[0];
    const lowerEntries = queue.filter((entry) => entry.view.priority < view.priority);
    const reservedLength = lowerEntries.reduce((sum, entry) => sum + entry.minLength, 0);
    results[index] = layoutView(
      view,
      Math.max(0, remainingLength - reservedLength) / (queue.length - lowerEntries.length),
    );
    remainingLength -= results[index][axis];
    queue.shift();
  }
  return results;
}

/** `axis` is 'width' for an HStack and 'height' for a VStack. */
export function layoutStack(views, { spacing, alignment }, axis, proposal) {
  const crossAxis = axis === 'width' ? 'height' : 'width';
  const totalSpacing = spacing * Math.max(0, views.length - 1);
  const results = Number.isFinite(proposal[axis])
    ? distributeLength(views, proposal[axis] - totalSpacing, axis, proposal)
    : views.map((view) => view.layout(proposal));
  const size = {
    [axis]: results.reduce((sum, result) => sum + result[axis], totalSpacing),
    [crossAxis]: getMaxLength(results, crossAxis),
  };

  function paintView() {
    let offset = 0;
    const elements = results.map((result) => {
      const crossOffset = (size[crossAxis] - result[crossAxis]) * getAlignmentRatios(alignment)[crossAxis];
      const position = { [axis]: offset, [crossAxis]: crossOffset };
      offset += result[axis] + spacing;
      return moveBox(result.paintView(), position.width, position.height);
    });
    return createBox(size, {}, elements);
  }
  return { ...size, paintView };
}

export function layoutSpacer({ minLength }, axis, proposal) {
  const size = { width: 0, height: 0, [axis]: Math.max(minLength, proposal[axis] ?? 0) };
  return { ...size, paintView: () => createBox(size) };
}
