import type { Frame, JSHandle, Locator, Page } from 'playwright-core';
import type { NetworkMode } from '../fakes/fake-network';
import type { PreviewPhone, PreviewSeed } from '../preview/preview-host';

const PRESSABLE_ROLES = ['tab', 'switch', 'checkbox', 'radio', 'link'] as const;

/** Operates one phone of the browser preview as a user does. */
export interface PhoneDriver {
  frame: Frame;
  /** The PreviewPhone in the page: `handle.evaluate((phone) => phone.fakes…)`. */
  handle: JSHandle<PreviewPhone>;
  /** Signs in, stores `seed` and waits for Home. */
  seed(seed?: PreviewSeed): Promise<void>;
  /** Presses the control whose accessible name is `name`. */
  press(name: string | RegExp): Promise<void>;
  fill(label: string, text: string): Promise<void>;
  waitForText(text: string | RegExp): Promise<void>;
  /** Scrolls `text` to the top of its scroll view. */
  scrollToText(text: string | RegExp): Promise<void>;
  /** Shows the open camera a code that no other phone displays. */
  scanText(text: string): Promise<void>;
  setNetworkMode(mode: NetworkMode): Promise<void>;
}

export async function createPhoneDriver(page: Page, phoneIndex: number): Promise<PhoneDriver> {
  const handle = (await page.waitForFunction(
    (index) => window.previewHost?.phones.getState()[index],
    phoneIndex,
    { timeout: 180_000 },
  )) as JSHandle<PreviewPhone>;
  const frame = page.frame(`phone-${phoneIndex}`);
  if (!frame) throw new Error(`no frame for phoneIndex ${phoneIndex}`);

  /** Inactive tabs stay laid out, under an aria-hidden ancestor. */
  const findOnScreen = (locator: Locator) =>
    locator.and(frame.locator(':not([aria-hidden="true"] *)')).filter({ visible: true }).last();
  const findText = (text: string | RegExp) => findOnScreen(frame.getByText(text, { exact: true }));
  const findControl = (name: string | RegExp) =>
    PRESSABLE_ROLES.reduce(
      (locator, role) => locator.or(frame.getByRole(role, { name, exact: true })),
      frame.getByRole('button', { name, exact: true }),
    ).last();

  return {
    frame,
    handle,
    async seed(seed = {}) {
      await handle.evaluate(
        (phone, json) => phone.restartApp(JSON.parse(json)),
        JSON.stringify(seed),
      );
      await findControl('Home').waitFor();
    },
    press: (name) => findControl(name).click(),
    fill: (label, text) =>
      findOnScreen(frame.getByRole('textbox', { name: label, exact: true })).fill(text),
    waitForText: (text) => findText(text).waitFor(),
    scrollToText: (text) => findText(text).evaluate((element) => element.scrollIntoView()),
    async scanText(text) {
      await page.waitForFunction((phone) => phone.fakes.qrScanner.mountedProps.size > 0, handle);
      await handle.evaluate((phone, code) => phone.fakes.qrScanner.getProps().onScan(code), text);
    },
    setNetworkMode: (mode) =>
      handle.evaluate(({ fakes }, newMode) => fakes.networkStatus.setMode(newMode), mode),
  };
}
