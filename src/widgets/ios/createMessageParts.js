import { Capsule, HStack, Rectangle, UnevenRoundedRectangle, VStack, ZStack } from '@expo/ui/swift-ui';
import {
  background,
  clipShape,
  foregroundStyle,
  frame,
  multilineTextAlignment,
  padding,
} from '@expo/ui/swift-ui/modifiers';

export function createMessageParts(viewModel, { theme, palette, fontSizes, WidgetRoot, StyledText }) {
  'widget';

  function paintShape(color, width, height) {
    return [foregroundStyle(color), frame({ width, height })];
  }

  function Logo() {
    const { ivory, gold, coral } = theme.logoColors;
    return (
      <VStack spacing={1.5}>
        <HStack spacing={1.5}>
          <UnevenRoundedRectangle topLeadingRadius={10} modifiers={paintShape(ivory, 10, 12)} />
          <UnevenRoundedRectangle topTrailingRadius={10} modifiers={paintShape(gold, 10, 12)} />
        </HStack>
        <HStack spacing={1.5}>
          <Rectangle modifiers={paintShape(gold, 10, 8)} />
          <Rectangle modifiers={paintShape(coral, 10, 8)} />
        </HStack>
        <Capsule modifiers={paintShape(ivory, 31, 4.5)} />
        <UnevenRoundedRectangle
          bottomLeadingRadius={4.5}
          bottomTrailingRadius={4.5}
          modifiers={paintShape(gold, 9, 4.5)}
        />
      </VStack>
    );
  }

  /** The app icon above one sentence. */
  function Notice({ text }) {
    const iconModifiers = [
      frame({ width: 54, height: 54 }),
      background(palette.inverse.background),
      clipShape('roundedRectangle', 13),
    ];
    return (
      <VStack spacing={12} modifiers={[padding({ horizontal: 16 })]}>
        <ZStack modifiers={iconModifiers}>
          <Logo />
        </ZStack>
        <StyledText
          text={text}
          size={fontSizes.title}
          color={palette.surface.text}
          weight="semibold"
          maxLines={2}
          modifiers={[multilineTextAlignment('center')]}
        />
      </VStack>
    );
  }

  /** The whole Today or Week widget when it has no day or week to draw. */
  function MessageWidget() {
    return (
      <WidgetRoot tone="surface">
        <Notice text={viewModel.message} />
      </WidgetRoot>
    );
  }

  return { Logo, Notice, MessageWidget };
}
