import { join } from 'node:path';
import { chromium } from '@playwright/test';
import { chromiumLaunchOptions } from '../dev/chromium';
import { MARK_SEATS, MARK_SVG } from '../mobile-app/design-system/mark';
import { colors } from '../mobile-app/design-system/tokens/colors';

const ASSETS = join(import.meta.dirname, '../mobile-app/assets');
const PIN_POINTS = 18;

interface Picture {
  file: string;
  pixels: number;
  svg: string;
}

/** Frames a drawing that is on the mark's 100 by 100 grid. A negative margin crops it. */
function framed(drawing: string, margin = 0): string {
  const side = 100 + 2 * margin;
  return `<svg viewBox="${-margin} ${-margin} ${side} ${side}">${drawing}</svg>`;
}

function pinAtEachDensity(name: string, fill: string, cornerRadius: number): Picture[] {
  const svg = framed(
    `<rect x="8" y="8" width="84" height="84" rx="${cornerRadius}" fill="${fill}" stroke="${colors.text}" stroke-width="12"/>`,
  );
  return ['', '@2x', '@3x'].map((suffix, position) => ({
    file: `pins/${name}${suffix}.png`,
    pixels: PIN_POINTS * (position + 1),
    svg,
  }));
}

const PICTURES: Picture[] = [
  // iOS rounds the corners itself, and the App Store refuses an icon with transparency.
  {
    file: 'icon.png',
    pixels: 1024,
    svg: framed(`<rect width="100" height="100" fill="${colors.accentFill}"/>${MARK_SEATS}`),
  },
  // Launchers crop it to a circle 61% as wide. Being one colour, it is the monochrome icon too.
  { file: 'adaptive-icon.png', pixels: 1024, svg: framed(MARK_SEATS, 28) },
  { file: 'notification-icon.png', pixels: 96, svg: framed(MARK_SEATS, -17) },
  { file: 'splash.png', pixels: 1024, svg: MARK_SVG },
  ...pinAtEachDensity('pickup', colors.accent, 42),
  ...pinAtEachDensity('destination', colors.red, 8),
];

const browser = await chromium.launch(chromiumLaunchOptions());
const page = await browser.newPage();
for (const { file, pixels, svg } of PICTURES) {
  await page.setViewportSize({ width: pixels, height: pixels });
  await page.setContent(`<body style="margin: 0; display: grid">${svg}</body>`);
  await page.screenshot({ path: join(ASSETS, file), omitBackground: true });
}
await browser.close();
console.log(`Drew ${PICTURES.length} pictures in mobile-app/assets.`);
