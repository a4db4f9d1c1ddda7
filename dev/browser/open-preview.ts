import { randomUUID } from 'node:crypto';
import type { Browser, Page } from 'playwright-core';
import { PREVIEW_URL } from '../scripts/servers';
import { createPhoneDriver, type PhoneDriver } from './phone-driver';

export interface PreviewOptions {
  phoneCount: number;
  width?: number;
  height?: number;
  deviceScaleFactor?: number;
  /** Requests the bundle without development checks, also from the Metro of `npm run dev`. */
  isOptimized?: boolean;
}

export interface OpenPreview {
  page: Page;
  /** The phones of Ada Okafor, Ben Lindqvist and Cleo Tanaka, by index. */
  getPhone(phoneIndex: number): PhoneDriver;
  /** Uncaught exceptions in any frame. */
  pageErrors: Error[];
  close(): Promise<void>;
}

/** Opens the preview with empty storage and with accounts that the emulators have not seen. */
export async function openPreview(
  browser: Browser,
  { phoneCount, width = 375, height = 740, deviceScaleFactor = 1, isOptimized }: PreviewOptions,
): Promise<OpenPreview> {
  const context = await browser.newContext({
    viewport: { width: phoneCount * (width + 24) + 80, height: height + 120 },
    deviceScaleFactor,
  });
  // tsx wraps named functions in __name(), also in the callbacks that Playwright sends to the page.
  await context.addInitScript('window.__name = (target) => target');
  // Holding Metro's sockets keeps a saved file from reloading the page during a run.
  await context.routeWebSocket(/\/(hot|message)/, () => {});
  if (isOptimized) {
    await context.route(/\.bundle\?/, (route) =>
      route.fallback({ url: route.request().url().replace('dev=true', 'dev=false') }),
    );
  }
  const page = await context.newPage();
  const pageErrors: Error[] = [];
  page.on('pageerror', (error) => pageErrors.push(error));

  const [bundleResponse] = await Promise.all([
    page.waitForResponse(/\.bundle\?/, { timeout: 300_000 }),
    page.goto(`${PREVIEW_URL}/?phones=${phoneCount}&width=${width}&height=${height}`, {
      timeout: 300_000,
    }),
  ]);
  if (!bundleResponse.ok()) {
    const body = await (await fetch(bundleResponse.url())).text();
    throw new Error(
      `Metro responded with status ${bundleResponse.status()}: ${body.slice(0, 1_500)}`,
    );
  }
  if (pageErrors[0]) throw pageErrors[0];

  const phones = await Promise.all(
    Array.from({ length: phoneCount }, (_, index) => createPhoneDriver(page, index)),
  );
  const loginSuffix = randomUUID();
  for (const { handle } of phones) {
    await handle.evaluate(({ fakes: { platformSignIn } }, suffix) => {
      platformSignIn.login &&= {
        ...platformSignIn.login,
        id: `${platformSignIn.login.id}-${suffix}`,
      };
    }, loginSuffix);
  }

  return {
    page,
    pageErrors,
    getPhone(phoneIndex) {
      const phone = phones[phoneIndex];
      if (!phone) throw new Error(`phoneIndex ${phoneIndex} is not below phoneCount ${phoneCount}`);
      return phone;
    },
    close: () => context.close(),
  };
}
