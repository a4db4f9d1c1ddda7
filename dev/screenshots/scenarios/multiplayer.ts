import { createGameRandom } from '@wellmet/core';
import { findOddLabel } from '../../browser/find-odd-label';
import type { PhoneDriver } from '../../browser/phone-driver';
import type { Scenario, ScenarioContext } from '../scenario';

const LONG_NAME = 'Maximiliana-Theodora Wolfeschlegelstein 山田';
const LINE_COUNT = 49;
const RESULT_DELAY_MS = 600;

interface Players extends Pick<ScenarioContext, 'capture'> {
  ada: PhoneDriver;
  ben: PhoneDriver;
}

export const scenario: Scenario = {
  phoneCount: 2,
  async run({ getPhone, capture }) {
    const players = { ada: getPhone(0), ben: getPhone(1), capture };
    await pairPhones(players);
    await playBoxClaim(players);
    await playOddShapeDuel(players);
  },
};

async function pairPhones({ ada, ben, capture }: Players) {
  await ada.seed({ isPro: true, hasPhoto: true });
  await ben.seed({ hasPhoto: true, card: { themeId: 'lagoon' } });
  await ada.press('Arcade');
  await ada.scrollToText('With someone nearby');
  await capture(ada, 'tiles');
  await ada.press('Box Claim');
  await capture(ada, 'introduction');
  await ada.press('Find players');
  await capture(ada, 'searching');
  await ben.press(/^Discoverable/);
  await ada.waitForText('1 person nearby');
  await capture(ada, 'players');

  await ada.press('Invite Ben Lindqvist');
  await ben.waitForText('wants to play Box Claim');
  await capture(ada, 'waiting');
  await capture(ben, 'invitation');
  await ben.press('Play');
  await ada.waitForText('Ben needs Pro to play');
  await capture(ada, 'needs-pro');
  await ben.press('Start 7-day free trial');
  await ada.press('Play');
}

/** A locator's `click` would scroll the screen, because the outer targets extend past its edge. */
async function tapFreeLine({ frame }: PhoneDriver, freeLineIndex: number) {
  const box = await frame
    .getByLabel(/line: free$/)
    .nth(freeLineIndex)
    .boundingBox();
  if (!box) throw new Error(`no line at freeLineIndex ${freeLineIndex}`);
  await frame.page().mouse.click(box.x + box.width / 2, box.y + box.height / 2);
}

async function playBoxClaim({ ada, ben, capture }: Players) {
  const random = createGameRandom(3, 1);
  await ada.waitForText('Your turn');
  await capture(ada, 'boxes-new');

  for (let drawnCount = 0; drawnCount < LINE_COUNT; drawnCount += 1) {
    const isAdasTurn = await ada.frame.getByText('Your turn').isVisible();
    const [mover, watcher] = isAdasTurn ? [ada, ben] : [ben, ada];
    if (drawnCount === 34) {
      await capture(mover, 'boxes-own-turn');
      await capture(watcher, 'boxes-other-turn');
    }
    const freeLineIndex = random.getInteger(0, LINE_COUNT - drawnCount - 1);
    await tapFreeLine(mover, freeLineIndex);
    await watcher.frame
      .getByLabel(/line: drawn$/)
      .nth(drawnCount)
      .waitFor();
  }

  await ben.press('Rematch');
  await ada.frame.waitForTimeout(RESULT_DELAY_MS);
  await capture(ada, 'boxes-result');
  await capture(ben, 'boxes-rematch-requested');
  await ada.press('Accept rematch');
  await ada.press('Back');
  await capture(ada, 'leave');
  await ada.press('Leave game');
  await ben.waitForText('Opponent left');
  await capture(ben, 'opponent-left');
  await ada.press('Back');
}

/** Waits for the round's grid, and returns the labels of its odd shape and of another one. */
async function readShapeGrid(phone: PhoneDriver, roundIndex: number) {
  await phone.waitForText(`Round ${roundIndex + 1} · first to 7`);
  await phone.waitForText('Which one is different?');
  const labels = await phone.frame
    .getByLabel(/^Row \d/)
    .evaluateAll((cells) => cells.map((cell) => cell.ariaLabel ?? ''));
  const oddLabel = findOddLabel(labels);
  return { oddLabel, wrongLabel: labels.find((label) => label !== oddLabel) ?? '' };
}

async function playOddShapeDuel({ ada, ben, capture }: Players) {
  await ben.seed({ card: { displayName: LONG_NAME } });
  await ben.press(/^Discoverable/);
  await ada.press('Odd Shape Duel');
  await ada.waitForText(LONG_NAME);
  await capture(ada, 'players-long-name');
  await ada.press(`Invite ${LONG_NAME}`);
  await ben.press('Play');
  await capture(ada, 'duel-countdown');

  for (const [roundIndex, winner] of [ada, ben, ada, ada, ben, ada, ada, ada, ada].entries()) {
    const { oddLabel, wrongLabel } = await readShapeGrid(winner, roundIndex);
    if ([0, 3, 4, 6, 7].includes(roundIndex)) await capture(ada, `duel-round-${roundIndex + 1}`);
    if (roundIndex === 1) {
      await ada.press(wrongLabel);
      await capture(ada, 'duel-wrong-tap');
    }
    await winner.press(oddLabel);
    if (roundIndex === 2) await capture(ada, 'duel-point');
  }
  await ben.waitForText('Ada wins');
  await ada.frame.waitForTimeout(RESULT_DELAY_MS);
  await capture(ada, 'duel-won');
  await capture(ben, 'duel-lost');
}
