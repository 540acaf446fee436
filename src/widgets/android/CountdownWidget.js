import { FlexWidget } from 'react-native-android-widget';
import { fitFontSize, LINE_HEIGHT_EMS, wrapText } from '../../theme/textLayout';
import { FONT_SIZES, PALETTES } from '../theme';
import { Logo } from './Logo';
import { getScale } from './sizes';
import { StyledText, WrappedText } from './StyledText';
import { WidgetRoot } from './WidgetRoot';

const DESIGN_SIZE = { width: 158, height: 158 };
const MAX_PADDING = 18;
const THREE_LINE_MIN_HEIGHT = 200;
const MAX_COUNTDOWN_SIZE = 58;
const SERIF_CHARACTER_EMS = 0.6;
const TEXT_GAP = 2;

function getMetrics(size, textSize) {
  const scale = getScale(size, DESIGN_SIZE);
  const shortSide = Math.min(size.width, size.height);
  const padding = Math.min(MAX_PADDING, shortSide / 10);
  return {
    scale,
    padding,
    width: size.width - 2 * padding,
    height: size.height - 2 * padding,
    titleSize: Math.min(FONT_SIZES[textSize].title * scale, shortSide / 9),
    captionSize: Math.min(FONT_SIZES[textSize].caption * scale, shortSide / 10.5),
  };
}

function CountdownMessage({ viewModel, size, scheme }) {
  const { scale, padding, width, height, titleSize } = getMetrics(size, viewModel.textSize);
  const colors = PALETTES[scheme].inverse;
  return (
    <WidgetRoot viewModel={viewModel} size={size} backgroundColor={colors.background} style={{ padding }}>
      <Logo side={Math.min(34 * scale, height / 3)} />
      <FlexWidget style={{ flex: 1 }} />
      <WrappedText
        text={viewModel.message}
        width={width}
        size={titleSize}
        color={colors.text}
        font="semibold"
        maxLines={3}
      />
    </WidgetRoot>
  );
}

export function CountdownWidget({ viewModel, size, scheme }) {
  const { exam, caption, detail, textSize } = viewModel;
  if (!exam) return <CountdownMessage viewModel={viewModel} size={size} scheme={scheme} />;

  const { scale, padding, width, height, titleSize, captionSize } = getMetrics(size, textSize);
  const colors = PALETTES[scheme][exam.tone];

  // The title takes up to half of the height between the captions, and the countdown takes the remainder.
  const sharedHeight = height - 2 * (captionSize * LINE_HEIGHT_EMS + TEXT_GAP);
  const titleLineHeight = titleSize * LINE_HEIGHT_EMS;
  const fittingLineCount = Math.max(1, Math.floor(sharedHeight / 2 / titleLineHeight));
  const maxLines = Math.min(fittingLineCount, size.height < THREE_LINE_MIN_HEIGHT ? 2 : 3);
  const titleLines = wrapText(exam.title, { fontSize: titleSize, width, maxLines });
  const countdownSize = Math.min(
    MAX_COUNTDOWN_SIZE * scale,
    sharedHeight - titleLines.length * titleLineHeight,
    width / (exam.countdown.length * SERIF_CHARACTER_EMS),
  );

  return (
    <WidgetRoot viewModel={viewModel} size={size} backgroundColor={colors.background} style={{ padding }}>
      <StyledText text={caption} size={captionSize} color={colors.textSecondary} font="semibold" />
      <StyledText text={exam.countdown} size={countdownSize} color={colors.accent} font="serif" />
      <FlexWidget style={{ flex: 1 }} />
      <StyledText
        text={titleLines.join('\n')}
        size={titleSize}
        color={colors.text}
        font="semibold"
        maxLines={titleLines.length}
      />
      <FlexWidget style={{ height: TEXT_GAP }} />
      <StyledText text={detail} size={fitFontSize(detail, captionSize, width)} color={colors.textSecondary} />
    </WidgetRoot>
  );
}
