import { HStack, Rectangle, Spacer, VStack, ZStack } from '@expo/ui/swift-ui';
import {
  background,
  clipShape,
  containerRelativeFrame,
  fixedSize,
  foregroundStyle,
  frame,
  layoutPriority,
  padding,
} from '@expo/ui/swift-ui/modifiers';

export function WeekWidget(viewModel, parts) {
  'widget';
  const { theme, isTinted, palette, fontSizes, fillParent, getSessionColors } = parts;
  const { WidgetRoot, StyledText, Notice, MessageWidget, SessionBox } = parts;
  const { grid, exam } = viewModel;
  if (!grid) return <MessageWidget />;

  // A layout cannot read its size, so every edge is given in thousandths of the widget's width or height.
  const WIDGET_UNITS = 1000;
  const HEADER = { left: 42, right: 968, top: 28, bottom: 112 };
  const GRID = { left: 58, right: 970, top: 180, bottom: 968 };
  const PERIOD_LABEL_LEFT = 14;
  const MAX_GRID_SIDE = 350;
  const NARROW_CELL_WIDTH = 40;
  const SHORT_CELL_HEIGHT = 36;
  const MAX_TITLE_LINES = 8;
  const colors = palette.surface;
  const labelSize = fontSizes.caption - 2;

  function getWidgetX(gridX) {
    return Math.round(GRID.left + (gridX / theme.gridUnits) * (GRID.right - GRID.left));
  }

  function getWidgetY(gridY) {
    return Math.round(GRID.top + (gridY / theme.gridUnits) * (GRID.bottom - GRID.top));
  }

  /** Sizes its content, then aligns it with the far corner of a frame that starts at the widget's top left corner. */
  function Region({ left, right, top, bottom, children }) {
    const spanAxis = (axes, span, alignment) => containerRelativeFrame({ axes, count: WIDGET_UNITS, span, alignment });
    const modifiers = [
      spanAxis('horizontal', right - left, 'center'),
      spanAxis('vertical', bottom - top, 'center'),
      spanAxis('horizontal', right, 'trailing'),
      spanAxis('vertical', bottom, 'bottom'),
    ];
    return <ZStack modifiers={modifiers}>{children}</ZStack>;
  }

  function CountdownChip() {
    const tone = palette[exam.tone];
    return (
      <HStack
        spacing={5}
        modifiers={[
          padding({ horizontal: 9 }),
          frame({ height: 24 }),
          background(tone.background),
          clipShape('capsule'),
          layoutPriority(1),
        ]}
      >
        <StyledText text={exam.title} size={labelSize} color={tone.text} weight="semibold" />
        <StyledText
          text={exam.countdown}
          size={fontSizes.caption}
          color={tone.accent}
          weight="bold"
          modifiers={[fixedSize()]}
        />
      </HStack>
    );
  }

  function Header() {
    return (
      <Region left={HEADER.left} right={HEADER.right} top={HEADER.top} bottom={HEADER.bottom}>
        <HStack spacing={0}>
          <HStack spacing={6} modifiers={[fixedSize()]}>
            <StyledText text={viewModel.title} size={fontSizes.title + 2} color={colors.text} weight="bold" />
            <StyledText text={viewModel.dateRange} size={fontSizes.caption - 1} color={colors.textSecondary} />
          </HStack>
          <Spacer minLength={8} />
          {exam && <CountdownChip />}
        </HStack>
      </Region>
    );
  }

  function DayNumber({ day, isToday }) {
    if (!isToday)
      return <StyledText text={day} size={labelSize} color={colors.text} weight="bold" modifiers={[fixedSize()]} />;
    const diameter = labelSize + 7;
    return (
      <ZStack
        modifiers={[
          frame({ width: diameter, height: diameter }),
          background(palette.todayMark.background),
          clipShape('circle'),
        ]}
      >
        <StyledText text={day} size={labelSize} color={palette.todayMark.text} weight="bold" />
      </ZStack>
    );
  }

  function DayHeader({ header }) {
    return (
      <Region left={getWidgetX(header.left)} right={getWidgetX(header.right)} top={HEADER.bottom} bottom={GRID.top}>
        <HStack spacing={2} modifiers={[padding({ horizontal: header.isToday ? 0 : 2 })]}>
          {header.weekday && (
            <StyledText text={header.weekday} size={labelSize} color={colors.textSecondary} minScale={0.5} />
          )}
          {header.day && <DayNumber day={header.day} isToday={header.isToday} />}
        </HStack>
      </Region>
    );
  }

  function PeriodRow({ period }) {
    return (
      <Region
        left={PERIOD_LABEL_LEFT}
        right={GRID.right}
        top={getWidgetY(period.top)}
        bottom={getWidgetY(period.bottom)}
      >
        <VStack alignment="leading" spacing={3} modifiers={[fillParent('top')]}>
          <Rectangle modifiers={[foregroundStyle(palette.gridLine), frame({ height: 1 }), padding({ leading: 3 })]} />
          <StyledText
            text={period.label}
            size={8.5}
            color={colors.textSecondary}
            weight="semibold"
            modifiers={[frame({ width: 13 })]}
          />
        </VStack>
      </Region>
    );
  }

  function SessionCell({ cell }) {
    const { gap, radius, topLineHeight, narrowFontSize } = theme.weekCell;
    const style = grid.styles[cell.styleIndex];
    const maxSize = {
      width: ((cell.right - cell.left) / theme.gridUnits) * MAX_GRID_SIDE,
      height: ((cell.bottom - cell.top) / theme.gridUnits) * MAX_GRID_SIDE,
    };
    const isNarrow = maxSize.width < NARROW_CELL_WIDTH;
    const isShort = maxSize.height < SHORT_CELL_HEIGHT;
    const titlePadding = padding({ leading: isNarrow ? 1.5 : 3, trailing: 1, top: isShort ? topLineHeight : 3.5 });
    return (
      <Region
        left={getWidgetX(cell.left)}
        right={getWidgetX(cell.right)}
        top={getWidgetY(cell.top)}
        bottom={getWidgetY(cell.bottom)}
      >
        <ZStack modifiers={[padding({ all: gap / 2 })]}>
          <SessionBox style={style} radius={radius} maxSize={maxSize}>
            {style.topLine && !isTinted && (
              <Rectangle modifiers={[foregroundStyle(style.topLine), frame({ height: topLineHeight })]} />
            )}
            <ZStack modifiers={[titlePadding, fillParent('topLeading')]}>
              <StyledText
                text={cell.title}
                size={isNarrow ? narrowFontSize : fontSizes.cell}
                color={getSessionColors(style).text}
                weight="semibold"
                maxLines={MAX_TITLE_LINES}
              />
            </ZStack>
          </SessionBox>
        </ZStack>
      </Region>
    );
  }

  function EmptyLabel() {
    return (
      <Region left={0} right={WIDGET_UNITS} top={GRID.top} bottom={GRID.bottom}>
        <Notice text={viewModel.emptyLabel} />
      </Region>
    );
  }

  return (
    <WidgetRoot tone="surface">
      <ZStack alignment="topLeading" modifiers={[fillParent('topLeading')]}>
        <Header />
        {grid.days.map((header) => (
          <DayHeader key={header.left} header={header} />
        ))}
        {viewModel.emptyLabel ? (
          <EmptyLabel />
        ) : (
          grid.periods.map((period) => <PeriodRow key={period.label} period={period} />)
        )}
        {grid.cells.map((cell, index) => (
          <SessionCell key={index} cell={cell} />
        ))}
      </ZStack>
    </WidgetRoot>
  );
}
