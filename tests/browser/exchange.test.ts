import { launchChromium } from '@wellmet/dev/browser/chromium';
import { openPreview } from '@wellmet/dev/browser/open-preview';
import { createPhoneDriver, type PhoneDriver } from '@wellmet/dev/browser/phone-driver';
import { PREVIEW_URL } from '@wellmet/dev/scripts/servers';
import type { Browser } from 'playwright-core';
import { afterAll, beforeAll, expect, it } from 'vitest';

let browser: Browser;
beforeAll(async () => {
  browser = await launchChromium();
});
afterAll(() => browser.close());

async function signIn(phone: PhoneDriver, headline: string) {
  await phone.press('I am 18 or older');
  await phone.press('Sign in with Apple');
  await phone.fill('Headline', headline);
  await phone.press('Save');
  await phone.waitForText('No one nearby yet');
}

it('swaps cards offline by decoding the drawn code, and keeps them across a reload', async () => {
  const { page, getPhone, pageErrors } = await openPreview(browser, { phoneCount: 2 });
  const [ada, ben] = [getPhone(0), getPhone(1)];
  await signIn(ada, 'Robotics engineer');
  await signIn(ben, 'Product designer');
  for (const { handle } of [ada, ben]) {
    await handle.evaluate(({ fakes }) => fakes.networkStatus.setMode('offline'));
  }
  // Only Metro stays reachable, because the reload needs the bundle.
  await page.context().route(
    (url) => url.origin !== PREVIEW_URL,
    (route) => route.abort('internetdisconnected'),
  );

  await ben.press('Turn on and show my code');
  await ada.press(/^Discoverable/);
  await ada.press('Ben Lindqvist');
  await ada.waitForText('Product designer');
  await ben.waitForText('Robotics engineer');

  await page.reload({ timeout: 120_000 });
  for (const [phoneIndex, headline] of ['Product designer', 'Robotics engineer'].entries()) {
    const phone = await createPhoneDriver(page, phoneIndex);
    await phone.press('Connections');
    await phone.waitForText(headline);
  }
  expect(pageErrors).toEqual([]);
});
