import { isSameJson, parseJson } from '@wellmet/core';
import { createOutgoingCardReader } from '../exchange/outgoing-card';
import { getOwnProfileId } from '../profile/own-profile';
import type { CloudCard } from '../services/cloud-records';
import type { SyncRun } from './sync-run';

function isSameCard(first: CloudCard, second: CloudCard): boolean {
  return (
    first.photoId === second.photoId && isSameJson(parseJson(first.json), parseJson(second.json))
  );
}

/** Call it after the upload, which has revoked the access of deleted and blocked connections. */
export async function publishOwnCard(run: SyncRun): Promise<void> {
  const { account, cache, target } = run;
  const { recordsById } = account.records.profiles.store.getState();
  const record = recordsById.get(getOwnProfileId(account.userId));
  // The version of a pending profile can still change in a merge.
  if (!record?.value || record.isPending) return;

  const { profile, photo } = await createOutgoingCardReader(account)();
  const card = { json: JSON.stringify(profile), photoId: photo?.id };
  const publishedCard = cache.publishedCard ?? (await run.getCloud().fetchCard(account.userId));
  if (!publishedCard || !isSameCard(publishedCard, card)) {
    await run.getCloud().publishCard(target, card, photo?.bytes);
  }
  cache.publishedCard = card;
}
