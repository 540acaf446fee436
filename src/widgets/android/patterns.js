import { createPatternPath, PATTERN_STROKES } from '../../theme/patternPath';

/** Returns an SVG document of `size` that is filled with `pattern` ('hatch' or 'dots') in `color` ('#RRGGBB'). */
export function createPatternSvg(pattern, color, size) {
  const width = Math.ceil(size.width);
  const height = Math.ceil(size.height);
  const { strokeWidth, strokeOpacity } = PATTERN_STROKES[pattern];
  const stroke = `stroke="${color}" stroke-width="${strokeWidth}" stroke-opacity="${strokeOpacity}" stroke-linecap="round"`;
  const path = `<path d="${createPatternPath(pattern, width, height)}" ${stroke}/>`;
  const dimensions = `width="${width}" height="${height}" viewBox="0 0 ${width} ${height}"`;
  return `<svg xmlns="http://www.w3.org/2000/svg" ${dimensions}>${path}</svg>`;
}
