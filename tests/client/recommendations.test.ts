import {
  findConnectionRecommendations,
  getRecommendationCounterpart,
  isRecommendationSubject,
  type RecommendationTarget,
} from '@wellmet/core';
import { SHORT_CARD } from '@wellmet/dev/sample-data/sample-cards';
import { buildConnection } from '@wellmet/dev/sample-data/sample-connections';
import { blockUser } from '@wellmet/mobile/src/client/blocking/block-user';
import { deleteConnections } from '@wellmet/mobile/src/client/connections/delete-connections';
import { mergeConnections } from '@wellmet/mobile/src/client/connections/merge-connections';
import { linkRecommendation } from '@wellmet/mobile/src/client/recommendations/link-recommendation';
import { receiveRecommendation } from '@wellmet/mobile/src/client/recommendations/receive-recommendation';
import {
  getSentPayload,
  sendRecommendation,
} from '@wellmet/mobile/src/client/recommendations/send-recommendation';
import { describe, expect, it } from 'vitest';
import { createClientWorld } from '../support/client-world';

const BEN = buildConnection('Ben Lindqvist', { peerUserId: 'ben' }) as RecommendationTarget;
const IVO_WITHOUT_APP = buildConnection('Ivo Tarn', { card: SHORT_CARD });
const IVO = buildConnection('Ivo Tarn', {
  peerUserId: 'ivo',
  card: SHORT_CARD,
  notes: 'Owes me lunch',
  tags: ['Prospect'],
  metPlace: 'Bergen',
});
const REASON = 'Maps anything.';

const getRecommendations = (account) => account.records.recommendations.getAll();

/** Ada has recommended `subject` to Ben, who has not scanned the code yet. */
async function recommendToBen(subject = IVO) {
  const world = createClientWorld();
  const records = { connections: [subject, BEN] };
  const ada = (await world.startPhone('Ada Okafor', { records })).account;
  const ben = (await world.startPhone('Ben Lindqvist')).account;
  const payload = await sendRecommendation(ada, { subject, target: BEN, reason: REASON });
  return { world, ada, ben, payload };
}

async function getReceivedRecommendation(subject = IVO) {
  const { ben, payload } = await recommendToBen(subject);
  await receiveRecommendation(ben, payload);
  return getRecommendations(ben)[0];
}

describe('sending', () => {
  it('puts no phone, email, note, tag or meeting in the payload', async () => {
    const { payload } = await recommendToBen();
    expect(JSON.stringify(payload)).not.toMatch(/0132|ivo@|lunch|Prospect|Bergen|glaciers/);
  });

  it.each([
    [1, 'the subject', IVO],
    [1, 'the target', BEN],
    [0, 'anyone else', buildConnection('Cleo Tanaka', { peerUserId: 'cleo' })],
  ])('lists %d on %s', async (expectedCount, _role, connection) => {
    const { ada } = await recommendToBen();
    expect(findConnectionRecommendations(getRecommendations(ada), connection)).toHaveLength(
      expectedCount,
    );
  });

  it('lists a repeated recommendation once', async () => {
    const { ada } = await recommendToBen();
    await sendRecommendation(ada, { subject: IVO, target: BEN, reason: REASON });
    expect(getRecommendations(ada)).toHaveLength(1);
  });

  it('rebuilds the same payload from the sent record', async () => {
    const { ada, payload } = await recommendToBen();
    expect(getSentPayload(ada, getRecommendations(ada)[0], BEN)).toEqual(payload);
  });

  it('rebuilds no payload for a blocked target', async () => {
    const { ada } = await recommendToBen();
    await blockUser(ada, { peerUserId: 'ben', displayName: 'Ben Lindqvist' });
    expect(getSentPayload(ada, getRecommendations(ada)[0], BEN)).toBeUndefined();
  });

  it('keeps both names after both connections are deleted', async () => {
    const { ada } = await recommendToBen();
    await deleteConnections(ada, [IVO.id, BEN.id]);
    const [recommendation] = getRecommendations(ada);
    expect(recommendation.subjectCard.displayName).toBe('Ivo Tarn');
    expect(getRecommendationCounterpart(recommendation).savedName).toBe('Ben Lindqvist');
  });

  it('follows the subject into a merge', async () => {
    const { ada } = await recommendToBen(IVO_WITHOUT_APP);
    const renamedIvo = buildConnection('Glacier Guy', { peerUserId: 'ivo' });
    await ada.records.connections.save(renamedIvo);
    await mergeConnections(ada, { sourceId: IVO_WITHOUT_APP.id, targetId: renamedIvo.id });
    expect(isRecommendationSubject(getRecommendations(ada)[0], renamedIvo)).toBe(true);
  });
});

describe('receiving', () => {
  it('keeps who vouches, for whom and why', async () => {
    expect(await getReceivedRecommendation()).toMatchObject({
      direction: 'received',
      fromName: 'Ada Okafor',
      subjectCard: { displayName: 'Ivo Tarn' },
      reason: 'Maps anything.',
    });
  });

  it('writes nothing on a second scan', async () => {
    const { ben, payload } = await recommendToBen();
    await receiveRecommendation(ben, payload);
    const recommendations = getRecommendations(ben);
    await receiveRecommendation(ben, payload);
    expect(getRecommendations(ben)).toBe(recommendations);
  });

  it.each([{ reason: 'Another reason' }, { fromUserId: 'cleo' }, { subjectUserId: 'mei' }])(
    'replaces no recommendation with one that differs by %j',
    async (fields) => {
      const { ben, payload } = await recommendToBen();
      await receiveRecommendation(ben, payload);
      await receiveRecommendation(ben, { ...payload, ...fields });
      expect(getRecommendations(ben)).toHaveLength(2);
    },
  );

  it('refuses anyone but the target', async () => {
    const { world, payload } = await recommendToBen();
    const cleo = (await world.startPhone('Cleo Tanaka')).account;
    await expect(receiveRecommendation(cleo, payload)).rejects.toMatchObject({
      code: 'wrongTarget',
    });
  });

  it('refuses a blocked sender', async () => {
    const { ben, payload } = await recommendToBen();
    await blockUser(ben, { peerUserId: 'ada', displayName: 'Ada Okafor' });
    await expect(receiveRecommendation(ben, payload)).rejects.toMatchObject({
      code: 'senderBlocked',
    });
  });

  it('changes no saved card', async () => {
    const { ben, payload } = await recommendToBen();
    const savedIvo = buildConnection('Ivo', { peerUserId: 'ivo' });
    await ben.records.connections.save(savedIvo);
    await receiveRecommendation(ben, payload);
    expect(ben.records.connections.getAll()).toEqual([savedIvo]);
  });
});

describe('meeting the recommended person later', () => {
  const { socials, links, company } = SHORT_CARD;

  it('attaches to the same user under another name', async () => {
    const connection = buildConnection('Glacier Guy', { peerUserId: 'ivo' });
    expect(isRecommendationSubject(await getReceivedRecommendation(), connection)).toBe(true);
  });

  it('does not attach to another user with a copy of the card', async () => {
    const connection = buildConnection('Ivo Tarn', { peerUserId: 'mei', card: SHORT_CARD });
    expect(isRecommendationSubject(await getReceivedRecommendation(), connection)).toBe(false);
  });

  it.each([
    ['a short name and the same profile', true, 'Ivo', { socials }],
    ['the same name and company', true, 'ivo tarn', { company }],
    ['the same name and link', true, 'Ivo Tarn', { links }],
    ['only the same name', false, 'Ivo Tarn', {}],
    ['a short name and the same company', false, 'Ivo', { company }],
    ['another name and the same details', false, 'Mei Chen', { socials, links, company }],
  ])('matches a subject without the app by %s: %s', async (_description, expected, name, card) => {
    const recommendation = await getReceivedRecommendation(IVO_WITHOUT_APP);
    const connection = buildConnection(name, { peerUserId: 'ivo', card });
    expect(isRecommendationSubject(recommendation, connection)).toBe(expected);
  });

  it('detaches from a matching card that the user rejects', async () => {
    const { ben, payload } = await recommendToBen(IVO_WITHOUT_APP);
    await receiveRecommendation(ben, payload);
    await linkRecommendation(ben, getRecommendations(ben)[0].id, undefined);
    expect(isRecommendationSubject(getRecommendations(ben)[0], IVO_WITHOUT_APP)).toBe(false);
  });

  it('prefers the connection that the user links to a matching card', async () => {
    const { ben, payload } = await recommendToBen(IVO_WITHOUT_APP);
    await receiveRecommendation(ben, payload);
    const linkedIvo = buildConnection('Glacier Guy');
    await linkRecommendation(ben, getRecommendations(ben)[0].id, linkedIvo.id);
    const subjects = [IVO_WITHOUT_APP, linkedIvo].filter((connection) =>
      isRecommendationSubject(getRecommendations(ben)[0], connection),
    );
    expect(subjects).toEqual([linkedIvo]);
  });
});
