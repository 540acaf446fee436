import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { utils, write } from 'xlsx';
import { countDaysBetween } from '../../src/timetable/dates';

/** Returns a cell that holds `date` as spreadsheets do: a serial number with a date format. */
export function createDateCell(date, { format = 'm/d', date1904 = false } = {}) {
  return { t: 'n', v: countDaysBetween(date1904 ? '1904-01-01' : '1899-12-30', date), z: format };
}

/** Returns the bytes of a workbook. A sheet is `{ rows, name, merges, isHidden }`, of which only `rows` is required. */
export function writeWorkbook(sheets, { bookType = 'xlsx', date1904 = false } = {}) {
  const workbook = utils.book_new();
  sheets.forEach(({ rows, name, merges = [], isHidden = false }, index) => {
    const worksheet = { ...utils.aoa_to_sheet(rows), '!merges': merges.map(utils.decode_range) };
    utils.book_append_sheet(workbook, worksheet, name);
    utils.book_set_sheet_visibility(workbook, index, Number(isHidden));
  });
  workbook.Workbook.WBProps = { date1904 };
  return new Uint8Array(write(workbook, { type: 'array', bookType, bookSST: true, compression: true }));
}

/** Returns a copy of the .xlsx file `bytes` in which `editXml` has rewritten the part at `path`. */
export function editPart(bytes, path, editXml) {
  const parts = unzipSync(bytes);
  const xml = strFromU8(parts[path]);
  const editedXml = editXml(xml);
  if (editedXml === xml) throw new Error(`editXml did not change part ${path}`);
  return zipSync({ ...parts, [path]: strToU8(editedXml) });
}
