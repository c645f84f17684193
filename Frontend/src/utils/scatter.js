/** A stable pseudo-random number in [0, 1), so that decorations never move between renders. */
export function getScatterValue(index, channel) {
  const value = Math.sin(index * 127.1 + channel * 311.7) * 43758.5453;
  return value - Math.floor(value);
}
