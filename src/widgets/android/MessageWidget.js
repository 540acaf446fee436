import { FlexWidget } from 'react-native-android-widget';
import { FONT_SIZES, PALETTES } from '../theme';
import { Logo } from './Logo';
import { WrappedText } from './StyledText';
import { WidgetRoot } from './WidgetRoot';

const HORIZONTAL_PADDING = 16;
const MAX_ICON_SIDE = 54;
const CENTERED = { alignItems: 'center', justifyContent: 'center' };

/** The whole Today or Week widget when it has no sessions to draw. */
export function MessageWidget({ viewModel, size, scheme }) {
  const { surface, inverse } = PALETTES[scheme];
  const iconSide = Math.min(MAX_ICON_SIDE, size.height / 3);
  const iconStyle = { width: iconSide, height: iconSide, borderRadius: iconSide / 4, marginBottom: iconSide / 5 };
  return (
    <WidgetRoot viewModel={viewModel} size={size} backgroundColor={surface.background} style={CENTERED}>
      <FlexWidget style={{ ...CENTERED, ...iconStyle, backgroundColor: inverse.background }}>
        <Logo side={iconSide * 0.64} />
      </FlexWidget>
      <WrappedText
        text={viewModel.message}
        width={size.width - 2 * HORIZONTAL_PADDING}
        size={FONT_SIZES[viewModel.textSize].title}
        color={surface.text}
        font="semibold"
        maxLines={2}
        style={{ textAlign: 'center' }}
      />
    </WidgetRoot>
  );
}
