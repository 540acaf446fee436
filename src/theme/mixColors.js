const CHANNEL_OFFSETS = [1, 3, 5];

function readChannel(color, offset) {
  return parseInt(color.slice(offset, offset + 2), 16);
}

/** Returns `baseColor` mixed with `ratio` (0 to 1) of `addedColor`. All colors are '#RRGGBB'. */
export function mixColors(baseColor, addedColor, ratio) {
  const channels = CHANNEL_OFFSETS.map((offset) => {
    const value = readChannel(baseColor, offset) * (1 - ratio) + readChannel(addedColor, offset) * ratio;
    return Math.round(value).toString(16).padStart(2, '0');
  });
  return `#${channels.join('').toUpperCase()}`;
}
