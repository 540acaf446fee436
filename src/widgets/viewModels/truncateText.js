const MAX_TEXT_LENGTH = 60;

/** Bounds text from the spreadsheet, which is repeated in many timeline entries. Never splits a surrogate pair. */
export function truncateText(text) {
  if (text.length <= MAX_TEXT_LENGTH) return text;
  return `${text.slice(0, MAX_TEXT_LENGTH - 1).replace(/[\uD800-\uDBFF]$/, '')}…`;
}
