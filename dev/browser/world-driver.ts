import { encodeWellmetQr } from '@wellmet/core';
import type { Page } from 'playwright-core';
import type { PhoneDriver } from './phone-driver';

/** Moves the clock of every phone forward. */
export function jumpClock(page: Page, durationMs: number): Promise<void> {
  return page.evaluate((jumpMs) => window.previewHost.world.clock.jump(jumpMs), durationMs);
}

/** Sets the number of hall phones, and waits until `phone` shows a bubble for each. */
export async function fillHallAround(phone: PhoneDriver, phoneCount: number): Promise<void> {
  const page = phone.frame.page();
  await page.getByLabel('Other people nearby').selectOption(String(phoneCount));
  // Reading one peer's name and photo takes 1.7 s of link time, so the clock runs fast meanwhile.
  const timer = await page.evaluate(() =>
    window.setInterval(() => window.previewHost.world.clock.jump(200), 20),
  );
  const lastBubble = phone.frame.getByTestId('peer-bubble').nth(phoneCount - 1);
  await lastBubble.waitFor({ timeout: 120_000 });
  await page.evaluate((timerId) => window.clearInterval(timerId), timer);
}

/** Opens My QR on a hall phone. Returns its owner's name and the text of the code. */
export async function showHallCode(page: Page, phoneIndex: number) {
  const { displayName, payload } = await page.evaluate(async (index) => {
    const phone = (await window.previewHost.hallPhones)[index];
    phone?.nearby.codes.startRotation();
    await phone?.nearby.codes.rotateCode();
    return {
      displayName: phone?.fakes.platformSignIn.login?.displayName,
      payload: phone?.nearby.codes.store.getState().payload,
    };
  }, phoneIndex);
  const code = payload && encodeWellmetQr(payload)[0];
  if (!displayName || !code)
    throw new Error(`no hall phone advertises at phoneIndex ${phoneIndex}`);
  return { displayName, code };
}
