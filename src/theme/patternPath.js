const HATCH_SPACING = 8;
const DOT_SPACING = 7;

export const PATTERN_STROKES = {
  hatch: { strokeWidth: 1, strokeOpacity: 0.2 },
  dots: { strokeWidth: 2, strokeOpacity: 0.24 },
};

function listOffsets(length, spacing) {
  return Array.from({ length: Math.ceil(length / spacing) }, (_, index) => (index + 0.5) * spacing);
}

/** Returns SVG path data that covers `width` × `height` with `pattern`. A dot is a short stroke with round caps. */
export function createPatternPath(pattern, width, height) {
  if (pattern === 'hatch') {
    return listOffsets(width + height, HATCH_SPACING)
      .map((x) => `M${x} 0l${-height} ${height}`)
      .join('');
  }
  return listOffsets(height, DOT_SPACING)
    .flatMap((y) => listOffsets(width, DOT_SPACING).map((x) => `M${x} ${y}h0.01`))
    .join('');
}
