import { StyleSheet, View } from 'react-native';
import { useData } from '../../context/DataContext';
import { useServices } from '../../context/ServicesContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { formatProfessor } from '../../i18n/formatters';
import { useTranslator } from '../../i18n/TranslatorContext';
import { useTheme } from '../../theme/ThemeContext';
import { CELL_FONT_SIZES, RADII, SPACING, SWATCHES } from '../../theme/tokens';
import { findProfessorColor } from '../../timetable/professors';
import { AppButton } from '../common/AppButton';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { ErrorNotice } from '../common/Notice';
import { Touchable } from '../common/Touchable';
import { SessionBlock } from '../week/SessionBlock';

function Swatch({ name, isSelected, onPress }) {
  const { colors } = useTheme();
  const { getText } = useTranslator();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      label={getText(`professorColors.swatches.${name}`)}
      style={styles.swatchTarget}
      onPress={onPress}
    >
      <View style={[styles.ring, { borderColor: isSelected ? colors.text : colors.surface }]}>
        <View style={[styles.swatch, { backgroundColor: SWATCHES[name] }]}>
          {isSelected && <Icon name="check" color="onInverse" />}
        </View>
      </View>
    </Touchable>
  );
}

/** `professor` is an entry of listProfessors. A choice is saved at once. */
export function ColorPalette({ professor }) {
  const translator = useTranslator();
  const { getText } = translator;
  const { haptics } = useServices();
  const { professorColors, setProfessorColor } = useData();
  const selectedColor = findProfessorColor(professorColors, professor.name);

  const [selectColor, { hasFailed }] = useAsyncAction('setProfessorColor', async (colorHex) => {
    await setProfessorColor(professor.name, colorHex);
    haptics.playConfirmation();
  });

  return (
    <>
      <View style={styles.header}>
        <View style={styles.headerText}>
          <AppText role="heading" variant="sheetTitle">
            {formatProfessor(professor.name, translator)}
          </AppText>
          <AppText variant="secondary" color="textSecondary">
            {getText('professorColors.sessionCount', { count: professor.sessions.length })}
          </AppText>
        </View>
        <View aria-hidden>
          <SessionBlock
            session={professor.sessions[0]}
            professorColor={selectedColor}
            showProfessor
            fontSize={CELL_FONT_SIZES.m}
            width={72}
            height={58}
          />
        </View>
      </View>
      <View role="radiogroup" aria-label={getText('professorColors.title')} style={styles.swatches}>
        {Object.entries(SWATCHES).map(([name, colorHex]) => (
          <Swatch
            key={name}
            name={name}
            isSelected={colorHex === selectedColor}
            onPress={() => selectColor(colorHex)}
          />
        ))}
      </View>
      {hasFailed && <ErrorNotice message={getText('common.changeNotSaved')} />}
      <AppButton
        variant="outlined"
        icon="ban"
        label={getText('professorColors.none')}
        onPress={() => selectColor(null)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap },
  headerText: { flex: 1 },
  swatches: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -7 },
  swatchTarget: { width: '16.66%', aspectRatio: 1, padding: 2 },
  ring: { flex: 1, padding: 3, borderWidth: 2, borderRadius: RADII.capsule },
  swatch: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: RADII.capsule },
});
