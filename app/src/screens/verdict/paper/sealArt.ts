/** Rings and a pair of scales. The screen, the image card and the print each lay a word over it. */
export const SEAL_ART = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100">
<g fill="none" stroke="currentColor" stroke-linecap="round" stroke-linejoin="round">
<circle cx="50" cy="50" r="48" stroke-width="3"/>
<circle cx="50" cy="50" r="43.3" stroke-width="1.6" stroke-dasharray="0.1 4.15"/>
<circle cx="50" cy="50" r="39.5" stroke-width="1"/>
<path stroke-width="2" d="M50 19v28M43 47h14M35 26l15-2 15 2"/>
<path stroke-width="1.2" d="M29 38l6-12 6 12M59 38l6-12 6 12"/>
<path fill="currentColor" d="M28 38h14q-7 8-14 0zM58 38h14q-7 8-14 0z"/>
</g></svg>`;

/** As parts of the seal's size. */
export const SEAL_WORD = { top: 0.54, size: 0.16, lineHeight: 0.2 };
export const SEAL_TILT = '-12deg';
