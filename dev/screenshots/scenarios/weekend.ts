import type { Scenario } from '../scenario';
import { meetPeopleWithoutApp, swapInHall, swapWithBen } from '../weekend/conference';
import { deleteAllData, exportConnections, moveToNewPhone } from '../weekend/data-transfer';
import {
  playGame,
  receiveReminder,
  recommendPerson,
  setReminder,
  sharePlace,
  takeNotes,
} from '../weekend/follow-up';
import { resetPermissions, setUpCard, startEventOffline, startTrial } from '../weekend/preparation';

const STEPS = [
  setUpCard,
  startTrial,
  startEventOffline,
  swapWithBen,
  swapInHall,
  meetPeopleWithoutApp,
  takeNotes,
  setReminder,
  recommendPerson,
  sharePlace,
  playGame,
  receiveReminder,
  exportConnections,
  moveToNewPhone,
  deleteAllData,
];

/** A new user's conference weekend, from the first launch to the deletion of the account. */
export const scenario: Scenario = {
  phoneCount: 3,
  async run({ page, getPhone, capture }) {
    const context = { page, capture, ada: getPhone(0), ben: getPhone(1), newPhone: getPhone(2) };
    await resetPermissions(context.ada);
    await resetPermissions(context.newPhone);
    await context.ben.seed({ isPro: true, hasPhoto: true, card: { themeId: 'lagoon' } });
    for (const runStep of STEPS) await runStep(context);
  },
};
