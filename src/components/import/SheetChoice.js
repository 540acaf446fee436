import { StyleSheet, View } from 'react-native';
import { useTranslator } from '../../i18n/TranslatorContext';
import { CapsuleButton } from '../common/CapsuleButton';
import { Section } from '../common/Section';

export function SheetChoice({ sheetOptions, selectedSheetName, onSelect }) {
  const { getText } = useTranslator();
  return (
    <Section title={getText('review.sheet')}>
      <View role="radiogroup" aria-label={getText('review.sheet')} style={styles.options}>
        {sheetOptions.map((sheetName) => {
          const isSelected = sheetName === selectedSheetName;
          return (
            <CapsuleButton
              key={sheetName}
              role="radio"
              aria-checked={isSelected}
              label={sheetName}
              fill={isSelected ? 'text' : 'surface'}
              color={isSelected ? 'surface' : 'text'}
              onPress={() => onSelect(sheetName)}
            />
          );
        })}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8, marginVertical: -4 },
});
