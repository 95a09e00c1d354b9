/** Backgrounds and inks, as CSS. */
export interface Palette {
  wall: string;
  bars: string;
  field: string;
  left: string;
  right: string;
  leftInk: string;
  rightInk: string;
  /** Names, stamps and receipts. */
  faint: string;
  faintOnRight?: string;
}

export interface Look {
  /** In the bubble's corner, beside it, or on a line of their own when some time has passed. */
  stamps: 'inside' | 'beside' | 'between';
  /** What stands by the other person's bubbles. */
  sender?: 'avatar' | 'avatarAndName';
  fontSize: number;
  radius: number;
  padding: string;
  widest: string;
  /** Korean lines may break in the middle of a word. */
  breaksWords?: true;
  light: Palette;
  dark: Palette;
}

function palette(wall: string, bars: string, left: string, right: string, ink: string): Palette {
  const faint = ink === '#000' ? '#6f7780' : '#98a0a6';
  return { wall, bars, field: left, left, right, leftInk: ink, rightInk: ink, faint };
}

const light = (wall: string, bars: string, left: string, right: string): Palette =>
  palette(wall, bars, left, right, '#000');
const dark = (wall: string, bars: string, left: string, right: string): Palette =>
  palette(wall, bars, left, right, '#f2f2f2');

function doodles(ink: string, ground: string): string {
  const svg = `<svg xmlns='http://www.w3.org/2000/svg' width='90' height='80' fill='none' stroke='${ink}' stroke-width='1.3'><circle cx='16' cy='18' r='11'/><path d='M44 8h26v18h-14l-8 7v-7h-4zM10 50l12 20 12-20zM52 62q8-22 16 0t16 0M11 15h3m5 0h3m-11 7q5 5 10 0'/></svg>`;
  return `url("data:image/svg+xml,${encodeURIComponent(svg)}") ${ground}`;
}

const WHITE_ON_RIGHT = { rightInk: '#fff', faintOnRight: '#ffffffb0' };
const BLACK_ON_RIGHT = { rightInk: '#000' };
const VIOLET = 'linear-gradient(#b332d7, #5b51d8 60%, #3797f0) fixed';

/** After the messengers' default themes. */
export const LOOKS = {
  iMessage: {
    stamps: 'between',
    fontSize: 17,
    radius: 18,
    padding: '7px 12px',
    widest: '72%',
    light: { ...light('#fff', '#f7f7f7', '#e9e9eb', '#1b8cfe'), ...WHITE_ON_RIGHT, field: '#fff' },
    dark: { ...dark('#000', '#121212', '#262629', '#0a84ff'), ...WHITE_ON_RIGHT, field: '#000' },
  },
  whatsApp: {
    stamps: 'inside',
    fontSize: 16,
    radius: 10,
    padding: '5px 9px 6px',
    widest: '82%',
    breaksWords: true,
    light: light(doodles('#e0d8cb', '#efeae2'), 'transparent', '#fff', '#d9fdd3'),
    dark: dark(doodles('#1a242a', '#0b141a'), 'transparent', '#202c33', '#005c4b'),
  },
  kakaoTalk: {
    stamps: 'beside',
    sender: 'avatarAndName',
    fontSize: 15,
    radius: 13,
    padding: '7px 11px',
    widest: '68%',
    breaksWords: true,
    light: { ...light('#bacee0', '#bacee0', '#fff', '#fee500'), faint: '#556677' },
    dark: { ...dark('#080808', '#080808', '#2a2a2a', '#fee500'), ...BLACK_ON_RIGHT },
  },
  line: {
    stamps: 'beside',
    sender: 'avatar',
    fontSize: 15,
    radius: 17,
    padding: '8px 12px',
    widest: '68%',
    light: { ...light('#8cabd9', '#8cabd9', '#fff', '#6de67b'), faint: '#3d5170' },
    dark: { ...dark('#111', '#111', '#3a3a3a', '#86d97b'), ...BLACK_ON_RIGHT },
  },
  telegram: {
    stamps: 'inside',
    fontSize: 16,
    radius: 16,
    padding: '6px 11px',
    widest: '84%',
    light: {
      ...light(
        doodles('#00000022', ', linear-gradient(150deg, #d3d88d, #6ba587)'),
        '#fff',
        '#fff',
        '#effedd',
      ),
      faint: '#a1aab3',
      faintOnRight: '#62ac55',
    },
    dark: { ...dark('#0e1621', '#17212b', '#1e2c3a', '#2b5278'), faintOnRight: '#7da8d3' },
  },
  instagram: {
    stamps: 'between',
    sender: 'avatar',
    fontSize: 15,
    radius: 20,
    padding: '9px 13px',
    widest: '70%',
    light: { ...light('#fff', '#fff', '#efefef', VIOLET), ...WHITE_ON_RIGHT },
    dark: { ...dark('#000', '#000', '#262626', VIOLET), ...WHITE_ON_RIGHT },
  },
  messenger: {
    stamps: 'between',
    sender: 'avatar',
    fontSize: 16,
    radius: 18,
    padding: '8px 12px',
    widest: '70%',
    light: { ...light('#fff', '#fff', '#f0f0f0', '#0866ff'), ...WHITE_ON_RIGHT },
    dark: { ...dark('#000', '#000', '#303030', '#0866ff'), ...WHITE_ON_RIGHT },
  },
  signal: {
    stamps: 'inside',
    fontSize: 16,
    radius: 18,
    padding: '7px 12px',
    widest: '78%',
    light: { ...light('#fbfcff', '#edf0f6', '#e7ebf3', '#2c6bed'), ...WHITE_ON_RIGHT },
    dark: { ...dark('#1b1c1f', '#272a31', '#303133', '#2c6bed'), ...WHITE_ON_RIGHT },
  },
  samsungMessages: {
    stamps: 'beside',
    fontSize: 17,
    radius: 20,
    padding: '9px 14px',
    widest: '72%',
    breaksWords: true,
    light: light('#fcfcfc', '#fcfcfc', '#ececec', '#cfe3fb'),
    dark: dark('#010101', '#010101', '#2d2d30', '#2f5d9e'),
  },
} satisfies Record<string, Look>;
