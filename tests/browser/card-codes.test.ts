import { launchChromium } from '@wellmet/dev/browser/chromium';
import { openPreview } from '@wellmet/dev/browser/open-preview';
import { LONG_CARD } from '@wellmet/dev/sample-data/sample-cards';
import { expect, it, onTestFinished } from 'vitest';

it('decodes the drawn vCard code of a long card with a photo on another phone', async () => {
  const browser = await launchChromium();
  onTestFinished(() => browser.close());
  const { getPhone } = await openPreview(browser, { phoneCount: 2 });
  const [ada, ben] = [getPhone(0), getPhone(1)];
  await ada.seed({ card: { ...LONG_CARD, displayName: 'Zoë 山田' }, hasPhoto: true });
  await ben.seed();

  for (const name of ['Profile', 'My QR', 'Contact']) await ada.press(name);
  for (const name of ['Profile', 'My QR', 'Scan their code']) await ben.press(name);
  await ben.waitForText('Their card');

  expect(await ben.frame.getByRole('heading').allTextContents()).toContain('Zoë 山田');
});
