const TOLERANCE = 0.6;

/** The dot pattern on iOS is a text that is clipped by design. */
const DOT_PATTERN = /^•+$/;

function containsRect(outer, inner) {
  const overflows = [
    outer.left - inner.left,
    outer.top - inner.top,
    inner.right - outer.right,
    inner.bottom - outer.bottom,
  ];
  return Math.max(...overflows) <= TOLERANCE;
}

function intersectsRect(first, second) {
  const width = Math.min(first.right, second.right) - Math.max(first.left, second.left);
  const height = Math.min(first.bottom, second.bottom) - Math.max(first.top, second.top);
  return width > TOLERANCE && height > TOLERANCE;
}

function isClipped({ element, rect }) {
  for (let ancestor = element.parentElement; ancestor; ancestor = ancestor.parentElement) {
    if (ancestor.style.overflow === 'hidden' && !containsRect(ancestor.getBoundingClientRect(), rect)) return true;
  }
  return false;
}

function removeBreaks(text) {
  return text.replace(/[\s\u00AD-]/g, '');
}

/** Describes each text in `widgetElement` that is clipped, overlaps another, or is ellipsized and not in `userTexts`. */
export function findDefects(widgetElement, userTexts) {
  const lines = [...widgetElement.querySelectorAll('[data-ink]')]
    .map((element) => ({ element, text: element.dataset.ink, rect: element.getBoundingClientRect() }))
    .filter((line) => !DOT_PATTERN.test(line.text));
  const overlapsEarlierLine = (line, index) =>
    lines.slice(0, index).some((other) => intersectsRect(line.rect, other.rect));
  const truncatableTexts = new Set(userTexts.map(removeBreaks));
  const truncatedLabels = [...widgetElement.querySelectorAll('[data-truncated]')]
    .map((element) => element.dataset.truncated)
    .filter((text) => !truncatableTexts.has(removeBreaks(text)));
  return [
    ...lines.filter(isClipped).map((line) => `clipped: ${line.text}`),
    ...lines.filter(overlapsEarlierLine).map((line) => `overlapping: ${line.text}`),
    ...truncatedLabels.map((text) => `truncated: ${text}`),
  ];
}
