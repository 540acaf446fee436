import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { ImportError } from './ImportError';
import { MAX_UNZIPPED_BYTES } from './limits';

const XML_PART_PATH = /\.(?:xml|rels)$/i;
const UNUSED_PART_PATH = /^(?:docProps|META-INF|xl\/theme|xl\/drawings)\//;
const WORKSHEET_PATH = /worksheets\/[^/]+\.xml$/i;
const STYLES_PATH = /styles\.xml$/i;

const WORKSHEET_END_TAG = /^<\/(?:\w+:)?worksheet\s*>/;
const HYPERLINK_TAG = /<(?:\w+:)?hyperlink\s[^<>]*>/g;
const CHOICE_TAG = /<\/?mc:Choice\b[^<>]*(?<!\/)>/;

/** SheetJS creates a cell for each address in a hyperlink's range, which is a million cells for a column. */
function removeHyperlinks(xml) {
  const cellDataEnd = Math.max(0, xml.lastIndexOf('sheetData'));
  return xml.slice(0, cellDataEnd) + xml.slice(cellDataEnd).replace(HYPERLINK_TAG, '');
}

/** Hancom Office writes a style as both mc:Choice and mc:Fallback. SheetJS counts both, which shifts style indexes. */
function removeChoiceElements(xml) {
  return xml
    .split(CHOICE_TAG)
    .filter((_, index) => index % 2 === 0)
    .join('');
}

function repairWorksheet(xml, path) {
  // SheetJS reads a truncated worksheet as an empty one.
  if (!WORKSHEET_END_TAG.test(xml.slice(xml.lastIndexOf('</')))) {
    throw new ImportError('notSpreadsheet', `part ${path} has no worksheet end tag`);
  }
  return removeHyperlinks(xml);
}

function repairPart(path, bytes) {
  const isWorksheet = WORKSHEET_PATH.test(path);
  if (!isWorksheet && !STYLES_PATH.test(path)) return bytes;

  const xml = strFromU8(bytes);
  const repairedXml = isWorksheet ? repairWorksheet(xml, path) : removeChoiceElements(xml);
  return repairedXml.length === xml.length ? bytes : strToU8(repairedXml);
}

/** fflate writes no more than an entry's declared size, so an understated size truncates that entry. */
function unzipXmlParts(bytes) {
  let unzippedBytes = 0;
  return unzipSync(bytes, {
    filter: ({ name, originalSize }) => {
      unzippedBytes += originalSize;
      if (unzippedBytes > MAX_UNZIPPED_BYTES) {
        const message = `unzippedBytes ${unzippedBytes} exceeds MAX_UNZIPPED_BYTES ${MAX_UNZIPPED_BYTES}`;
        throw new ImportError('fileTooLarge', message);
      }
      return XML_PART_PATH.test(name) && !UNUSED_PART_PATH.test(name);
    },
  });
}

/** Returns the .xlsx archive `bytes` in a form that is safe for SheetJS: bounded in size, repaired and uncompressed. */
export function repackArchive(bytes) {
  const parts = Object.entries(unzipXmlParts(bytes)).map(([path, partBytes]) => [path, repairPart(path, partBytes)]);
  return zipSync(Object.fromEntries(parts), { level: 0 });
}
