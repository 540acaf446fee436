import { DECORATION_ALPHAS } from '../theme';

const HATCH_PITCH = 8;
const DOT_PITCH = 6.5;

function listOffsets(length, pitch) {
  return Array.from({ length: Math.ceil(length / pitch) }, (_, index) => (index + 0.5) * pitch);
}

function drawHatch(color, width, height) {
  const lines = listOffsets(width + height, HATCH_PITCH).map((x) => `M${x} 0l${-height} ${height}`);
  return `<path d="${lines.join('')}" stroke="${color}" stroke-width="1.1"/>`;
}

function drawDots(color, width, height) {
  const circles = listOffsets(height, DOT_PITCH).flatMap((y) =>
    listOffsets(width, DOT_PITCH).map((x) => `<circle cx="${x}" cy="${y}" r="0.9"/>`),
  );
  return `<g fill="${color}">${circles.join('')}</g>`;
}

/** Returns an SVG document of `size` that is filled with `pattern` ('hatch' or 'dots') in `color` ('#RRGGBB'). */
export function createPatternSvg(pattern, color, size) {
  const width = Math.ceil(size.width);
  const height = Math.ceil(size.height);
  const opacity = (parseInt(DECORATION_ALPHAS[pattern], 16) / 255).toFixed(2);
  const shapes = pattern === 'hatch' ? drawHatch(color, width, height) : drawDots(color, width, height);
  const dimensions = `width="${width}" height="${height}" viewBox="0 0 ${width} ${height}"`;
  return `<svg xmlns="http://www.w3.org/2000/svg" ${dimensions}><g opacity="${opacity}">${shapes}</g></svg>`;
}
