// Follows the measure and layout passes of Android's TextView, FrameLayout and LinearLayout. A `spec` is a MeasureSpec
// as `{ size, isExact }`, where a spec that is not exact is AT_MOST.
import { layoutText } from './text';

const HORIZONTAL = { length: 'width', start: 'left', end: 'right', gravityShift: 0 };
const VERTICAL = { length: 'height', start: 'top', end: 'bottom', gravityShift: 4 };

/** From the `hhea` and `head` tables of the font files, in ems. `top` and `bottom` include the font padding. */
const PRETENDARD_METRICS = { ascent: 0.952, descent: 0.241, top: 1.081, bottom: 0.31 };
const NEWSREADER_METRICS = { ascent: 0.735, descent: 0.265, top: 1.066, bottom: 0.26 };

/** A TextView breaks after white space and hyphens, and between any two Hangul syllables. */
const BREAK_PATTERN = /(?<=[ \n])|(?<=-)(?!\n)|(?<=[가-힣])(?=[가-힣])/;

/** The library adds the border width to the padding. */
export function getPadding(props, edge) {
  return (props.padding?.[edge] ?? 0) + (props.borderWidth?.[edge] ?? 0);
}

const getMargin = (props, edge) => props.margin?.[edge] ?? 0;
const sumPadding = (props, axis) => getPadding(props, axis.start) + getPadding(props, axis.end);
const sumMargins = (props, axis) => getMargin(props, axis.start) + getMargin(props, axis.end);
const getOuterLength = (view, axis) => view[axis.length] + sumMargins(view.props, axis);
const resolveLength = (contentLength, spec) => (spec.isExact ? spec.size : Math.min(contentLength, spec.size));

/** Returns 0 for start, 0.5 for center and 1 for end. */
function getGravityRatio(gravity, axis) {
  return { 1: 0.5, 5: 1 }[(gravity >> axis.gravityShift) & 7] ?? 0;
}

function getChildSpec(child, parentProps, parentSpecs, axis, usedLength = 0) {
  const dimension = child.props[axis.length];
  if (typeof dimension === 'number') return { size: dimension, isExact: true };
  const { size, isExact } = parentSpecs[axis.length];
  const availableLength = size - sumPadding(parentProps, axis) - sumMargins(child.props, axis) - usedLength;
  return { size: Math.max(0, availableLength), isExact: isExact && dimension === 'match_parent' };
}

function resolveMaxLength(views, props, specs, axis) {
  const contentLength = Math.max(0, ...views.map((view) => getOuterLength(view, axis)));
  return resolveLength(contentLength + sumPadding(props, axis), specs[axis.length]);
}

function measureText({ props }, specs) {
  const { text, fontFamily: family, fontSize: size, maxLines = Infinity } = props;
  const metrics = family.startsWith('Newsreader') ? NEWSREADER_METRICS : PRETENDARD_METRICS;
  const font = { family, size, letterSpacing: 0, ascent: metrics.ascent * size, descent: metrics.descent * size };
  const textLayout = layoutText(text, { font, maxWidth: specs.width.size, maxLines, breakPattern: BREAK_PATTERN });
  const textTop = (metrics.top - metrics.ascent) * size;
  const contentHeight = textTop + textLayout.height + (metrics.bottom - metrics.descent) * size;
  return {
    width: resolveLength(textLayout.width, specs.width),
    height: resolveLength(contentHeight, specs.height),
    textLayout,
    textTop,
  };
}

function measureFrameLayout({ props, children }, specs) {
  const views = children.map((child) => ({
    ...measureView(child, {
      width: getChildSpec(child, props, specs, HORIZONTAL),
      height: getChildSpec(child, props, specs, VERTICAL),
    }),
    left: getPadding(props, 'left') + getMargin(child.props, 'left'),
    top: getPadding(props, 'top') + getMargin(child.props, 'top'),
  }));
  return {
    width: resolveMaxLength(views, props, specs, HORIZONTAL),
    height: resolveMaxLength(views, props, specs, VERTICAL),
    views,
  };
}

function measureLinearLayout({ props, children }, specs) {
  const [main, cross] = props.orientation === 'HORIZONTAL' ? [HORIZONTAL, VERTICAL] : [VERTICAL, HORIZONTAL];
  const gap = props.separator?.size ?? 0;
  const sumLengths = (views) => views.reduce((sum, view) => sum + Math.max(0, getOuterLength(view, main)) + gap, 0);
  const measureChild = (child, mainSpec) =>
    measureView(child, { [main.length]: mainSpec, [cross.length]: getChildSpec(child, props, specs, cross) });

  // From the first child that has a weight, children are measured as if no space were used.
  let totalWeight = 0;
  const initialViews = [];
  for (const child of children) {
    totalWeight += child.props.weight ?? 0;
    const usedLength = totalWeight === 0 ? sumLengths(initialViews) : 0;
    initialViews.push(measureChild(child, getChildSpec(child, props, specs, main, usedLength)));
  }

  const getContentLength = (views) => Math.max(0, sumLengths(views) - gap) + sumPadding(props, main);
  const mainLength = resolveLength(getContentLength(initialViews), specs[main.length]);
  const excessLength = mainLength - getContentLength(initialViews);
  const views = initialViews.map((view, index) => {
    if (!view.props.weight) return view;
    const size = Math.max(0, view[main.length] + (excessLength * view.props.weight) / totalWeight);
    return measureChild(children[index], { size, isExact: true });
  });
  const crossLength = resolveMaxLength(views, props, specs, cross);

  let offset =
    getPadding(props, main.start) + (mainLength - getContentLength(views)) * getGravityRatio(props.gravity, main);
  for (const view of views) {
    const crossOffset =
      (crossLength - sumPadding(props, cross) - view[cross.length]) * getGravityRatio(props.gravity, cross);
    const isCentered = getGravityRatio(props.gravity, cross) === 0.5;
    const crossMargin = getMargin(view.props, cross.start) - (isCentered ? getMargin(view.props, cross.end) : 0);
    view[cross.start] = getPadding(props, cross.start) + crossOffset + crossMargin;
    view[main.start] = offset + getMargin(view.props, main.start);
    offset += getOuterLength(view, main) + gap;
  }
  return { [main.length]: mainLength, [cross.length]: crossLength, views };
}

const MEASURE_FUNCTIONS = {
  TextWidget: measureText,
  SvgWidget: measureFrameLayout,
  FrameLayoutWidget: measureFrameLayout,
  LinearLayoutWidget: measureLinearLayout,
};

/** Returns `{ props, width, height, views }` for `node`, where each of `views` also has `left` and `top`. */
export function measureView(node, specs) {
  const measure = MEASURE_FUNCTIONS[node.type];
  if (!measure) throw new Error(`The Android renderer does not implement node.type ${node.type}`);
  return { props: node.props, views: [], ...measure(node, specs) };
}
