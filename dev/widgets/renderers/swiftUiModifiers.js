import { createBox, moveBox } from './elements';
import { alignResults } from './swiftUiViews';

/** Each function returns the values that a modifier passes down to the modified view's descendants. */
export const ENVIRONMENT_MODIFIERS = {
  font: (font) => ({ font }),
  foregroundStyle: ({ style }) => ({ foreground: style }),
  kerning: ({ value }) => ({ kerning: value }),
  lineLimit: ({ limit }) => ({ lineLimit: limit }),
  minimumScaleFactor: ({ factor }) => ({ minScale: factor }),
  multilineTextAlignment: ({ alignment }) => ({ textAlignment: alignment }),
};

/** Modifiers that change no pixel. */
export const INVISIBLE_MODIFIERS = ['accessibilityElement', 'accessibilityLabel', 'widgetURL'];

function clampLength(length, min = 0, max = Infinity) {
  return length === null ? null : Math.min(Math.max(length, min), max);
}

/** A flexible frame follows the proposal in each direction in which it has a bound, and its content otherwise. */
function resolveFrameLength(contentLength, proposedLength, min, max) {
  const clampedContentLength = clampLength(contentLength, min, max);
  return clampLength(proposedLength ?? contentLength, min ?? clampedContentLength, max ?? clampedContentLength);
}

function layoutFrame(layout, modifier, proposal) {
  const { width, height } = modifier;
  // FrameModifier in @expo/ui ignores the bounds when it has a width or a height.
  const isFixed = width !== undefined || height !== undefined;
  const { minWidth, maxWidth, minHeight, maxHeight } = isFixed
    ? { minWidth: width, maxWidth: width, minHeight: height, maxHeight: height }
    : modifier;
  const content = layout({
    width: width ?? clampLength(proposal.width, minWidth, maxWidth),
    height: height ?? clampLength(proposal.height, minHeight, maxHeight),
  });
  const size = {
    width: resolveFrameLength(content.width, proposal.width, minWidth, maxWidth),
    height: resolveFrameLength(content.height, proposal.height, minHeight, maxHeight),
  };
  return alignResults([content], size, modifier.alignment);
}

function layoutContainerRelativeFrame(layout, { axes, count, span, alignment }, proposal, { containerSize }) {
  const axis = axes === 'horizontal' ? 'width' : 'height';
  return layoutFrame(layout, { [axis]: (containerSize[axis] * span) / count, alignment }, proposal);
}

function layoutPadding(layout, modifier, proposal) {
  const { all = 0, horizontal = all, vertical = all } = modifier;
  const { leading = horizontal, trailing = horizontal, top = vertical, bottom = vertical } = modifier;
  const subtractInset = (length, inset) => (length === null ? null : Math.max(0, length - inset));
  const content = layout({
    width: subtractInset(proposal.width, leading + trailing),
    height: subtractInset(proposal.height, top + bottom),
  });
  const size = { width: content.width + leading + trailing, height: content.height + top + bottom };
  return { ...size, paintView: () => createBox(size, {}, [moveBox(content.paintView(), leading, top)]) };
}

function layoutFixedSize(layout, { horizontal, vertical }, proposal) {
  const fixesBothAxes = horizontal === undefined && vertical === undefined;
  return layout({
    width: fixesBothAxes || horizontal ? null : proposal.width,
    height: fixesBothAxes || vertical ? null : proposal.height,
  });
}

function wrapResult(result, style) {
  return { ...result, paintView: () => createBox(result, style, [result.paintView()]) };
}

function getBorderRadius({ shape, cornerRadius }) {
  return shape === 'roundedRectangle' ? `${cornerRadius}px` : '999px';
}

function layoutStrokeBorder(layout, modifier, proposal) {
  const result = layout(proposal);
  const { lineWidth, dash } = modifier.style;
  const { color } = modifier.content;
  // CSS rounds a border to whole pixels, and a shadow cannot be dashed.
  const stroke = dash
    ? { border: `${lineWidth}px dashed ${color}` }
    : { boxShadow: `inset 0 0 0 ${lineWidth}px ${color}` };
  const paintStroke = () => createBox(result, { ...stroke, borderRadius: getBorderRadius(modifier) });
  return { ...result, paintView: () => createBox(result, {}, [result.paintView(), paintStroke()]) };
}

/** Each function takes `(layout, modifier, proposal, environment)`, where `layout` belongs to the modified view. */
export const LAYOUT_MODIFIERS = {
  background: (layout, { style }, proposal) => wrapResult(layout(proposal), { background: style.color }),
  clipShape: (layout, modifier, proposal) =>
    wrapResult(layout(proposal), { overflow: 'hidden', borderRadius: getBorderRadius(modifier) }),
  containerBackground: (layout, { style }, proposal, { isTinted }) =>
    wrapResult(layout(proposal), { background: isTinted ? 'none' : style.color }),
  containerRelativeFrame: layoutContainerRelativeFrame,
  fixedSize: layoutFixedSize,
  frame: layoutFrame,
  padding: layoutPadding,
  strokeBorder: layoutStrokeBorder,
};
