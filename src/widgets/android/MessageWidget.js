import { FlexWidget } from 'react-native-android-widget';
import { FONT_SIZES, PALETTES } from '../theme';
import { Logo } from './Logo';
import { WrappedText } from './StyledText';
import { WidgetRoot } from './WidgetRoot';

const HORIZONTAL_PADDING = 16;
const MAX_ICON_SIDE = 54;
const CENTERED = { alignItems: 'center', justifyContent: 'center' };

/** The app icon above one sentence, centered in `size`. */
export function Notice({ text, textSize, size, scheme }) {
  const { surface, inverse } = PALETTES[scheme];
  const iconSide = Math.min(MAX_ICON_SIDE, size.height / 3);
  const iconStyle = { width: iconSide, height: iconSide, borderRadius: iconSide / 4, marginBottom: iconSide / 5 };
  return (
    <FlexWidget style={{ ...CENTERED, ...size }}>
      <FlexWidget style={{ ...CENTERED, ...iconStyle, backgroundColor: inverse.background }}>
        <Logo side={iconSide * 0.64} />
      </FlexWidget>
      <WrappedText
        text={text}
        width={size.width - 2 * HORIZONTAL_PADDING}
        size={FONT_SIZES[textSize].title}
        color={surface.text}
        font="semibold"
        maxLines={2}
        style={{ textAlign: 'center' }}
      />
    </FlexWidget>
  );
}

/** The whole Today or Week widget when it has no day or week to draw. */
export function MessageWidget({ viewModel, size, scheme }) {
  return (
    <WidgetRoot viewModel={viewModel} size={size} backgroundColor={PALETTES[scheme].surface.background}>
      <Notice text={viewModel.message} textSize={viewModel.textSize} size={size} scheme={scheme} />
    </WidgetRoot>
  );
}
