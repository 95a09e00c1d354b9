import { GRADIENTS, PALETTES, TONES, type ColorName } from './palette';

function luminance(hex: string) {
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const channel = parseInt(hex.slice(1 + index * 2, 3 + index * 2), 16) / 255;
    return (
      sum + weight * (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4)
    );
  }, 0);
}

function contrast(...pair: [string, string]) {
  const levels = pair.map((hex) => luminance(hex) + 0.05);
  return Math.max(...levels) / Math.min(...levels);
}

const TEXTS: ColorName[] = ['text', 'placeholder', ...Object.values(TONES).map(({ text }) => text)];
const PAIRS = [
  ...TEXTS.flatMap((text) => ['page', 'card', 'inset'].map((ground) => [text, ground])),
  ...Object.values(TONES).flatMap(({ text, tint }) => [
    [text, tint],
    ['text', tint],
    ['brandText', tint],
  ]),
  ['onBrand', 'brand'],
  ['onBrand', 'dangerFill'],
  ['onAccent', 'accent'],
] as [ColorName, ColorName][];

test.each(Object.entries(PALETTES))('%s text keeps a contrast of 4.5', (_scheme, colors) => {
  expect(
    PAIRS.filter(([text, ground]) => !(contrast(colors[text], colors[ground]) >= 4.5)),
  ).toEqual([]);
  for (const text of [colors.onBrandSoft, colors.sideAOnHero, colors.sideBOnHero]) {
    for (const ground of GRADIENTS.hero) expect(contrast(text, ground)).toBeGreaterThanOrEqual(4.5);
  }
});
