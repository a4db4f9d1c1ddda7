import path from 'node:path';
import { DEFAULT_CARD_THEME, LOGO_GEOMETRY } from '@wellmet/core';
import { launchChromium } from '../browser/chromium';
import { registerCleanup, ROOT_DIRECTORY, runScript } from './processes';

const { base, accent } = DEFAULT_CARD_THEME;

const ICON_BACKGROUND = `radial-gradient(circle at 50% 115%, ${accent}99, ${accent}00 75%), ${base}`;
const APP_ASSETS = 'apps/mobile/assets';
const PAGE_IMAGES = 'apps/functions/src/invite/page/images';
const PASS_IMAGES = 'apps/functions/src/wallet/pass-images';

interface IconOptions {
  filePath: string;
  sizePx: number;
  /** Keeps the mark inside the platform's mask. */
  markScale: number;
  rightColor?: string;
  background?: string;
}

function listPassImages(scale: number): IconOptions[] {
  const suffix = scale === 1 ? '.png' : `@${scale}x.png`;
  return [
    {
      filePath: `${PASS_IMAGES}/icon${suffix}`,
      sizePx: 38 * scale,
      markScale: 0.64,
      background: base,
    },
    { filePath: `${PASS_IMAGES}/logo${suffix}`, sizePx: 50 * scale, markScale: 0.8 },
  ];
}

const ICONS: IconOptions[] = [
  {
    filePath: `${APP_ASSETS}/icon.png`,
    sizePx: 1024,
    markScale: 0.64,
    background: ICON_BACKGROUND,
  },
  { filePath: `${APP_ASSETS}/adaptive-icon.png`, sizePx: 1024, markScale: 0.46 },
  { filePath: `${APP_ASSETS}/splash-icon.png`, sizePx: 640, markScale: 0.7 },
  {
    filePath: `${APP_ASSETS}/notification-icon.png`,
    sizePx: 96,
    markScale: 0.9,
    rightColor: 'white',
  },
  { filePath: `${PAGE_IMAGES}/favicon.png`, sizePx: 48, markScale: 0.75, background: base },
  { filePath: `${PAGE_IMAGES}/logo.png`, sizePx: 660, markScale: 0.58, background: base },
  ...[1, 2, 3].flatMap(listPassImages),
];

runScript(async () => {
  const browser = await launchChromium();
  registerCleanup(() => browser.close());
  const { viewBox, strokeWidth, leftFigure, rightFigure } = LOGO_GEOMETRY;

  for (const { filePath, sizePx, markScale, rightColor = accent, background = 'none' } of ICONS) {
    const page = await browser.newPage({ viewport: { width: sizePx, height: sizePx } });
    await page.setContent(`<body style="margin: 0; height: 100vh; display: grid; place-items: center; background: ${background}">
      <svg width="${sizePx * markScale}" viewBox="${viewBox}" fill="none" stroke-width="${strokeWidth}" stroke-linecap="round" stroke-linejoin="round">
        <path d="${rightFigure}" stroke="${rightColor}"/><path d="${leftFigure}" stroke="white"/>
      </svg></body>`);
    await page.screenshot({
      path: path.join(ROOT_DIRECTORY, filePath),
      omitBackground: true,
    });
  }
});
