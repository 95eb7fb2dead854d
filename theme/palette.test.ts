import { darkPalette, lightPalette } from './palette';

function calculateLuminance(hex) {
  const [red, green, blue] = hex.match(/\w\w/g).map(pair => {
    const channel = parseInt(pair, 16) / 255;
    return channel <= 0.04045
      ? channel / 12.92
      : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(a, b) {
  const luminances = [a, b].map(hex => calculateLuminance(hex) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

const ACCENTS = ['brand', 'success', 'warning', 'danger'];
const TEXT_PAIRS = [
  ...['strong', 'plain', 'muted', ...ACCENTS].flatMap(text =>
    ['page', 'card', 'well'].map(background => [text, background]),
  ),
  ...ACCENTS.map(accent => [accent, `${accent}-tint`]),
  ...['strong', ...ACCENTS].map(fill => ['inverse', fill]),
];

test.each([
  ['light', lightPalette],
  ['dark', darkPalette],
])('every %s text pair has a contrast of at least 4.5', (_name, palette) => {
  expect(
    TEXT_PAIRS.filter(
      ([text, background]) =>
        calculateContrast(palette[text], palette[background]) < 4.5,
    ),
  ).toEqual([]);
});
