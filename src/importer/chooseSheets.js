import { DAYS_PER_WEEK } from '../timetable/dates';

const STUDENT_GROUP = /\d ?학년(?!도)|[본예]과? ?\d|[a-z\d] ?[반조]|(?:year|group|class) ?[a-z\d]\b/;

function createSheetEntry(sheet) {
  const days = sheet.grids.flatMap((grid) => grid.days);
  return {
    sheet,
    dates: new Set(days.map((day) => day.date)),
    isEmpty: days.every((day) => day.cells.length === 0),
    studentGroup: STUDENT_GROUP.exec(sheet.searchName)?.[0] ?? null,
  };
}

/** Consecutive months or blocks may both print the week in which they meet. That is not an overlap. */
function hasOverlap(first, second) {
  if (first === second) return false;
  let sharedCount = 0;
  for (const date of first.dates) if (second.dates.has(date)) sharedCount += 1;
  if (sharedCount === 0) return false;

  const unsharedCount = Math.min(first.dates.size, second.dates.size) - sharedCount;
  return sharedCount > DAYS_PER_WEEK || unsharedCount <= DAYS_PER_WEEK || first.studentGroup !== second.studentGroup;
}

/** An empty grid over the dates of a filled one is a template. */
function removeTemplates(entries) {
  return entries.filter(
    (entry) => !entry.isEmpty || !entries.some((other) => !other.isEmpty && hasOverlap(entry, other)),
  );
}

/** Puts each entry into the first option that is for the same student group and does not have its dates yet. */
function groupIntoOptions(entries) {
  const options = [];
  for (const entry of entries) {
    const option = options.find((members) =>
      members.every((member) => member.studentGroup === entry.studentGroup && !hasOverlap(member, entry)),
    );
    if (option) option.push(entry);
    else options.push([entry]);
  }
  return options;
}

/**
 * Returns `{ sheetOptions, sheetName, sheets }`, where `sheets` form one term. Sheets whose dates overlap are
 * alternatives, each named by its first sheet. A sheet with no overlap and no student group is in every alternative.
 */
export function chooseSheets(sheets, preferredName) {
  const entries = removeTemplates(sheets.filter((sheet) => sheet.grids.length > 0).map(createSheetEntry));
  const overlapping = new Set(entries.filter((entry) => entries.some((other) => hasOverlap(entry, other))));
  if (overlapping.size === 0) return { sheetOptions: [], sheetName: null, sheets: entries.map(({ sheet }) => sheet) };

  const isAlternative = (entry) => overlapping.has(entry) || entry.studentGroup !== null;
  const options = groupIntoOptions(entries.filter(isAlternative));
  const sheetOptions = options.map((members) => members[0].sheet.name);
  const chosenIndex = Math.max(0, sheetOptions.indexOf(preferredName));
  const chosenEntries = entries.filter((entry) => !isAlternative(entry) || options[chosenIndex].includes(entry));
  return { sheetOptions, sheetName: sheetOptions[chosenIndex], sheets: chosenEntries.map(({ sheet }) => sheet) };
}
