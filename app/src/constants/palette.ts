const shared = {
  accent: '#F59E0B',
  onAccent: '#0F172A',
  onBrand: '#FFFFFF',
  onBrandSoft: '#CFE3EE',
  glass: 'rgba(255, 255, 255, 0.12)',
  glassLine: 'rgba(255, 255, 255, 0.22)',
  sideAOnHero: '#8AD6F0',
  sideBOnHero: '#FCD34D',
  sideB: '#F59E0B',
  dangerFill: '#B91C1C',
};

const light = {
  ...shared,
  page: '#F8FAFC',
  card: '#FFFFFF',
  inset: '#F1F5F9',
  line: '#E2E8F0',
  /** Edges of controls, at 3:1 against a card. */
  outline: '#7C8BA1',
  scrim: 'rgba(15, 23, 42, 0.5)',
  text: '#0F172A',
  textSoft: '#475569',
  placeholder: '#5F6E84',
  /** As a fill, under `onBrand`. Text and icons take `brandText`. */
  brand: '#0B4D64',
  brandText: '#0B4D64',
  brandTint: '#E0EEF4',
  sideA: '#0E6B8C',
  good: '#047857',
  goodTint: '#D1FAE5',
  warning: '#A84D08',
  warningTint: '#FEF3C7',
  bad: '#B91C1C',
  badTint: '#FEE2E2',
  violet: '#6D28D9',
  violetTint: '#EDE9FE',
};

export type Palette = typeof light;
export type ColorName = keyof Palette;

const dark: Palette = {
  ...shared,
  page: '#0F0F1A',
  card: '#1E1E2E',
  inset: '#2A2A3C',
  line: '#3A3A4C',
  outline: '#75809A',
  scrim: 'rgba(0, 0, 0, 0.65)',
  text: '#E2E8F0',
  textSoft: '#94A3B8',
  placeholder: '#8B9AB0',
  brand: '#0E6B8C',
  brandText: '#5CC0E0',
  brandTint: '#14323F',
  sideA: '#5CC0E0',
  good: '#6EE7B7',
  goodTint: '#10352B',
  warning: '#FCD34D',
  warningTint: '#3B2F12',
  bad: '#FCA5A5',
  badTint: '#411C22',
  violet: '#C4B5FD',
  violetTint: '#2F2655',
};

export const PALETTES = { light, dark };

export const GRADIENTS = {
  hero: ['#0B4D64', '#002873'],
  /** Continues the hero's top edge under the status bar. */
  heroEdge: ['#0B4D64', '#053A6C'],
  bubble: ['#0E6B8C', '#0B4D64'],
} as const;

/** Pairs of text and ground that keep a contrast of 4.5 in both schemes. */
export const TONES = {
  neutral: { text: 'textSoft', tint: 'inset' },
  brand: { text: 'brandText', tint: 'brandTint' },
  good: { text: 'good', tint: 'goodTint' },
  warning: { text: 'warning', tint: 'warningTint' },
  bad: { text: 'bad', tint: 'badTint' },
  violet: { text: 'violet', tint: 'violetTint' },
} as const satisfies Record<string, { text: ColorName; tint: ColorName }>;
export type Tone = keyof typeof TONES;

export const SIDE_TONES = { A: 'brand', B: 'warning' } as const;
