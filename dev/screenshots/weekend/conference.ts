import { formatCardVCard } from '@wellmet/core';
import { fillHallAround, showHallCode } from '../../browser/world-driver';
import { createSampleConnections } from '../../sample-data/sample-connections';
import type { WeekendContext } from './weekend-context';

const HALL_PHONE_COUNT = 20;
const SCANNED_BADGE_COUNT = 5;
const TYPED_NAMES = [
  'Mei from the gripper booth',
  'نور الهدى حداد',
  '山田 さくら',
  'Maximiliana Wolfeschlegelstein-Hausenberger 山田 🚀',
];

export async function swapWithBen({ ada, ben, capture }: WeekendContext) {
  await ada.press('Turn on and show my code');
  await capture(ada, 'bluetooth-permission');
  await ada.press('Continue');
  await ben.press(/^Discoverable/);
  await ben.press('Ada Okafor');
  await ada.waitForText('Just swapped');
  await capture(ada, 'first-card');
  await ada.press('Back');
  await ben.press('Back');
  await ben.press(/^Discoverable/);
}

export async function swapInHall({ page, ada, capture }: WeekendContext) {
  await fillHallAround(ada, HALL_PHONE_COUNT);
  await capture(ada, 'hall');
  for (let phoneIndex = 0; phoneIndex < HALL_PHONE_COUNT; phoneIndex += 1) {
    const { displayName, code } = await showHallCode(page, phoneIndex);
    await ada.press(displayName);
    if (phoneIndex === 0) {
      await capture(ada, 'camera-permission');
      await ada.press('Continue');
    }
    await ada.scanText(code);
    await ada.waitForText('Add a note');
    await ada.press('Back');
  }
  await capture(ada, 'hall-all-met');
  await page.getByLabel('Other people nearby').selectOption('0');
}

export async function meetPeopleWithoutApp({ ada, capture }: WeekendContext) {
  await ada.press('Show my code');
  await ada.press('Contact');
  for (const name of TYPED_NAMES) {
    await ada.press('Add who you met');
    await ada.fill('Name', name);
    await ada.press('Save connection');
  }
  await capture(ada, 'contact-code');
  await ada.press('Back');

  for (const { cardSnapshot } of createSampleConnections(SCANNED_BADGE_COUNT, 0, 'badges')) {
    await ada.press('Scan a code');
    await ada.scanText(formatCardVCard(cardSnapshot));
    await ada.fill('Notes', 'Scanned their badge at lunch.');
    await ada.press('Save connection');
    await ada.waitForText('Where you met');
    await ada.press('Back');
  }
  await capture(ada, 'home-after-meeting');
  await ada.press(/^Event Mode is on/);
  await capture(ada, 'directory');
  await ada.press('Back');
}
