// Prints the sheet of every widget state for the variant that is given as JSON in the first argument.
import { buildStateRows, serializeSheet } from './sheets';

const variant = JSON.parse(process.argv[2]);
process.stdout.write(
  serializeSheet(buildStateRows(variant), variant.language, { padding: '20px', background: '#8B8377' }),
);
