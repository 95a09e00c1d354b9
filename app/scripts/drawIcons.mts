// Draws the icons in assets/ and public/. Usage: npx tsx app/scripts/drawIcons.mts
import { chromium } from '@playwright/test';
import { join } from 'node:path';
import { findChromium } from '../../e2e/support/chromium';
import { GRADIENTS, PALETTES } from '../src/constants/palette';

const { onBrand, sideAOnHero, accent } = PALETTES.light;

/** One pan of the scales, holding a heart in its side's colour. */
const pan = (x: number, color: string): string => `
  <g transform="translate(${x} 0)">
    <path d="M0 40C-17 29-12 16-5.5 16-2.5 16 0 18.5 0 21 0 18.5 2.5 16 5.5 16 12 16 17 29 0 40Z" fill="${color}"/>
    <path d="M-13 45H13M0 45V57" stroke="${onBrand}" stroke-width="4.5" stroke-linecap="round"/>
  </g>`;

const scales = (size: number): string => `
  <g transform="translate(50 50) scale(${size}) translate(-50 -50)">
    ${pan(26, sideAOnHero)}${pan(74, accent)}
    <path d="M26 57H74M50 59 39 79H61Z" fill="${onBrand}" stroke="${onBrand}" stroke-width="4.5" stroke-linecap="round" stroke-linejoin="round"/>
  </g>`;

const ground = (cornerRadius: number): string => `
  <linearGradient id="hero" x2="1" y2="1">
    <stop stop-color="${GRADIENTS.hero[0]}"/><stop offset="1" stop-color="${GRADIENTS.hero[1]}"/>
  </linearGradient>
  <rect width="100" height="100" rx="${cornerRadius}" fill="url(#hero)"/>`;

const PICTURES = [
  { file: 'assets/icon.png', pixels: 1024, drawing: ground(0) + scales(0.82) },
  // Android may crop this to a circle of three fifths of its width.
  { file: 'assets/adaptive-icon.png', pixels: 1024, drawing: scales(0.56) },
  { file: 'assets/favicon.png', pixels: 96, drawing: ground(22) + scales(1) },
  { file: 'assets/mark.png', pixels: 512, drawing: scales(0.85) },
  { file: 'public/icon-192.png', pixels: 192, drawing: ground(0) + scales(0.82) },
  { file: 'public/icon-512.png', pixels: 512, drawing: ground(0) + scales(0.72) },
];

const browser = await chromium.launch({ executablePath: findChromium() });
for (const { file, pixels, drawing } of PICTURES) {
  const page = await browser.newPage({ viewport: { width: pixels, height: pixels } });
  await page.setContent(
    `<body style="margin:0"><svg viewBox="0 0 100 100" display="block">${drawing}</svg>`,
  );
  await page.screenshot({
    path: join(import.meta.dirname, '..', file),
    omitBackground: true,
  });
}
await browser.close();
