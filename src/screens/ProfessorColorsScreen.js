import { useMemo } from 'react';
import { EmptyState } from '../components/common/EmptyState';
import { Screen, ScreenBody } from '../components/common/Screen';
import { Sheet } from '../components/common/Sheet';
import { StackHeader } from '../components/common/StackHeader';
import { ColorPalette } from '../components/settings/ColorPalette';
import { ProfessorList } from '../components/settings/ProfessorList';
import { useData } from '../context/DataContext';
import { useSheet } from '../hooks/useSheet';
import { useTranslator } from '../i18n/TranslatorContext';
import { listProfessors } from '../timetable/professors';

/** Opens with the palette of `route.params.professor`, when that is given. */
export function ProfessorColorsScreen({ navigation, route }) {
  const { getText } = useTranslator();
  const { timetable } = useData();
  const professors = useMemo(() => listProfessors(timetable.sessions), [timetable]);
  const sheet = useSheet(professors.find(({ name }) => name === route.params?.professor));

  return (
    <Screen>
      <StackHeader title={getText('professorColors.title')} action="back" onPress={navigation.goBack} />
      {professors.length > 0 ? (
        <ProfessorList professors={professors} onProfessorPress={sheet.openSheet} />
      ) : (
        <ScreenBody>
          <EmptyState
            icon="palette"
            tone="primary"
            title={getText('professorColors.empty')}
            paragraphs={[getText('professorColors.emptyHint')]}
          />
        </ScreenBody>
      )}
      <Sheet sheet={sheet}>{sheet.item && <ColorPalette professor={sheet.item} />}</Sheet>
    </Screen>
  );
}
