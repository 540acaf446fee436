import { FlatList, StyleSheet } from 'react-native';
import { useData } from '../../context/DataContext';
import { formatProfessor } from '../../i18n/formatters';
import { useTranslator } from '../../i18n/TranslatorContext';
import { SPACING } from '../../theme/tokens';
import { findProfessorColor } from '../../timetable/professors';
import { Card } from '../common/Card';
import { ColorDot } from '../common/ColorDot';
import { Divider } from '../common/Divider';
import { LinkRow } from '../common/LinkRow';

const ROWS_PER_SCREEN = 16;

/** Virtualized, because a real term has up to a few hundred professors. */
export function ProfessorList({ professors, onProfessorPress }) {
  const translator = useTranslator();
  const { professorColors } = useData();

  function renderProfessor({ item: professor }) {
    return (
      <LinkRow
        leading={<ColorDot colorHex={findProfessorColor(professorColors, professor.name)} size={26} />}
        title={formatProfessor(professor.name, translator)}
        titleVariant="bodyStrong"
        value={translator.getText('professorColors.sessionCount', { count: professor.sessions.length })}
        onPress={() => onProfessorPress(professor)}
      />
    );
  }

  return (
    <Card style={styles.card}>
      <FlatList
        data={professors}
        keyExtractor={(professor) => professor.name}
        renderItem={renderProfessor}
        ItemSeparatorComponent={Divider}
        initialNumToRender={ROWS_PER_SCREEN}
        alwaysBounceVertical={false}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexShrink: 1, marginHorizontal: SPACING.screen },
});
