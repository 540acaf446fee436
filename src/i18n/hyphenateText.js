import { hyphenateSync } from 'hyphen/en-us';

/** Inserts soft hyphens into the Latin words of `text` that have at least `minWordLength` letters. */
export function hyphenateText(text, minWordLength) {
  return hyphenateSync(text, { minWordLength, html: false });
}
