import { DAY_MS } from '@wellmet/core';
import { jumpClock } from '../../browser/world-driver';
import type { WeekendContext } from './weekend-context';

const PLACE_NAME = 'Café Lumen';

export async function takeNotes({ ada, capture }: WeekendContext) {
  await ada.press('Connections');
  await capture(ada, 'connections');
  await ada.press(/^Add notes/);
  await ada.fill('Notes', 'Wants the slides from the gripper talk.');
  await capture(ada, 'evening-notes');
  await ada.press('Next');
  await ada.fill('Notes', '来月、東京で会う。');
  await ada.press('Next');
  await ada.fill('Notes', 'تبحث عن مهندس روبوتات.');
  await capture(ada, 'evening-notes-arabic');
  await ada.press('Back');
}

export async function setReminder({ ada, capture }: WeekendContext) {
  await ada.fill('Search connections', 'Lindqvist');
  await ada.press('Ben Lindqvist');
  await ada.press('Set reminder');
  await ada.press('Weekly');
  await ada.fill('Reminder note', 'Send the slides');
  await capture(ada, 'reminder');
  await ada.press('Save reminder');
  await capture(ada, 'reminder-saved');
  await ada.press('Add to contacts');
  await ada.frame.getByText('Added to your contacts').click();
  await ada.press('Back');
}

export async function recommendPerson({ ada, ben, capture }: WeekendContext) {
  await ada.fill('Search connections', 'Maximiliana');
  await ada.press(/^Maximiliana/);
  await capture(ada, 'long-name');
  await ada.press('Recommend');
  await ada.fill('Reason', 'She has run three field trials, and is hiring a designer.');
  await ada.press('Pick who gets it');
  await ada.fill('Search people', 'Lindqvist');
  await ada.press('Ben Lindqvist');
  await ada.press('Show code');
  await capture(ada, 'recommendation-code');
  await ben.press('Scan a code');
  await ben.waitForText(/^Vouches for/);
  await capture(ben, 'recommendation-received');
  await ben.press('Keep recommendation');
  await ben.press('Back');
  await ada.press('Done');
  await ada.press('Back');
  await ada.press('Clear search');
}

export async function sharePlace({ ada, ben, capture }: WeekendContext) {
  await ada.press('Places');
  await ada.press('Tag Here');
  await ada.fill('Name', PLACE_NAME);
  await capture(ada, 'tag-place');
  await ada.press('Tag this place');
  await ada.waitForText(`Tagged ${PLACE_NAME}`);
  await capture(ada, 'place-tagged');
  await ada.press(PLACE_NAME);
  await ada.press('Share');
  await ada.press('Show code');
  await ben.press('Scan a code');
  await ben.press('See my places');
  await ada.press('Done');
  await ada.press('Back');
}

export async function playGame({ ada, ben, capture }: WeekendContext) {
  await ben.press('Home');
  await ben.press(/^Discoverable/);
  await ada.press('Arcade');
  await ada.press('Box Claim');
  await ada.waitForText('Ben Lindqvist');
  await capture(ada, 'players');
  await ada.press('Invite Ben Lindqvist');
  await ben.press('Play');
  await ada.waitForText('20 boxes left');
  await capture(ada, 'game');
  await ben.press('Back');
  await ben.press('Leave game');
  await ada.waitForText('Opponent left');
  await capture(ada, 'opponent-left');
  await ada.press('Done');
  await ada.press('Back');
}

export async function receiveReminder({ page, ada, capture }: WeekendContext) {
  await jumpClock(page, 2 * DAY_MS);
  await page.getByText('Follow up with Ben Lindqvist').click();
  await ada.waitForText('View card first');
  await capture(ada, 'reminder-due');
  await ada.press('Done');
  await capture(ada, 'reminder-done');
  await ada.press('Back');
}
