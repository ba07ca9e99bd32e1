import { darkColors, lightColors } from './colors';

function calculateLuminance(hex: string) {
  const [red, green, blue] = hex.match(/\w\w/g).map((pair) => {
    const value = parseInt(pair, 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

const TEXT_ON_SURFACE = [
  ...['text', 'secondaryText', 'primary', 'positive', 'negative', 'warning'].flatMap((text) =>
    ['background', 'card', 'sheet'].map((surface) => [text, surface])
  ),
  ['text', 'divider'],
  ['secondaryText', 'primaryTint'],
  ['onPrimary', 'primaryFill'],
  ['positive', 'positiveFill'],
  ['negative', 'negativeFill'],
  ['warning', 'warningFill'],
  ['onOverlay', 'overlay'],
  ['overlayAction', 'overlay'],
];

test.each([
  ['light', lightColors],
  ['dark', darkColors],
])('all text of the %s theme has a contrast of 4.5', (_name, colors) => {
  const failingPairs = TEXT_ON_SURFACE.filter((pair) => {
    const luminances = pair.map((name) => calculateLuminance(colors[name]) + 0.05);
    return Math.max(...luminances) / Math.min(...luminances) < 4.5;
  });

  expect(failingPairs).toEqual([]);
});
