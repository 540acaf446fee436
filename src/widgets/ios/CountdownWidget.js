import { Spacer, VStack } from '@expo/ui/swift-ui';
import { layoutPriority, padding } from '@expo/ui/swift-ui/modifiers';

export function CountdownWidget(viewModel, parts) {
  'widget';
  const { palette, fontSizes, fillParent, WidgetRoot, StyledText, LargeNumber, Logo } = parts;
  const { exam, caption, detail, message } = viewModel;
  const contentModifiers = [fillParent('topLeading'), padding({ horizontal: 15, vertical: 14 })];

  if (!exam) {
    return (
      <WidgetRoot tone="inverse">
        <VStack alignment="leading" spacing={0} modifiers={[padding({ top: 3 })].concat(contentModifiers)}>
          <Logo />
          <Spacer minLength={4} />
          <StyledText
            text={message}
            size={fontSizes.title}
            color={palette.inverse.text}
            weight="semibold"
            maxLines={3}
            minScale={0.8}
          />
        </VStack>
      </WidgetRoot>
    );
  }

  const colors = palette[exam.tone];
  return (
    <WidgetRoot tone={exam.tone}>
      <VStack alignment="leading" spacing={0} modifiers={contentModifiers}>
        <StyledText text={caption} size={fontSizes.caption} color={colors.textSecondary} weight="semibold" />
        <LargeNumber text={exam.countdown} size={54} color={colors.accent} />
        <Spacer minLength={3} />
        <VStack alignment="leading" spacing={2} modifiers={[layoutPriority(1)]}>
          <StyledText text={exam.title} size={fontSizes.title} color={colors.text} weight="semibold" maxLines={2} />
          <StyledText text={detail} size={fontSizes.caption} color={colors.textSecondary} minScale={0.7} />
        </VStack>
      </VStack>
    </WidgetRoot>
  );
}
