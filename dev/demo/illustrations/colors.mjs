// Colours are `#rrggbb` strings.

/** Returns red, green and blue, each from 0 to 1. */
export function parseColor(color) {
  return [...Buffer.from(color.slice(1), 'hex')].map((byte) => byte / 255);
}

function mapChannels(color, callback) {
  const bytes = parseColor(color).map((value, index) => Math.round(callback(value, index) * 255));
  return `#${Buffer.from(bytes).toString('hex')}`;
}

/** Also raises the saturation, as in the shadows of translucent food. `amount` is 0 to 1. */
export function darkenColor(color, amount) {
  return mapChannels(color, (value) => value ** (1 + 3 * amount) * (1 - 0.5 * amount));
}

export function lightenColor(color, amount) {
  return mapChannels(color, (value) => 1 - (1 - value) ** (1 + 1.5 * amount) * (1 - 0.3 * amount));
}

/** `ratio` is the share of `secondColor`, from 0 to 1. */
export function mixColors(firstColor, secondColor, ratio) {
  const secondChannels = parseColor(secondColor);
  return mapChannels(firstColor, (value, index) => value + (secondChannels[index] - value) * ratio);
}
