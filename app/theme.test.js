import { colors, sources, tones } from './theme';

// As WCAG 2 defines it.
function luminance(hex) {
  const [red, green, blue] = hex.match(/\w\w/g).map((pair) => {
    const level = parseInt(pair, 16) / 255;
    return level <= 0.04045 ? level / 12.92 : ((level + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

const inks = ['text', 'muted', 'dim', 'accent', 'critical', 'warning', 'good'].map(
  (name) => colors[name],
);

test.each([
  ...[colors.canvas, colors.card, colors.well].flatMap((ground) =>
    inks.map((ink) => [ink, ground]),
  ),
  ...Object.values(tones).flatMap(({ color, wash }) =>
    [color, colors.muted].map((ink) => [ink, wash]),
  ),
  ...Object.values(sources).map(({ onFill, fill }) => [onFill, fill]),
  [colors.onAccent, colors.accent],
])('%s on %s has a contrast of 4.5', (ink, ground) => {
  const [darker, lighter] = [luminance(ink), luminance(ground)].sort((a, b) => a - b);
  expect((lighter + 0.05) / (darker + 0.05)).toBeGreaterThanOrEqual(4.5);
});
