import { StyleSheet, Text } from 'react-native';
import { useTranslator } from '../../i18n/TranslatorContext';
import { useTheme } from '../../theme/ThemeContext';
import { scaleTextStyle, TEXT_STYLES } from '../../theme/typography';

/** `variant` is a key of TEXT_STYLES, and `color` is the name of a color token. */
export function AppText({ variant = 'body', color = 'text', maxFontScale, style, ...textProps }) {
  const { colors, fontScale } = useTheme();
  const { language } = useTranslator();
  const textStyle = StyleSheet.flatten([TEXT_STYLES[language][variant], { color: colors[color] }, style]);

  return (
    <Text
      allowFontScaling={false}
      lineBreakStrategyIOS="hangul-word"
      style={scaleTextStyle(textStyle, fontScale, maxFontScale)}
      {...textProps}
    />
  );
}
