import path from 'node:path';
import { DEFAULT_CARD_THEME, LOGO_GEOMETRY } from '@wellmet/core';
import { launchChromium } from '../browser/chromium';
import { APP_DIRECTORY } from './example-environment';
import { registerCleanup, runScript } from './processes';

const { base, accent } = DEFAULT_CARD_THEME;

/** `markScale` keeps the mark inside each platform's mask. */
const ICONS = [
  {
    name: 'icon',
    sizePx: 1024,
    markScale: 0.64,
    rightColor: accent,
    background: `radial-gradient(circle at 50% 115%, ${accent}99, ${accent}00 75%), ${base}`,
  },
  { name: 'adaptive-icon', sizePx: 1024, markScale: 0.46, rightColor: accent, background: 'none' },
  { name: 'splash-icon', sizePx: 640, markScale: 0.7, rightColor: accent, background: 'none' },
  {
    name: 'notification-icon',
    sizePx: 96,
    markScale: 0.9,
    rightColor: 'white',
    background: 'none',
  },
];

runScript(async () => {
  const browser = await launchChromium();
  registerCleanup(() => browser.close());
  const { viewBox, strokeWidth, leftFigure, rightFigure } = LOGO_GEOMETRY;

  for (const { name, sizePx, markScale, rightColor, background } of ICONS) {
    const page = await browser.newPage({ viewport: { width: sizePx, height: sizePx } });
    await page.setContent(`<body style="margin: 0; height: 100vh; display: grid; place-items: center; background: ${background}">
      <svg width="${sizePx * markScale}" viewBox="${viewBox}" fill="none" stroke-width="${strokeWidth}" stroke-linecap="round" stroke-linejoin="round">
        <path d="${rightFigure}" stroke="${rightColor}"/><path d="${leftFigure}" stroke="white"/>
      </svg></body>`);
    await page.screenshot({
      path: path.join(APP_DIRECTORY, `assets/${name}.png`),
      omitBackground: true,
    });
  }
});
