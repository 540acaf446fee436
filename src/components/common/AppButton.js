import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from 'react-native-paper';
import { useTheme } from '../../theme/ThemeContext';
import { FONTS, MIN_TOUCH_SIZE, RADII } from '../../theme/tokens';
import { MAX_FONT_SCALES, scaleTextStyle } from '../../theme/typography';
import { Icon } from './Icon';

const VARIANTS = {
  primary: { mode: 'contained', fill: 'primary', content: 'onPrimary', minHeight: 52 },
  tonal: { mode: 'contained', fill: 'primaryContainer', content: 'primary', minHeight: 52 },
  destructive: { mode: 'contained', fill: 'exam', content: 'onExam', minHeight: 52 },
  outlined: { mode: 'outlined', fill: 'surface', content: 'text', minHeight: 50 },
  text: { mode: 'text', content: 'textSecondary', minHeight: MIN_TOUCH_SIZE },
};

export function AppButton({ variant = 'primary', label, icon, isDisabled = false, isLoading = false, onPress }) {
  const { colors, fontScale, pressedStyle } = useTheme();
  const [isPressed, setIsPressed] = useState(false);
  const { mode, fill, content, minHeight } = VARIANTS[variant];

  return (
    <View collapsable={false} style={isPressed && !isDisabled && pressedStyle}>
      <Button
        mode={mode}
        buttonColor={colors[fill]}
        textColor={colors[content]}
        icon={icon && (() => <Icon name={icon} size={20} color={isDisabled ? 'textSecondary' : content} />)}
        disabled={isDisabled}
        loading={isLoading}
        accessibilityLabel={label}
        maxFontSizeMultiplier={1}
        style={styles.button}
        contentStyle={{ minHeight }}
        labelStyle={scaleTextStyle(styles.label, fontScale, MAX_FONT_SCALES.display)}
        onPressIn={() => setIsPressed(true)}
        onPressOut={() => setIsPressed(false)}
        onPress={onPress}
      >
        {label}
      </Button>
    </View>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: RADII.button },
  label: { fontFamily: FONTS.semibold, fontSize: 16, lineHeight: 22 },
});
