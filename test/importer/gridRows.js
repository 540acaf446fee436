// Rows from which the tests of grid layouts assemble their sheets.

export const MONDAY = '2026-03-09';
export const TUESDAY = '2026-03-10';
export const NEXT_MONDAY = '2026-03-16';
export const NEXT_TUESDAY = '2026-03-17';
export const HEADER = ['교시', MONDAY, TUESDAY];
export const NEXT_HEADER = ['교시', NEXT_MONDAY, NEXT_TUESDAY];
export const FIRST_LABEL = '1교시 09:00-09:50';
export const SECOND_LABEL = '2교시 10:00-10:50';
export const THIRD_LABEL = '3교시 13:00-13:50';
export const FIRST_ROW = [FIRST_LABEL, '생리학'];
export const SECOND_ROW = [SECOND_LABEL, '', '해부학'];
export const GRID = [HEADER, FIRST_ROW, SECOND_ROW];
