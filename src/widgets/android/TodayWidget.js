import { FlexWidget } from 'react-native-android-widget';
import { estimateTextWidth, fitFontSize, LINE_HEIGHT_EMS } from '../../theme/textLayout';
import { FONT_SIZES, PALETTES, TODAY_LIST } from '../theme';
import { getRowAreaHeight } from '../viewModels/todayList';
import { MessageWidget } from './MessageWidget';
import { SessionBox } from './SessionBox';
import { getScale } from './sizes';
import { StyledText, WrappedText } from './StyledText';
import { WidgetRoot } from './WidgetRoot';

const DESIGN_SIZE = { width: 338, height: 158 };
const SUMMARY_WIDTH = 84;
const COLUMN_GAP = 8;
const DAY_FONT_SIZE = 42;
const MIN_EXAM_GAP = 5;
const TWO_LINE_EXAM_MIN_HEIGHT = 126;
const MAX_NOTE_RATIO = 0.27;

function getPadding(size) {
  return Math.min(14, size.height / 11);
}

/** Returns the `listHeight` option of the Today view model for a widget of `size`, in unscaled dp. */
export function getListHeight(size) {
  return (size.height - 2 * getPadding(size)) / getScale(size, DESIGN_SIZE);
}

function DaySummary({ viewModel, colors, width, height, scale }) {
  const { weekday, day, status, exam, textSize } = viewModel;
  const captionSize = FONT_SIZES[textSize].caption * scale;
  const detailSize = captionSize - scale;
  const countdownSize = (FONT_SIZES[textSize].title + 2) * scale;
  const examLineCount = height >= TWO_LINE_EXAM_MIN_HEIGHT * scale ? 2 : 1;
  const textHeight = (2 * captionSize + examLineCount * detailSize + countdownSize) * LINE_HEIGHT_EMS;
  const daySize = Math.max(countdownSize, Math.min(DAY_FONT_SIZE * scale, height - textHeight - MIN_EXAM_GAP));
  return (
    <FlexWidget style={{ width, height, marginRight: COLUMN_GAP }}>
      <StyledText text={weekday} size={captionSize} color={colors.textSecondary} font="semibold" />
      <StyledText text={day} size={daySize} color={colors.text} font="serif" />
      <StyledText text={status} size={fitFontSize(status, detailSize, width)} color={colors.textSecondary} />
      <FlexWidget style={{ flex: 1 }} />
      {exam && (
        <WrappedText text={exam.title} width={width} size={detailSize} color={colors.accent} maxLines={examLineCount} />
      )}
      {exam && <StyledText text={exam.countdown} size={countdownSize} color={colors.accent} font="bold" />}
    </FlexWidget>
  );
}

function SessionRow({ row, size, scheme, textSize, scale }) {
  const color = row.style[scheme].text;
  const timeSize = (FONT_SIZES[textSize].caption - 1) * scale;
  const noteSize = timeSize - scale;
  const maxNoteWidth = size.width * MAX_NOTE_RATIO;
  const isNoteTruncated = row.note && estimateTextWidth(row.note, noteSize) > maxNoteWidth;
  return (
    <SessionBox sessionStyle={row.style} scheme={scheme} size={size} radius={TODAY_LIST.rowRadius}>
      <FlexWidget style={{ ...size, flexDirection: 'row', alignItems: 'center', paddingHorizontal: 8 * scale }}>
        <StyledText
          text={row.time}
          size={timeSize}
          color={color}
          style={{ width: estimateTextWidth('00:00', timeSize) + 5 * scale }}
        />
        <FlexWidget style={{ width: 0, flex: 1, marginRight: row.note ? 4 : 0 }}>
          <StyledText text={row.title} size={FONT_SIZES[textSize].row * scale} color={color} font="semibold" />
        </FlexWidget>
        {row.note && (
          <StyledText
            text={row.note}
            size={noteSize}
            color={color}
            style={{ width: isNoteTruncated ? maxNoteWidth : 'wrap_content' }}
          />
        )}
      </FlexWidget>
    </SessionBox>
  );
}

function SessionList({ viewModel, scheme, width, listHeight, scale }) {
  const { heading, rows, footer, textSize } = viewModel;
  const rowAreaHeight = getRowAreaHeight(listHeight, textSize, [heading, footer].filter(Boolean).length);
  const rowHeight = Math.min(TODAY_LIST.maxRowHeight, rowAreaHeight / rows.length - TODAY_LIST.rowGap) * scale;
  const renderCaption = (text) => (
    <StyledText
      text={text}
      size={(FONT_SIZES[textSize].caption - 1) * scale}
      color={PALETTES[scheme].surface.textSecondary}
      font="semibold"
      style={{ marginLeft: 2 }}
    />
  );
  return (
    <FlexWidget style={{ width, flexGap: TODAY_LIST.rowGap * scale }}>
      {heading && renderCaption(heading)}
      {rows.map((row, index) => (
        <SessionRow
          key={index}
          row={row}
          size={{ width, height: Math.floor(rowHeight) }}
          scheme={scheme}
          textSize={textSize}
          scale={scale}
        />
      ))}
      {footer && renderCaption(footer)}
    </FlexWidget>
  );
}

export function TodayWidget({ viewModel, size, scheme }) {
  if (!viewModel.rows) return <MessageWidget viewModel={viewModel} size={size} scheme={scheme} />;

  const colors = PALETTES[scheme].surface;
  const scale = getScale(size, DESIGN_SIZE);
  const padding = getPadding(size);
  const height = size.height - 2 * padding;
  const summaryWidth = SUMMARY_WIDTH * scale;
  const listWidth = size.width - 2 * padding - summaryWidth - COLUMN_GAP;
  return (
    <WidgetRoot
      viewModel={viewModel}
      size={size}
      backgroundColor={colors.background}
      style={{ flexDirection: 'row', padding }}
    >
      <DaySummary viewModel={viewModel} colors={colors} width={summaryWidth} height={height} scale={scale} />
      <SessionList
        viewModel={viewModel}
        scheme={scheme}
        width={listWidth}
        listHeight={getListHeight(size)}
        scale={scale}
      />
    </WidgetRoot>
  );
}
