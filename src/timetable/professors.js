import { groupItems } from './groupItems';

/** Returns `{ name, sessions }` for each professor, by descending session count and then by name. */
export function listProfessors(sessions) {
  const sessionsByProfessor = groupItems(sessions, (session) => session.professor);
  sessionsByProfessor.delete(null);
  return [...sessionsByProfessor]
    .map(([name, professorSessions]) => ({ name, sessions: professorSessions }))
    .sort((left, right) => right.sessions.length - left.sessions.length || (left.name < right.name ? -1 : 1));
}

/** `professorColors` is a list of `{ professor, colorHex }`. Returns the colorHex of `professor`, or null. */
export function findProfessorColor(professorColors, professor) {
  return professorColors.find((entry) => entry.professor === professor)?.colorHex ?? null;
}

/** Returns a copy of `professorColors` in which `professor` has `colorHex`, or no entry when `colorHex` is null. */
export function replaceProfessorColor(professorColors, professor, colorHex) {
  const otherEntries = professorColors.filter((entry) => entry.professor !== professor);
  return colorHex ? [...otherEntries, { professor, colorHex }] : otherEntries;
}
