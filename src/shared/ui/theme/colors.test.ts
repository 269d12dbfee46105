import {darkColors, lightColors, type ColorName} from './colors';

const MIN_CONTRAST = 4.5;

const TEXT_PAIRS: [ColorName, ColorName][] = [
  ['text', 'background'],
  ['text', 'surfaceRaised'],
  ['textSecondary', 'background'],
  ['textSecondary', 'surface'],
  ['primary', 'background'],
  ['primary', 'primaryContainer'],
  ['success', 'successContainer'],
  ['warning', 'warningContainer'],
  ['error', 'errorContainer'],
  ['neutral', 'neutralContainer'],
  ['onFill', 'primaryFill'],
  ['onFill', 'gradientStart'],
  ['onFill', 'successFill'],
  ['onFill', 'errorFill'],
];

/** Computes the WCAG 2 relative luminance of a #RRGGBB colour. */
function computeLuminance(color: string): number {
  const [red, green, blue] = [1, 3, 5].map(offset => {
    const channel = parseInt(color.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045
      ? channel / 12.92
      : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrast(first: string, second: string): number {
  const luminances = [first, second].map(computeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('%s theme', (_name, colors) => {
  test.each(TEXT_PAIRS)('%s on %s meets WCAG AA', (text, background) => {
    expect(
      computeContrast(colors[text], colors[background]),
    ).toBeGreaterThanOrEqual(MIN_CONTRAST);
  });
});
