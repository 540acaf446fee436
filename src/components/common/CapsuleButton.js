import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE, RADII } from '../../theme/tokens';
import { MAX_FONT_SCALES } from '../../theme/typography';
import { AppText } from './AppText';
import { Card } from './Card';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** A compact button with a full-size touch target. `fill` and `color` are names of color tokens. */
export function CapsuleButton({ label, icon, fill = 'surface', color = 'primary', ...touchableProps }) {
  return (
    <Touchable label={label} style={styles.target} {...touchableProps}>
      <Card fill={fill} style={styles.capsule}>
        {icon && <Icon name={icon} color={color} size={17} />}
        <AppText
          variant="secondaryStrong"
          color={color}
          numberOfLines={1}
          maxFontScale={MAX_FONT_SCALES.display}
          style={styles.label}
        >
          {label}
        </AppText>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center', maxWidth: '100%', minHeight: MIN_TOUCH_SIZE },
  capsule: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minWidth: MIN_TOUCH_SIZE,
    minHeight: 36,
    paddingHorizontal: 13,
    borderRadius: RADII.capsule,
  },
  label: { flexShrink: 1 },
});
