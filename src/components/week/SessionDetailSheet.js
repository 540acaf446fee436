import { useNavigation } from '@react-navigation/native';
import { useData } from '../../context/DataContext';
import { findCurrentSession } from '../../timetable/sessions';
import { Sheet } from '../common/Sheet';
import { SessionDetail } from './SessionDetail';

/** `sheet` is the result of useSheet, with a session as its item. */
export function SessionDetailSheet({ sheet }) {
  const navigation = useNavigation();
  const { timetable } = useData();
  const session = sheet.item && findCurrentSession(timetable.sessions, sheet.item);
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
