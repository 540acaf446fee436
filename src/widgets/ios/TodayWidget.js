import { HStack, Spacer, VStack, ZStack } from '@expo/ui/swift-ui';
import { fixedSize, frame, layoutPriority, padding } from '@expo/ui/swift-ui/modifiers';

export function TodayWidget(viewModel, parts) {
  'widget';
  const { theme, palette, fontSizes, fillParent, getSessionColors } = parts;
  const { WidgetRoot, StyledText, LargeNumber, MessageWidget, SessionBox } = parts;
  if (!viewModel.rows) return <MessageWidget />;

  const SUMMARY_WIDTH = 84;
  const MAX_ROW_WIDTH = 270;
  const TIME_EMS = 2.8;
  const MIN_NOTE_EMS = 3.7;
  const { rowGap, maxRowHeight, rowRadius } = theme.todayList;
  const colors = palette.surface;
  const detailSize = fontSizes.caption - 1;

  function DaySummary() {
    const { weekday, day, status, exam } = viewModel;
    return (
      <VStack alignment="leading" spacing={0} modifiers={[frame({ width: SUMMARY_WIDTH, alignment: 'leading' })]}>
        <VStack alignment="leading" spacing={0} modifiers={[fixedSize({ vertical: true })]}>
          <StyledText text={weekday} size={fontSizes.caption} color={colors.textSecondary} weight="semibold" />
          <LargeNumber text={day} size={40} color={colors.text} />
          <StyledText text={status} size={detailSize} color={colors.textSecondary} minScale={0.8} />
        </VStack>
        <Spacer minLength={4} />
        {exam && (
          <VStack alignment="leading" spacing={0} modifiers={[layoutPriority(1)]}>
            <StyledText text={exam.title} size={detailSize} color={colors.accent} maxLines={2} />
            <StyledText text={exam.countdown} size={fontSizes.title + 2} color={colors.accent} weight="bold" />
          </VStack>
        )}
      </VStack>
    );
  }

  function Caption({ text }) {
    return (
      <ZStack modifiers={[padding({ leading: 2 }), fixedSize({ vertical: true })]}>
        <StyledText text={text} size={detailSize} color={colors.textSecondary} weight="semibold" minScale={0.8} />
      </ZStack>
    );
  }

  function SessionRow({ row }) {
    const color = getSessionColors(row.style).text;
    const maxSize = { width: MAX_ROW_WIDTH, height: maxRowHeight };
    return (
      <ZStack modifiers={[frame({ maxHeight: maxRowHeight })]}>
        <SessionBox style={row.style} radius={rowRadius} maxSize={maxSize} isRunning={row.isRunning}>
          <HStack spacing={6} modifiers={[padding({ horizontal: 8 }), fillParent('leading')]}>
            <StyledText
              text={row.time}
              size={detailSize}
              color={color}
              modifiers={[fixedSize(), frame({ width: detailSize * TIME_EMS, alignment: 'leading' })]}
            />
            <StyledText
              text={row.title}
              size={fontSizes.row}
              minScale={0.87}
              color={color}
              weight="semibold"
              modifiers={[layoutPriority(1)]}
            />
            {row.note && (
              <StyledText
                text={row.note}
                size={detailSize - 1}
                color={color}
                weight={row.isRunning ? 'bold' : 'regular'}
                modifiers={[frame({ minWidth: detailSize * MIN_NOTE_EMS, maxWidth: Infinity, alignment: 'trailing' })]}
              />
            )}
          </HStack>
        </SessionBox>
      </ZStack>
    );
  }

  return (
    <WidgetRoot tone="surface">
      <HStack spacing={8} modifiers={[padding({ leading: 14, trailing: 12, vertical: 12 })]}>
        <DaySummary />
        <VStack alignment="leading" spacing={rowGap} modifiers={[fillParent('top')]}>
          {viewModel.heading && <Caption text={viewModel.heading} />}
          {viewModel.rows.map((row, index) => (
            <SessionRow key={index} row={row} />
          ))}
          {viewModel.footer && <Caption text={viewModel.footer} />}
        </VStack>
      </HStack>
    </WidgetRoot>
  );
}
