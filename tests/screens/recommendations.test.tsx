import { createRecommendation, encodeWellmetQr, type RecommendationPayload } from '@wellmet/core';
import { SHORT_CARD } from '@wellmet/dev/sample-data/sample-cards';
import { buildConnection } from '@wellmet/dev/sample-data/sample-connections';
import { createAppWorld } from '../support/app-world';
import { swapCardsOnScreen } from '../support/exchange-actions';
import { readQrParts, scanCodes } from '../support/place-actions';

const ADA = buildConnection('Ada Okafor', { peerUserId: 'ada' });
const BEN = buildConnection('Ben Lindqvist', { peerUserId: 'ben' });
const IVO = buildConnection('Ivo Tarn', { card: SHORT_CARD });
const PAYLOAD: RecommendationPayload = {
  type: 'recommendation',
  fromUserId: 'ada',
  fromName: 'Ada Okafor',
  toUserId: 'ben',
  subjectUserId: 'ivo',
  subjectCard: { displayName: 'Ivo Tarn', themeId: 'lagoon', links: [], socials: [] },
  reason: 'Maps anything.',
};
const RECEIVED = createRecommendation(PAYLOAD, {
  direction: 'received',
  createdAt: '2027-01-04T10:00:00.000Z',
});

async function openRecommendForm({ isPro = true, connections = [IVO, BEN] } = {}) {
  const world = createAppWorld();
  const ada = await world.launchApp('Ada Okafor', { isPro, records: { connections } });
  await ada.press('Connections');
  await ada.press('Ivo Tarn');
  await ada.press('Recommend');
  return { world, ada };
}

describe('Recommend', () => {
  it('shows a free user the Paywall', async () => {
    const { ada } = await openRecommendForm({ isPro: false });
    expect(ada.screen.getByRole('heading', { name: 'Wellmet Pro' })).toBeOnTheScreen();
  });

  it('passes a 500-character Japanese reason to a free user offline, last part first', async () => {
    const codePoints = Array.from({ length: 500 }, (_, index) => 0x4e00 + index * 37);
    const reason = String.fromCodePoint(...codePoints);
    const { world, ada } = await openRecommendForm();
    const ben = await world.launchApp('Ben Lindqvist');
    await world.runAction(() =>
      [ada, ben].forEach(({ fakes }) => fakes.networkStatus.setMode('offline')),
    );
    await ada.fill('Reason', reason);
    await ada.press('Pick who gets it');
    await ada.press('Ben Lindqvist');
    await ada.press('Show code');

    await scanCodes(ben, (await readQrParts(world, ada)).reverse());
    expect(ben.screen.getByText('Vouches for Ivo Tarn')).toBeOnTheScreen();
    await ben.press('Keep recommendation');
    await ben.press('Ivo Tarn. From Ada Okafor');
    expect(ben.screen.getByText(reason)).toBeOnTheScreen();
  });

  it('returns to the list of sent recommendations after picking both people', async () => {
    const records = { connections: [IVO, BEN], recommendations: [{ ...RECEIVED, id: 'earlier' }] };
    const ada = await createAppWorld().launchApp('Ada Okafor', { isPro: true, records });
    await ada.press('Connections');
    await ada.press('Recommendations');
    await ada.press('Recommend someone');
    await ada.press('Pick who to vouch for');
    await ada.press('Ivo Tarn');
    await ada.fill('Reason', 'Maps anything.');
    await ada.press('Pick who gets it');
    await ada.press('Ben Lindqvist');
    await ada.press('Show code');
    await ada.press('Done');
    expect(ada.screen.getByLabelText('Ivo Tarn. To Ben Lindqvist')).toBeOnTheScreen();
  });

  it('offers as targets only other unblocked people with the app', async () => {
    const { ada } = await openRecommendForm({
      connections: [
        BEN,
        buildConnection('Ivo Tarn', { peerUserId: 'ivo' }),
        buildConnection('Mei Chen'),
        buildConnection('Cleo Tanaka', { peerUserId: 'cleo', blocked: true }),
      ],
    });
    await ada.press('Pick who gets it');
    expect(ada.screen.getByText(/^(Ben|Ivo|Mei|Cleo) /)).toHaveTextContent('Ben Lindqvist');
  });

  it('refuses a reason of 501 characters', async () => {
    const { ada } = await openRecommendForm();
    await ada.press('Pick who gets it');
    await ada.press('Ben Lindqvist');
    await ada.fill('Reason', '🚀'.repeat(501));
    await ada.press('Show code');
    expect(ada.screen.getByText('Use 500 characters or fewer. This has 501.')).toBeOnTheScreen();
    expect(await ada.readRecords('recommendations')).toEqual([]);
  });

  it.each([[['Recommend someone']], [['Ivo Tarn. To Ben Lindqvist', 'Show code']]])(
    'shows a lapsed subscriber the Paywall from the list after %j',
    async (labels) => {
      const ada = await createAppWorld().launchApp('Ada Okafor', {
        records: { connections: [BEN], recommendations: [{ ...RECEIVED, direction: 'sent' }] },
      });
      for (const label of ['Connections', 'Recommendations', ...labels]) await ada.press(label);
      expect(ada.screen.getByRole('heading', { name: 'Wellmet Pro' })).toBeOnTheScreen();
    },
  );
});

describe('a received recommendation', () => {
  it('is hidden from anyone but its target', async () => {
    const cleo = await createAppWorld().launchApp('Cleo Tanaka');
    await scanCodes(cleo, encodeWellmetQr(PAYLOAD));
    expect(cleo.screen.getByText('This code is meant for someone else')).toBeOnTheScreen();
    expect(cleo.screen.queryByText(/Ivo|Maps anything/)).toBeNull();
  });

  it('is reported as kept on a second scan', async () => {
    const records = { recommendations: [RECEIVED] };
    const ben = await createAppWorld().launchApp('Ben Lindqvist', { records });
    await scanCodes(ben, encodeWellmetQr(PAYLOAD));
    expect(ben.screen.getByText('You already kept this one')).toBeOnTheScreen();
  });

  it('attaches to its subject after a later exchange', async () => {
    const world = createAppWorld();
    const ben = await world.launchApp('Ben Lindqvist', {
      records: { recommendations: [RECEIVED] },
    });
    const ivo = await world.launchApp('Ivo Tarn');
    await swapCardsOnScreen(world, ben, ivo, 'Ivo Tarn');
    expect(ben.screen.getByLabelText(/^From Ada Okafor/)).toBeOnTheScreen();
  });

  it('attaches to the connection that the user picks', async () => {
    const recommendation = {
      ...RECEIVED,
      subjectUserId: undefined,
      subjectConnectionId: undefined,
    };
    const ben = await createAppWorld().launchApp('Ben Lindqvist', {
      records: { connections: [buildConnection('Glacier Guy')], recommendations: [recommendation] },
    });
    await ben.press('Connections');
    await ben.press('Recommendations');
    await ben.press('Ivo Tarn. From Ada Okafor');
    await ben.press('I’ve met them');
    await ben.press('Glacier Guy');
    await ben.press(/^You’ve met/);
    expect(ben.screen.getByLabelText(/^From Ada Okafor/)).toBeOnTheScreen();
  });

  it('still names its sender after that connection is deleted', async () => {
    const records = { connections: [ADA], recommendations: [RECEIVED] };
    const ben = await createAppWorld().launchApp('Ben Lindqvist', { records });
    await ben.press('Connections');
    await ben.press('Ada Okafor');
    await ben.press('Delete');
    await ben.press('Delete');
    await ben.press('Recommendations');
    expect(ben.screen.getByText('From Ada Okafor')).toBeOnTheScreen();
  });
});

it('titles the list like the chip that opens it', async () => {
  const records = { connections: [ADA], recommendations: [RECEIVED] };
  const ben = await createAppWorld().launchApp('Ben Lindqvist', { records });
  await ben.press('Connections');
  await ben.press('Recommendations');
  expect(ben.screen.getByRole('heading', { name: 'Recommendations' })).toBeOnTheScreen();
});
