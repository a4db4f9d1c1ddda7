import { createPlacePayload } from '@wellmet/core';
import { buildPlace, START_POSITION } from '@wellmet/dev/sample-data/sample-places';
import { receivePlace } from '@wellmet/mobile/src/client/places/receive-place';
import { saveAsDifferentPlace, tagPlace } from '@wellmet/mobile/src/client/places/tag-place';
import { describe, expect, it } from 'vitest';
import { createSyncWorld, syncPhones } from '../../support/sync-world';

const SENDER = { fromUserId: 'cleo', fromName: 'Cleo Tanaka', message: 'Try the buns.' };
const PAYLOAD = createPlacePayload(buildPlace('Café Lumen'), SENDER);
const LOCATION = { ...START_POSITION, verifiedAt: '2027-03-01T10:00:00.000Z' };

const tagStartPosition = ({ account }) =>
  tagPlace(account, { name: 'Lumen', category: 'cafe', note: 'Quiet' }, LOCATION);

describe.each([
  ['the tagging phone', (first, second) => [first, second, first]],
  ['the other phone', (first, second) => [second, first, second]],
])('a received place, when %s syncs first', (_name, getOrder) => {
  it('is one place in Been if both phones scanned it', async () => {
    const { first, second } = await createSyncWorld().startSyncedPhones();
    for (const { account } of [first, second]) await receivePlace(account, PAYLOAD);
    await tagStartPosition(first);
    await syncPhones(...getOrder(first, second));
    for (const { account } of [first, second]) {
      expect(account.records.places.getAll()).toMatchObject([
        { status: 'been', verifiedAt: LOCATION.verifiedAt, note: 'Quiet' },
      ]);
    }
  });

  it('returns to Want to go if the tag was of a different place', async () => {
    const { first, second } = await createSyncWorld().startSyncedPhones();
    const { placeId } = await receivePlace(first.account, PAYLOAD);
    const result = await tagStartPosition(first);
    await syncPhones(first, second);
    await saveAsDifferentPlace(first.account, result);
    await second.account.records.places.update(placeId, (place) => ({ ...place, name: 'Luso' }));
    await syncPhones(...getOrder(first, second));
    expect(second.account.records.places.get(placeId).status).toBe('wantToGo');
  });
});
