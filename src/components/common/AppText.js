import { Text } from 'react-native';
import { useTranslator } from '../../i18n/TranslatorContext';
import { useTheme } from '../../theme/ThemeContext';
import { getMaxFontScale, TEXT_STYLES } from '../../theme/typography';

/** `variant` is a key of TEXT_STYLES, and `color` is the name of a color token. */
export function AppText({ variant = 'body', color = 'text', style, ...textProps }) {
  const { colors } = useTheme();
  const { language } = useTranslator();
  const textStyle = TEXT_STYLES[language][variant];

  return (
    <Text
      lineBreakStrategyIOS="hangul-word"
      maxFontSizeMultiplier={getMaxFontScale(textStyle)}
      style={[textStyle, { color: colors[color] }, style]}
      {...textProps}
    />
  );
}
