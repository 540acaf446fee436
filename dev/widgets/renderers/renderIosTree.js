import { createBox } from './elements';
import { ENVIRONMENT_MODIFIERS, INVISIBLE_MODIFIERS, LAYOUT_MODIFIERS } from './swiftUiModifiers';
import { alignResults, layoutShape, layoutSpacer, layoutStack, layoutTextView, layoutZStack } from './swiftUiViews';

const WIDGET_RADIUS = 22;
const TINTED_BACKGROUND = '#1D2530';
const SPACER_PRIORITY = Number.MIN_SAFE_INTEGER;

/** DynamicView.swift flattens nested arrays and drops every child that is not a node. */
function createChildViews({ children }, environment) {
  return [children]
    .flat(Infinity)
    .filter((child) => child?.type)
    .map((child) => createView(child, environment));
}

function createStackLayout(props, environment, stackAxis) {
  const views = createChildViews(props, { ...environment, stackAxis });
  return (proposal) => layoutStack(views, props, stackAxis, proposal);
}

function createLayout({ type, props }, environment) {
  switch (type) {
    case 'HStackView':
      return createStackLayout(props, environment, 'width');
    case 'VStackView':
      return createStackLayout(props, environment, 'height');
    case 'ZStackView':
      return (proposal) => layoutZStack(createChildViews(props, environment), props, proposal);
    case 'SpacerView':
      return (proposal) => layoutSpacer(props, environment.stackAxis, proposal);
    case 'TextView':
      return (proposal) => layoutTextView(props.text, environment, proposal);
    case 'CapsuleView':
      return (proposal) => layoutShape([999], environment, proposal);
    case 'RectangleView':
    case 'UnevenRoundedRectangleView': {
      const radii = [
        props.topLeadingRadius,
        props.topTrailingRadius,
        props.bottomTrailingRadius,
        props.bottomLeadingRadius,
      ];
      return (proposal) => layoutShape(radii, environment, proposal);
    }
    default:
      throw new Error(`The iOS renderer does not implement node.type ${type}`);
  }
}

/** The last of `modifiers` is the outermost. */
function applyModifiers(node, modifiers, environment) {
  if (modifiers.length === 0) {
    return { priority: node.type === 'SpacerView' ? SPACER_PRIORITY : 0, layout: createLayout(node, environment) };
  }
  const modifier = modifiers.at(-1);
  const { $type: type } = modifier;
  const view = applyModifiers(node, modifiers.slice(0, -1), {
    ...environment,
    ...ENVIRONMENT_MODIFIERS[type]?.(modifier),
  });
  if (type in ENVIRONMENT_MODIFIERS || INVISIBLE_MODIFIERS.includes(type)) return view;
  if (type === 'layoutPriority') return { ...view, priority: modifier.priority };
  if (!(type in LAYOUT_MODIFIERS)) throw new Error(`The iOS renderer does not implement modifier.$type ${type}`);
  return { ...view, layout: (proposal) => LAYOUT_MODIFIERS[type](view.layout, modifier, proposal, environment) };
}

/** Both TextView.swift and UIBaseView.swift apply the modifiers of a text. */
function createView(node, environment) {
  const { modifiers = [] } = node.props;
  return applyModifiers(node, node.type === 'TextView' ? [...modifiers, ...modifiers] : modifiers, environment);
}

/**
 * Returns an absolutely positioned element for a tree that expo-widgets passes to Swift. In tinted mode the system
 * replaces the container background and draws everything else in white, keeping the alpha channel.
 */
export function renderIosTree(tree, size, { isTinted }) {
  const content = alignResults([createView(tree, { containerSize: size, isTinted }).layout(size)], size).paintView();
  if (isTinted) content.style.filter = 'brightness(0) invert(1)';
  const background = isTinted ? TINTED_BACKGROUND : 'none';
  return createBox(size, { background, overflow: 'hidden', borderRadius: `${WIDGET_RADIUS}px` }, [content]);
}
