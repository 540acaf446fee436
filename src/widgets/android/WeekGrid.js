import { FlexWidget, OverlapWidget } from 'react-native-android-widget';
import { fitFontSizeToSyllables, LINE_HEIGHT_EMS } from '../../theme/textLayout';
import { GRID_UNITS, PALETTES, WEEK_CELL } from '../theme';
import { SessionBox } from './SessionBox';
import { StyledText, WrappedText } from './StyledText';

export const PERIOD_LABEL_WIDTH = 14;
const PERIOD_FONT_SIZE = 8.5;
const NARROW_CELL_WIDTH = 32;
const SHORT_CELL_HEIGHT = 26;

/** Converts the edges of a track from GRID_UNITS to an `offset` and a `length` on an axis of `axisLength` dp. */
export function scaleTrack(start, end, axisLength) {
  return { offset: (start / GRID_UNITS) * axisLength, length: ((end - start) / GRID_UNITS) * axisLength };
}

function PeriodRow({ period, size, palette }) {
  const { offset, length } = scaleTrack(period.top, period.bottom, size.height);
  return (
    <FlexWidget style={{ width: size.width, marginTop: offset }}>
      <FlexWidget
        style={{
          width: 'match_parent',
          height: 1,
          marginLeft: 2,
          marginBottom: Math.min(3, length / 8),
          backgroundColor: palette.gridLine,
        }}
      />
      <StyledText
        text={period.label}
        size={PERIOD_FONT_SIZE}
        color={palette.surface.textSecondary}
        font="semibold"
        style={{ width: PERIOD_LABEL_WIDTH, textAlign: 'center' }}
      />
    </FlexWidget>
  );
}

function SessionCell({ cell, sessionStyle, gridSize, scheme, maxFontSize }) {
  const { gap, radius, topLineHeight, narrowFontSize } = WEEK_CELL;
  const column = scaleTrack(cell.left, cell.right, gridSize.width - PERIOD_LABEL_WIDTH);
  const row = scaleTrack(cell.top, cell.bottom, gridSize.height);
  const size = { width: column.length - gap, height: row.length - gap };
  const position = { marginLeft: PERIOD_LABEL_WIDTH + column.offset + gap / 2, marginTop: row.offset + gap / 2 };

  const isNarrow = size.width < NARROW_CELL_WIDTH;
  const paddingLeft = isNarrow ? 1.5 : 3;
  const paddingTop = size.height < SHORT_CELL_HEIGHT ? topLineHeight : 3.5;
  const textHeight = size.height - paddingTop;
  const textWidth = size.width - paddingLeft - 1;
  const syllableFontSize = Math.max(narrowFontSize, fitFontSizeToSyllables(cell.title, maxFontSize, textWidth));
  const fontSize = Math.min(isNarrow ? narrowFontSize : syllableFontSize, textHeight / LINE_HEIGHT_EMS);
  const maxLines = Math.max(1, Math.floor(textHeight / (fontSize * LINE_HEIGHT_EMS)));

  return (
    <SessionBox
      sessionStyle={sessionStyle}
      scheme={scheme}
      size={size}
      radius={radius}
      topLineHeight={topLineHeight}
      style={position}
    >
      <FlexWidget style={{ ...size, paddingLeft, paddingTop }}>
        <WrappedText
          text={cell.title}
          width={textWidth}
          size={fontSize}
          color={sessionStyle[scheme].text}
          font="semibold"
          maxLines={maxLines}
        />
      </FlexWidget>
    </SessionBox>
  );
}

/** `size` includes the column of period labels. */
export function WeekGrid({ grid, size, scheme, fontSize }) {
  return (
    <OverlapWidget style={size}>
      {grid.periods.map((period) => (
        <PeriodRow key={period.label} period={period} size={size} palette={PALETTES[scheme]} />
      ))}
      {grid.cells.map((cell, index) => (
        <SessionCell
          key={index}
          cell={cell}
          sessionStyle={grid.styles[cell.styleIndex]}
          gridSize={size}
          scheme={scheme}
          maxFontSize={fontSize}
        />
      ))}
    </OverlapWidget>
  );
}
