import { act } from '@testing-library/react-native';
import { createInviteLink, formatCardVCard } from '@wellmet/core';
import { SHORT_CARD } from '@wellmet/dev/sample-data/sample-cards';
import { buildConnection } from '@wellmet/dev/sample-data/sample-connections';
import { createAppWorld } from '../support/app-world';

const INVITE_LINK = createInviteLink('https://invite.example.com/', SHORT_CARD);
const SAVED_IVO = {
  connections: [buildConnection('Ivo', { card: { emails: ['IVO@example.com'] } })],
};

async function openScanner(records = {}) {
  const ada = await createAppWorld().launchApp('Ada Okafor', { records });
  await ada.press('Profile');
  await ada.press('My QR');
  await ada.press('Scan their code');
  return ada;
}

describe('Scanner', () => {
  it('turns the torch on with the flashlight button', async () => {
    const ada = await openScanner();
    await ada.press('Turn flashlight on');
    expect(ada.fakes.qrScanner.getProps().isTorchOn).toBe(true);
  });

  it('saves a card only after its preview is confirmed', async () => {
    const ada = await openScanner();
    await ada.scanText(INVITE_LINK);
    expect(await ada.readRecords('connections')).toEqual([]);
    await ada.fill('Notes', 'Glacier talk');
    await ada.press('Save connection');
    expect(await ada.readRecords('connections')).toMatchObject([
      { cardSnapshot: SHORT_CARD, notes: 'Glacier talk', creationSource: 'scan' },
    ]);
  });

  it('handles only the first of two codes in one camera frame', async () => {
    const ada = await openScanner();
    const { onScan } = ada.fakes.qrScanner.getProps();
    await act(async () => [INVITE_LINK, 'MECARD:N:Chen,Mei;;'].forEach((text) => onScan(text)));
    expect(ada.screen.getByRole('heading', { name: 'Ivo Tarn' })).toBeOnTheScreen();
  });

  it('asks for the name of a profile link', async () => {
    const ada = await openScanner();
    await ada.scanText('https://www.linkedin.com/in/mei-chen');
    await ada.press('Save connection');
    expect(ada.screen.getByText('Enter their name.')).toBeOnTheScreen();
  });

  it('offers to save any other web link under a name', async () => {
    const ada = await openScanner();
    await ada.scanText('https://example.com/mei');
    await ada.press('Save as a connection');
    await ada.fill('Name', 'Mei Chen');
    await ada.press('Save connection');
    expect(await ada.readRecords('connections')).toMatchObject([
      { cardSnapshot: { displayName: 'Mei Chen', links: [{ url: 'https://example.com/mei' }] } },
    ]);
  });

  it('adds new details and a meetup to a duplicate', async () => {
    const ada = await openScanner(SAVED_IVO);
    await ada.scanText(formatCardVCard(SHORT_CARD));
    await ada.fill('Notes', 'Second coffee');
    await ada.press('Update connection');
    expect(await ada.readRecords('connections')).toMatchObject([
      { cardSnapshot: { displayName: 'Ivo', phones: ['+1 415 555 0132'] } },
    ]);
    expect(await ada.readRecords('meetups')).toMatchObject([
      { connectionId: 'ivo', note: 'Second coffee' },
    ]);
  });

  it('saves a second person when the user rejects the match', async () => {
    const ada = await openScanner(SAVED_IVO);
    await ada.scanText('MECARD:N:Tarn,Eva;EMAIL:ivo@example.com;;');
    await ada.press('It’s someone else');
    await ada.press('Save connection');
    expect(await ada.readRecords('connections')).toHaveLength(2);
  });

  it.each([
    ['WIFI:S:Lobby;;', 'That isn’t a contact code'],
    ['BEGIN:VCARD', 'That code is damaged'],
    ['wellmet:2:abc', 'Update Wellmet to read this'],
  ])('answers %s with "%s"', async (text, expected) => {
    const ada = await openScanner();
    await ada.scanText(text);
    expect(ada.screen.getByText(expected)).toBeOnTheScreen();
  });

  it('counts a repeated part of a long code once', async () => {
    const ada = await openScanner();
    for (const partNumber of [3, 1, 3])
      await ada.scanText(`wellmet:1:0123abcd:${partNumber}:4:chunk`);
    expect(ada.screen.getByText('2 of 4 parts scanned')).toBeOnTheScreen();
  });
});

describe('An invite link', () => {
  it('opens its card after sign-in and Profile Setup', async () => {
    const ada = await createAppWorld().launchApp('Ada Okafor', {
      isSignedOut: true,
      configure: (fakes) => (fakes.linking.initialUrl = INVITE_LINK),
    });
    await ada.press('I am 18 or older');
    await ada.press('Sign in with Apple');
    await ada.press('Save');
    await ada.press('Save connection');
    expect(await ada.readRecords('connections')).toMatchObject([{ cardSnapshot: SHORT_CARD }]);
  });

  it('creates no duplicate and no meetup when it is opened twice', async () => {
    const world = createAppWorld();
    const ada = await world.launchApp('Ada Okafor');
    await world.runAction(() => ada.fakes.linking.receiveUrl(INVITE_LINK));
    await world.runAction(() => ada.fakes.linking.receiveUrl(INVITE_LINK));
    await ada.press('Save connection');
    await ada.press('Back');
    await ada.press('Update connection');
    expect(await ada.readRecords('connections')).toHaveLength(1);
    expect(await ada.readRecords('meetups')).toEqual([]);
  });

  it('is not covered by a sheet of the screen beneath', async () => {
    const world = createAppWorld();
    const ada = await world.launchApp('Ada Okafor');
    await ada.press('Profile');
    await ada.press('Share');
    await world.runAction(() => ada.fakes.linking.receiveUrl(INVITE_LINK));
    expect(ada.screen.queryByTestId('overlay-panel', { includeHiddenElements: true })).toBeNull();
  });

  it('is reported when it is damaged', async () => {
    const world = createAppWorld();
    const ada = await world.launchApp('Ada Okafor');
    await world.runAction(() => ada.fakes.linking.receiveUrl(INVITE_LINK.slice(0, -40)));
    expect(ada.screen.getByText(/That link is damaged/)).toBeOnTheScreen();
  });
});
