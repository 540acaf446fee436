import { StyleSheet, View } from 'react-native';
import { useTranslator } from '../../i18n/TranslatorContext';
import { useTheme } from '../../theme/ThemeContext';
import { CELL_FONT_SIZES, MIN_TOUCH_SIZE } from '../../theme/tokens';
import { MAX_FONT_SCALES } from '../../theme/typography';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { StaticRow } from '../common/ListRow';
import { Touchable } from '../common/Touchable';

function Segment({ label, isSelected, onPress }) {
  const { colors } = useTheme();
  return (
    <Touchable role="radio" aria-checked={isSelected} label={label} style={styles.target} onPress={onPress}>
      <View style={[styles.segment, { backgroundColor: isSelected ? colors.text : colors.surfaceMuted }]}>
        <AppText
          variant={isSelected ? 'captionStrong' : 'caption'}
          color={isSelected ? 'surface' : 'text'}
          maxFontScale={MAX_FONT_SCALES.display}
        >
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

export function TextSizeRow({ textSize, onChange }) {
  const { colors } = useTheme();
  const { getText } = useTranslator();
  const title = getText('settings.textSize');

  return (
    <StaticRow leading={<Icon name="type" />} title={title}>
      <View role="radiogroup" aria-label={title} style={styles.group}>
        <View style={[styles.track, { backgroundColor: colors.surfaceMuted }]} />
        {Object.keys(CELL_FONT_SIZES).map((size) => (
          <Segment
            key={size}
            label={getText(`settings.textSizes.${size}`)}
            isSelected={size === textSize}
            onPress={() => onChange(size)}
          />
        ))}
      </View>
    </StaticRow>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', marginVertical: -3, paddingHorizontal: 3 },
  track: { position: 'absolute', top: 4, right: 0, bottom: 4, left: 0, borderRadius: 12 },
  target: { minWidth: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, justifyContent: 'center' },
  segment: { height: 30, alignItems: 'center', justifyContent: 'center', paddingHorizontal: 9, borderRadius: 9 },
});
