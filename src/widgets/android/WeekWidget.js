import { FlexWidget, OverlapWidget } from 'react-native-android-widget';
import { FONT_SIZES, PALETTES } from '../theme';
import { MessageWidget, Notice } from './MessageWidget';
import { getScale } from './sizes';
import { StyledText } from './StyledText';
import { PERIOD_LABEL_WIDTH, scaleTrack, WeekGrid } from './WeekGrid';
import { WidgetRoot } from './WidgetRoot';

const DESIGN_SIZE = { width: 338, height: 354 };
const PADDING = { paddingLeft: 6, paddingRight: 10, paddingTop: 11, paddingBottom: 11 };
const HEADER_HEIGHT = 24;
const DAY_ROW_HEIGHT = 28;

/** The width of the widest day header, "Wed" and a circled day, in ems. */
const DAY_HEADER_EMS = 4.1;

const ROW = { flexDirection: 'row', alignItems: 'center' };
const CENTERED_ROW = { ...ROW, justifyContent: 'center' };

/** The title has a weight, so LinearLayout takes any lack of width from it and not from the countdown. */
function CountdownChip({ exam, palette, height, fontSize }) {
  const tone = palette[exam.tone];
  return (
    <FlexWidget
      style={{
        ...ROW,
        height,
        paddingHorizontal: height / 3,
        borderRadius: height / 2,
        backgroundColor: tone.background,
      }}
    >
      <FlexWidget style={{ flex: 1, marginRight: 5 }}>
        <StyledText text={exam.title} size={fontSize - 1.5} color={tone.text} font="semibold" />
      </FlexWidget>
      <StyledText text={exam.countdown} size={fontSize} color={tone.accent} font="bold" />
    </FlexWidget>
  );
}

function Header({ viewModel, palette, scale }) {
  const { title, dateRange, exam, textSize } = viewModel;
  const fontSizes = FONT_SIZES[textSize];
  const height = HEADER_HEIGHT * scale;
  return (
    <FlexWidget style={{ ...ROW, width: 'match_parent', height, paddingLeft: 8 }}>
      <StyledText text={title} size={(fontSizes.title + 2) * scale} color={palette.surface.text} font="bold" />
      <StyledText
        text={dateRange}
        size={(fontSizes.caption - 1) * scale}
        color={palette.surface.textSecondary}
        style={{ marginHorizontal: 6 * scale }}
      />
      <FlexWidget style={{ ...ROW, width: 0, flex: 1, justifyContent: 'flex-end' }}>
        {exam && <CountdownChip exam={exam} palette={palette} height={height} fontSize={fontSizes.caption * scale} />}
      </FlexWidget>
    </FlexWidget>
  );
}

function DayNumber({ day, isToday, palette, fontSize }) {
  if (!isToday) return <StyledText text={day} size={fontSize} color={palette.surface.text} font="bold" />;
  const { background, text } = palette.todayMark;
  const diameter = fontSize * 1.7;
  return (
    <FlexWidget
      style={{
        ...CENTERED_ROW,
        width: diameter,
        height: diameter,
        borderRadius: diameter / 2,
        backgroundColor: background,
      }}
    >
      <StyledText text={day} size={fontSize} color={text} font="bold" />
    </FlexWidget>
  );
}

function DayRow({ days, size, palette, maxFontSize }) {
  const columns = days.map(({ left, right }) => scaleTrack(left, right, size.width - PERIOD_LABEL_WIDTH));
  const twoLabelColumns = columns.filter((_, index) => days[index].weekday && days[index].day);
  const fontSize = Math.min(maxFontSize, ...twoLabelColumns.map((column) => column.length / DAY_HEADER_EMS));
  return (
    <OverlapWidget style={size}>
      {days.map(({ weekday, day, isToday }, index) => (
        <FlexWidget
          key={index}
          style={{
            ...CENTERED_ROW,
            width: columns[index].length,
            height: size.height,
            marginLeft: PERIOD_LABEL_WIDTH + columns[index].offset,
            paddingTop: 4,
            flexGap: 2,
          }}
        >
          {weekday && <StyledText text={weekday} size={fontSize} color={palette.surface.textSecondary} />}
          {day && <DayNumber day={day} isToday={isToday} palette={palette} fontSize={fontSize} />}
        </FlexWidget>
      ))}
    </OverlapWidget>
  );
}

export function WeekWidget({ viewModel, size, scheme }) {
  const { grid, emptyLabel, textSize } = viewModel;
  if (!grid) return <MessageWidget viewModel={viewModel} size={size} scheme={scheme} />;

  const palette = PALETTES[scheme];
  const fontSizes = FONT_SIZES[textSize];
  const scale = getScale(size, DESIGN_SIZE);
  const width = size.width - PADDING.paddingLeft - PADDING.paddingRight;
  const contentHeight = size.height - PADDING.paddingTop - PADDING.paddingBottom;
  const gridSize = { width, height: contentHeight - (HEADER_HEIGHT + DAY_ROW_HEIGHT) * scale };
  return (
    <WidgetRoot viewModel={viewModel} size={size} backgroundColor={palette.surface.background} style={PADDING}>
      <Header viewModel={viewModel} palette={palette} scale={scale} />
      <DayRow
        days={grid.days}
        size={{ width, height: DAY_ROW_HEIGHT * scale }}
        palette={palette}
        maxFontSize={(fontSizes.caption - 2) * scale}
      />
      {emptyLabel ? (
        <Notice text={emptyLabel} textSize={textSize} size={gridSize} scheme={scheme} />
      ) : (
        <WeekGrid grid={grid} size={gridSize} scheme={scheme} fontSize={fontSizes.cell * scale} />
      )}
    </WidgetRoot>
  );
}
