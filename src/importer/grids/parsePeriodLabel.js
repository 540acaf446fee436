import { DAY_PARTS, MEALS, PERIOD_WORDS } from '../keywords';
import { createAlternation } from '../text';
import { extractTimes } from '../times';

const MAX_TEXT_LENGTH = 50;
const MAX_PERIOD = 30;

const DAY_PART = createAlternation(DAY_PARTS);
// A meal row often has letter spacing, as in '점 심' or 'L U N C H'.
const MEAL = createAlternation(MEALS.map((meal) => [...meal.replaceAll(' ', '')].join(' ')));
const PERIOD_WORD = createAlternation(PERIOD_WORDS);
const PERIOD = String.raw`(?:제|${PERIOD_WORD})?(\d\d?)(?:st|nd|rd|th)?${PERIOD_WORD}?`;
const LABEL = new RegExp(`^${DAY_PART}?(?:${PERIOD})?${DAY_PART}?(${MEAL})?$`);
const LABEL_START = new RegExp(String.raw`^(?:[\d([<제]|${PERIOD_WORD}|${DAY_PART}|${MEAL})`);
const PUNCTUATION = /[ ()[\]<>.,:/|~∼〜–—−-]|\bto\b/g;
const BARE_NUMBER = /^\(?\d+[.)]?$/;
const SEVERAL_NUMBERS = /\d\D+\d/;
const RANGE_WITHOUT_COLONS = /\b(\d\d?)\.?([0-5]\d) ?[-~–] ?(\d\d?)\.?([0-5]\d)\b/;
const HOUR_RANGE_START = /(^|[ (])(\d\d?) ?[-~–] ?(?=\d\d?시)/;
const DURATION = /\(\d+ ?(?:분|min)\)/;
const PERIOD_RANGE = /^(\d\d?) ?[-~–,] ?\d\d?(?= ?교시)/;

/**
 * Returns `{ period, times, isMeal, isBareNumber }` when `searchText` holds only a period number, times, the name of
 * a meal, or several of these; else null. `period` is null in a label with no number.
 */
export function parsePeriodLabel(searchText) {
  if (searchText.length > MAX_TEXT_LENGTH || !LABEL_START.test(searchText)) return null;
  const { times, remainder } = extractTimes(
    searchText
      .replace(RANGE_WITHOUT_COLONS, '$1:$2-$3:$4')
      .replace(HOUR_RANGE_START, '$1$2시-')
      .replace(PERIOD_RANGE, '$1')
      .replace(DURATION, ''),
  );
  const match = LABEL.exec(remainder.replace(PUNCTUATION, ''));
  if (!match || SEVERAL_NUMBERS.test(remainder)) return null;

  const period = match[1] === undefined ? null : Number(match[1]);
  const isMeal = match[2] !== undefined;
  if (period > MAX_PERIOD || (period === null && !isMeal && times.length === 0)) return null;
  return { period, times, isMeal, isBareNumber: BARE_NUMBER.test(searchText) };
}
