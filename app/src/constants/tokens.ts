export const space = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 24,
  section: 32,
  page: 48,
} as const;

export const corner = { xs: 6, sm: 10, md: 14, lg: 20, xl: 28, hero: 32, pill: 999 } as const;

export const shadow = {
  low: { boxShadow: '0 1px 4px rgba(15, 23, 42, 0.07)' },
  mid: { boxShadow: '0 4px 12px rgba(15, 23, 42, 0.1)' },
  high: { boxShadow: '0 8px 24px rgba(15, 23, 42, 0.2)' },
} as const;

export const layout = {
  touchTarget: 44,
  columnWidth: 560,
  tabBarHeight: 72,
  tabBarInset: 14,
} as const;

export type FontWeight = 'regular' | 'semibold' | 'bold' | 'heavy';

export const TYPE_SCALE = {
  display: { fontSize: 34, lineHeight: 40, weight: 'heavy' },
  title: { fontSize: 28, lineHeight: 35, weight: 'heavy' },
  heading: { fontSize: 22, lineHeight: 29, weight: 'heavy' },
  subheading: { fontSize: 18, lineHeight: 25, weight: 'bold' },
  body: { fontSize: 16, lineHeight: 24, weight: 'regular' },
  small: { fontSize: 14, lineHeight: 20, weight: 'regular' },
  caption: { fontSize: 12, lineHeight: 17, weight: 'regular' },
  micro: { fontSize: 10, lineHeight: 14, weight: 'regular' },
} as const satisfies Record<string, { fontSize: number; lineHeight: number; weight: FontWeight }>;
export type TextVariant = keyof typeof TYPE_SCALE;

export const MAX_TEXT_SCALE = 2;
