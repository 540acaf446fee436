import { useNavigation } from '@react-navigation/native';
import { useData } from '../../context/DataContext';
import { Sheet } from '../common/Sheet';
import { SessionDetail } from './SessionDetail';

/** `sheet` is the result of useSheet, with a session as its item. */
export function SessionDetailSheet({ sheet }) {
  const navigation = useNavigation();
  const { timetable } = useData();
  // The Exam switch changes the session while the sheet is open.
  const session = sheet.item && timetable.sessions.find(({ id }) => id === sheet.item.id);
  if (!session) return null;

  function openProfessorColors() {
    sheet.closeSheetThen(() => navigation.navigate('ProfessorColors', { professor: session.professor }));
  }

  return (
    <Sheet sheet={sheet}>
      <SessionDetail session={session} onColorPress={openProfessorColors} />
    </Sheet>
  );
}
