import { Text, ZStack } from '@expo/ui/swift-ui';
import {
  accessibilityElement,
  accessibilityLabel,
  containerBackground,
  font,
  foregroundStyle,
  frame,
  lineLimit,
  minimumScaleFactor,
  padding,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';

/** Resolves `theme` for `environment`. `viewModel` is `{}` when WidgetKit draws a placeholder. */
export function createBaseParts(viewModel, environment, theme) {
  'widget';
  const isTinted = ['accented', 'vibrant'].includes(environment.widgetRenderingMode);
  const scheme = environment.colorScheme === 'dark' ? 'dark' : 'light';
  const palette = theme.palettes[isTinted ? 'tinted' : scheme];
  const fontSizes = theme.fontSizes[viewModel.textSize ?? 'm'];

  /** Returns a frame that takes exactly the proposed size, whatever the size of its content. */
  function fillParent(alignment) {
    return frame({ minWidth: 0, maxWidth: Infinity, minHeight: 0, maxHeight: Infinity, alignment });
  }

  function WidgetRoot({ tone, children }) {
    const modifiers = [fillParent('center'), containerBackground(palette[tone].background, 'widget')];
    if (viewModel.url) {
      modifiers.push(
        widgetURL(viewModel.url),
        accessibilityElement('ignore'),
        accessibilityLabel(viewModel.accessibilityLabel),
      );
    }
    return <ZStack modifiers={modifiers}>{children}</ZStack>;
  }

  /** The library applies the modifiers of a Text twice, so `modifiers` must be idempotent. */
  function StyledText({ text, size, color, weight, design, maxLines, minScale, modifiers }) {
    const textModifiers = [font({ size, weight, design }), foregroundStyle(color), lineLimit(maxLines ?? 1)];
    if (minScale) textModifiers.push(minimumScaleFactor(minScale));
    return <Text modifiers={textModifiers.concat(modifiers ?? [])}>{text}</Text>;
  }

  /** The negative padding removes the leading of the serif font. */
  function LargeNumber({ text, size, color }) {
    return (
      <ZStack modifiers={[padding({ top: -size * 0.05, bottom: -size * 0.13 })]}>
        <StyledText text={text} size={size} color={color} weight="semibold" design="serif" minScale={0.5} />
      </ZStack>
    );
  }

  return { theme, isTinted, scheme, palette, fontSizes, fillParent, WidgetRoot, StyledText, LargeNumber };
}
