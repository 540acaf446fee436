import { Rectangle, ZStack } from '@expo/ui/swift-ui';
import {
  background,
  clipShape,
  fixedSize,
  foregroundStyle,
  frame,
  kerning,
  strokeBorder,
} from '@expo/ui/swift-ui/modifiers';

export function createSessionParts({ theme, isTinted, scheme, palette, fillParent, StyledText }) {
  'widget';
  const PATTERN_PITCH = 6;

  function getSessionColors(style) {
    if (!isTinted) return style[scheme];
    const tone = style.outline === 'exam' ? palette.examDay : palette.surface;
    return { fill: style.outline === 'dashed' ? palette.gridLine : tone.background, text: tone.text };
  }

  /** The library has no path view, so the stripes are a gradient along the diagonal of a square. */
  function Hatch({ color, maxSize }) {
    const side = Math.max(maxSize.width, maxSize.height);
    const stripe = ['00', '00', theme.decorationAlphas.hatch, '00', '00', '00'].map((alpha) => color + alpha);
    const stripeCount = Math.round((side * Math.SQRT2) / PATTERN_PITCH);
    const colors = Array.from({ length: stripeCount }, () => stripe).flat();
    const gradient = { type: 'linearGradient', colors, startPoint: { x: 0, y: 0 }, endPoint: { x: 1, y: 1 } };
    return <Rectangle modifiers={[foregroundStyle(gradient), frame({ width: side, height: side })]} />;
  }

  /** One text of bullets takes far less memory than a view for each dot. */
  function Dots({ color, maxSize }) {
    const line = theme.characters.bullet.repeat(Math.ceil(maxSize.width / PATTERN_PITCH));
    const lineCount = Math.ceil(maxSize.height / PATTERN_PITCH);
    const text = Array.from({ length: lineCount }, () => line).join(theme.characters.newline);
    return (
      <StyledText
        text={text}
        size={6}
        weight="bold"
        color={`${color}${theme.decorationAlphas.dots}`}
        maxLines={lineCount}
        modifiers={[kerning(4), fixedSize()]}
      />
    );
  }

  function getOutline(style, textColor, isRunning) {
    if (isRunning)
      return { color: style.outline === 'exam' ? palette.surface.text : textColor, stroke: { lineWidth: 1.5 } };
    if (style.outline === 'exam') return { color: palette.surface.accent, stroke: { lineWidth: 2 } };
    if (style.outline !== 'dashed') return null;
    return { color: `${textColor}${theme.decorationAlphas.dashed}`, stroke: { lineWidth: 1, dash: [3, 2] } };
  }

  /** Fills its parent. `maxSize` is its `{ width, height }` on the largest device, which the pattern must cover. */
  function SessionBox({ style, radius, maxSize, isRunning, children }) {
    const colors = getSessionColors(style);
    const modifiers = [fillParent('center'), background(colors.fill), clipShape('roundedRectangle', radius)];
    const outline = getOutline(style, colors.text, isRunning);
    if (outline) {
      modifiers.push(
        strokeBorder({
          content: outline.color,
          style: outline.stroke,
          shape: 'roundedRectangle',
          cornerRadius: radius,
        }),
      );
    }
    const Pattern = { hatch: Hatch, dots: Dots }[style.pattern];
    return (
      <ZStack alignment="top" modifiers={modifiers}>
        {Pattern && (
          <ZStack modifiers={[fillParent('center')]}>
            <Pattern color={colors.text} maxSize={maxSize} />
          </ZStack>
        )}
        {children}
      </ZStack>
    );
  }

  return { getSessionColors, SessionBox };
}
