/** Returns the first of `items` with the highest score. Each later function in `getScores` breaks the ties so far. */
export function findMaximum(items, ...getScores) {
  let candidates = items;
  for (const getScore of getScores) {
    if (candidates.length < 2) break;
    const scores = candidates.map((item) => getScore(item));
    const highestScore = Math.max(...scores);
    candidates = candidates.filter((_, index) => scores[index] === highestScore);
  }
  return candidates[0];
}
