import { toIsoDateTime } from '@wellmet/core';
import type { AccountContext } from '../account/account-context';
import { recordInteraction } from './record-interaction';

/** Adds a call or message to the meetup log. Unlike a meetup, it never joins the active event. */
export async function logFollowUp(
  account: AccountContext,
  connectionId: string,
  note: string,
): Promise<void> {
  const { clock, random } = account.services;
  const date = toIsoDateTime(clock.getNowMs());
  // The idempotent write is first, so that a retry after a failure logs one entry.
  await recordInteraction(account, connectionId, date);
  await account.records.meetups.save({ id: random.createUuid(), connectionId, date, note });
}
