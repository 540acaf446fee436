// A `font` is `{ family, size, letterSpacing, ascent, descent }` with lengths in pixels.
import { createBox, moveBox } from './elements';

const SOFT_HYPHEN = '\u00AD';
const WIDTH_TOLERANCE = 0.01;
const INK_PRECISION = 10;

let canvasContext = null;

function measureLine(line, font) {
  canvasContext ??= document.createElement('canvas').getContext('2d');
  canvasContext.font = `${font.size}px "${font.family}"`;
  canvasContext.letterSpacing = `${font.letterSpacing}px`;
  canvasContext.textRendering = 'geometricPrecision';
  return canvasContext.measureText(line);
}

/** Returns the visible text of a line: a soft hyphen shows only at the end. */
function formatLine(segments) {
  return segments
    .join('')
    .replace(/\u00AD$/, '-')
    .replaceAll(SOFT_HYPHEN, '')
    .trimEnd();
}

/** Removes the segments of one line from the start of `segments`. Splits a segment that is wider than a line. */
function takeLine(segments, fitsLine) {
  const lineSegments = [];
  if (!fitsLine(formatLine([segments[0]]))) segments.splice(0, 1, ...segments[0]);
  do {
    lineSegments.push(segments.shift());
  } while (
    segments.length > 0 &&
    !lineSegments.at(-1).endsWith('\n') &&
    fitsLine(formatLine([...lineSegments, segments[0]]))
  );
  return lineSegments;
}

function ellipsizeLine(segments, fitsLine) {
  const characters = [...formatLine(segments).split('\n')[0]];
  while (characters.length > 0 && !fitsLine(`${characters.join('')}…`)) characters.pop();
  return `${characters.join('').trimEnd()}…`;
}

/** Breaks `text` greedily at the matches of `breakPattern`, and ellipsizes line number `maxLines`. */
export function layoutText(text, { font, maxWidth, maxLines, breakPattern }) {
  const fitsLine = (line) => measureLine(line, font).width <= maxWidth + WIDTH_TOLERANCE;
  const segments = text.split(breakPattern).filter(Boolean);
  const lines = [];
  while (segments.length > 0 && lines.length < maxLines) {
    const lineSegments = takeLine(segments, fitsLine);
    const isEllipsized = lines.length === maxLines - 1 && segments.length > 0;
    lines.push(isEllipsized ? ellipsizeLine([...lineSegments, ...segments], fitsLine) : formatLine(lineSegments));
  }
  return {
    text,
    font,
    lines,
    isTruncated: segments.length > 0,
    width: Math.max(0, ...lines.map((line) => measureLine(line, font).width)),
    height: Math.max(1, lines.length) * (font.ascent + font.descent),
  };
}

/** The returned element contains an empty `[data-ink]` box with the bounds of the glyphs. */
function paintLine(line, font) {
  const height = font.ascent + font.descent;
  const metrics = measureLine(line, font);
  // The canvas rounds glyph bounds to whole pixels, so they are measured at a multiple of the font size.
  const bounds = measureLine(line, { ...font, size: font.size * INK_PRECISION });
  const inkAscent = bounds.actualBoundingBoxAscent / INK_PRECISION;
  const inkHeight = inkAscent + bounds.actualBoundingBoxDescent / INK_PRECISION;
  const ink = createBox({ width: metrics.width, height: inkHeight });
  ink.dataset.ink = line;

  // SVG text is positioned by its baseline, with no rounding to whole pixels.
  const [svg, glyphs] = ['svg', 'text'].map((name) => document.createElementNS('http://www.w3.org/2000/svg', name));
  Object.assign(svg.style, { position: 'absolute', width: '100%', height: '100%', overflow: 'visible' });
  Object.assign(glyphs.style, {
    font: `${font.size}px "${font.family}"`,
    letterSpacing: `${font.letterSpacing}px`,
    fill: 'currentColor',
    textRendering: 'geometricPrecision',
    whiteSpace: 'pre',
  });
  glyphs.setAttribute('y', font.ascent);
  glyphs.textContent = line;
  svg.append(glyphs);
  return createBox({ width: metrics.width, height }, {}, [svg, moveBox(ink, 0, font.ascent - inkAscent)]);
}

/** Paints a result of `layoutText`. `alignment` is 0 for leading and 0.5 for centered lines. */
export function paintText(textLayout, { color, alignment }) {
  const { text, font, lines, width, isTruncated } = textLayout;
  const lineElements = lines.map((line, index) =>
    moveBox(
      paintLine(line, font),
      (width - measureLine(line, font).width) * alignment,
      index * (font.ascent + font.descent),
    ),
  );
  const element = createBox(textLayout, { color }, lineElements);
  if (isTruncated) element.dataset.truncated = text;
  return element;
}
