import { getPadding, measureView } from './androidLayout';
import { createBox, moveBox } from './elements';
import { paintText } from './text';

const EDGES = ['top', 'right', 'bottom', 'left'];

/** Converts '#AARRGGBB' to CSS order. */
function convertColor(color) {
  return color.length === 9 ? `#${color.slice(3)}${color.slice(1, 3)}` : color;
}

function paintBackground(view, borderRadius) {
  const { backgroundColor, borderWidth, borderColor, borderStyle = 'solid' } = view.props;
  return createBox(view, {
    borderRadius,
    background: backgroundColor ? convertColor(backgroundColor) : 'none',
    border: borderWidth ? `${borderWidth.top}px ${borderStyle} ${convertColor(borderColor.top)}` : 'none',
  });
}

function paintContent(view) {
  const { props, textLayout } = view;
  if (textLayout) {
    const alignment = props.textAlign === 'center' ? 0.5 : 0;
    const text = paintText(textLayout, { color: convertColor(props.color), alignment });
    return [moveBox(text, (view.width - textLayout.width) * alignment, view.textTop)];
  }
  if (props.svgString) {
    const imageUrl = `data:image/svg+xml,${encodeURIComponent(props.svgString)}`;
    return [createBox(view, { background: `url("${imageUrl}") center / contain no-repeat` })];
  }
  return view.views.map((child) => moveBox(paintView(child), child.left, child.top));
}

/** A ViewGroup clips its children to its padding. */
function paintView(view) {
  const { props } = view;
  const borderRadius = `${props.borderRadius?.topLeft ?? 0}px`;
  const [top, right, bottom, left] = EDGES.map((edge) => getPadding(props, edge));
  const content = moveBox(createBox(view, {}, paintContent(view)), -left, -top);
  const clipSize = { width: view.width - left - right, height: view.height - top - bottom };
  const clip = moveBox(createBox(clipSize, { overflow: 'hidden' }, [content]), left, top);
  return createBox(view, { borderRadius, overflow: props.overflow ?? 'visible' }, [
    paintBackground(view, borderRadius),
    clip,
  ]);
}

/** Returns an absolutely positioned element for a tree that the library passes to `drawWidgetById`. */
export function renderAndroidTree(tree, size) {
  const root = { type: 'FrameLayoutWidget', props: {}, children: [tree] };
  return paintView(
    measureView(root, { width: { size: size.width, isExact: true }, height: { size: size.height, isExact: true } }),
  );
}
