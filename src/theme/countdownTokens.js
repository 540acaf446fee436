const REGULAR_TOKENS = {
  fill: 'inverse',
  count: 'countdownText',
  text: 'onInverse',
  secondaryText: 'onInverseSecondary',
};
const EXAM_DAY_TOKENS = { fill: 'exam', count: 'onExam', text: 'onExam', secondaryText: 'onExam' };

/** Returns the names of the color tokens of a countdown surface. */
export function getCountdownTokens(daysLeft) {
  return daysLeft === 0 ? EXAM_DAY_TOKENS : REGULAR_TOKENS;
}
