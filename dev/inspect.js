// Prints what the importer reads from a spreadsheet, as one JSON object.
import { readFileSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { ImportError } from '../src/importer/ImportError';
import { parseSheets } from '../src/importer/parseSheets';
import { readWorkbook } from '../src/importer/readWorkbook';

const USAGE = 'Usage: npm run --silent inspect -- FILE --today YYYY-MM-DD [--sheet NAME]';
const ISO_DATE = /^\d{4}-\d\d-\d\d$/;

function inspectFile(filePath, options) {
  try {
    const sheets = readWorkbook(new Uint8Array(readFileSync(filePath)));
    console.log(JSON.stringify(parseSheets(sheets, options), null, 2));
  } catch (error) {
    if (!(error instanceof ImportError)) throw error;
    console.log(JSON.stringify({ error: error.code }));
    console.error(error.message);
    process.exitCode = 1;
  }
}

const { positionals, values } = parseArgs({
  allowPositionals: true,
  options: { today: { type: 'string' }, sheet: { type: 'string' } },
});

if (positionals.length === 1 && ISO_DATE.test(values.today) && !Number.isNaN(Date.parse(values.today))) {
  inspectFile(positionals[0], { today: values.today, sheetName: values.sheet });
} else {
  console.error(USAGE);
  process.exitCode = 2;
}
