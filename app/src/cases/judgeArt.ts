import type { Case, Mode } from '@couple-verdict/contract';

// The judge is a haetae, the horned lion of Korean lore that tells right from wrong. Its colours
// are neither side's. The drawing has no ids or clips, so that a page can hold it many times.
const INK = '#1E2447';
const FUR = '#FFF7EA';
const MANE = '#B7A6E8';
const CURL = '#7F68C9';
const HORN = '#E9C98B';

/** Draws the left half, and its mirror image. */
const paired = (half: string): string => `${half}<g transform="matrix(-1 0 0 1 96 0)">${half}</g>`;

const curl = (x: number, y: number): string =>
  `<circle cx="${x}" cy="${y}" r="9.5" fill="${MANE}"/>
<path d="M${x + 1} ${y - 5.5}a5.5 5.5 0 1 0 0 11a3.4 3.4 0 0 0-1.5-6.4" stroke="${CURL}" stroke-width="1.5"/>`;

const ROBE = `<path d="M16.3 84Q22 72 38 70h20q16 2 21.7 14A48 48 0 0 1 16.3 84z" fill="${INK}"/>
${paired(`<path d="M33 71h7l3 24.7q-4-.4-8-1.5z" fill="${CURL}"/><path d="M43.5 72h4v17l-6.5-1.5z" fill="#FFFFFF"/>`)}`;

const HEAD = `${paired([curl(38, 22), curl(25, 30), curl(28, 65), curl(19, 43), curl(20, 55)].join(''))}
<ellipse cx="48" cy="47" rx="26" ry="25" fill="${MANE}"/>
${paired(`<path d="M25 37q-5-11 1-15q7 0 11 7z" fill="${FUR}"/><path d="M27.5 32q-2-5 0-6.5q3 .5 5 4z" fill="#F3C4C0"/>`)}
<path d="M48 25c16 0 25 10 25 25c0 15-10 23-25 23s-25-8-25-23c0-15 9-25 25-25z" fill="${FUR}"/>
<path d="M42.5 28Q43 15 48 6q5 9 5.5 22q-5.5 3.5-11 0z" fill="${HORN}"/>
<path d="M43.6 22.5q4.4 2 8.8 0M45.2 16q2.8 1.3 5.6 0" stroke="#B98F45" stroke-width="1.2"/>
<path d="M42.5 52q5.5-3 11 0q.5 4-5.5 5.5q-6-1.5-5.5-5.5z" fill="${INK}"/>`;

const LOOKS: Record<Mode, string> = {
  normal: paired(`<ellipse cx="30.5" cy="55" rx="4" ry="2.6" fill="#F8D3CC"/>
<path d="M31.5 38.5q4.5-4 10-1.5" stroke="${CURL}" stroke-width="3"/>
<ellipse cx="37" cy="46" rx="3.2" ry="3.7" fill="${INK}"/><circle cx="37" cy="44.5" r="1.1" fill="#FFFFFF"/>
<path d="M39.7 62.3l1.7 4l2.2-3.4" fill="#FFFFFF" stroke="${INK}" stroke-width="1"/>
<path d="M48 57.5q-.5 5.5-5.5 5.3q-3.5-.2-5.5-3" stroke="${INK}" stroke-width="1.8"/>`),
  blunt: paired(`<path d="M33.5 44.2l7 1.8a3.6 3.6 0 0 1-7-1.8z" fill="${INK}" stroke="${INK}"/>
<path d="M30 38.5q6 0 12.5 3.8" stroke="${INK}" stroke-width="3.6"/>
<path d="M39 63.4l2.2 5l2.2-6" fill="#FFFFFF" stroke="${INK}" stroke-width="1"/>
<path d="M48 57.5v4q-6.5 0-11 3" stroke="${INK}" stroke-width="1.8"/>`),
};

/** Stern only when the ruling is: beside a safety notice the tone is normal, whatever was chosen. */
export function judgeTone({ mode, safety }: Pick<Case, 'mode' | 'safety'>): Mode {
  return safety ? 'normal' : mode;
}

export function judgeArt(tone: Mode): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 96 96">
<circle cx="48" cy="48" r="48" fill="#ECE8F8"/>
<g fill="none" stroke-linecap="round" stroke-linejoin="round">${ROBE}${HEAD}${LOOKS[tone]}</g></svg>`;
}
