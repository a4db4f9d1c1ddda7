import { fireEvent } from '@testing-library/react-native';
import { encodeWellmetQr } from '@wellmet/core';
import { buildConnection } from '@wellmet/dev/sample-data/sample-connections';
import { startHallPhone } from '@wellmet/dev/sample-data/simulated-hall';
import { notificationAsync } from 'expo-haptics';
import { Keyboard } from 'react-native';
import { createAppWorld } from '../support/app-world';
import {
  DISCOVERY_MS,
  EXCHANGE_MS,
  openScanConfirm,
  swapCardsOnScreen,
} from '../support/exchange-actions';
import { editIssuerResponses } from '../support/scripted-peer';

let world: ReturnType<typeof createAppWorld>;
beforeEach(() => {
  world = createAppWorld();
});

async function launchPair(adaOptions = {}) {
  const ada = await world.launchApp('Ada', adaOptions);
  const ben = await world.launchApp('Ben', { card: { headline: 'Designer' } });
  return { ada, ben };
}

describe('Scan Confirm', () => {
  it('opens the new connection, with a haptic tap on both phones', async () => {
    const { ada, ben } = await launchPair();
    await swapCardsOnScreen(world, ada, ben, 'Ben');
    expect(ada.screen.getByText('Designer')).toBeOnTheScreen();
    expect(jest.mocked(notificationAsync).mock.calls).toEqual([['success'], ['success']]);
  });

  it('handles a code once, however often the camera reports it', async () => {
    const { ada, ben } = await launchPair();
    await openScanConfirm(world, ada, ben, 'Ben');
    const { onScan } = ada.fakes.qrScanner.getProps();
    for (let scanCount = 0; scanCount < 5; scanCount += 1) {
      await world.runAction(() => onScan(ben.readQrCode()));
      await world.advance(1_000);
    }
    expect(await ben.readRecords('connections')).toHaveLength(1);
    expect(await ben.readRecords('meetups')).toEqual([]);
  });

  it('explains a foreign code and saves nothing', async () => {
    const { ada, ben } = await launchPair();
    await openScanConfirm(world, ada, ben, 'Ben');
    await ada.scanText('https://example.com/menu');
    expect(ada.screen.getByText('That code isn’t for swapping cards')).toBeOnTheScreen();
    expect(await ada.readRecords('connections')).toEqual([]);
  });

  it('accepts the peer’s code after a foreign code', async () => {
    const { ada, ben } = await launchPair();
    await openScanConfirm(world, ada, ben, 'Ben');
    await ada.scanText('https://example.com/menu');
    await ada.scanText(ben.readQrCode());
    await world.advance(EXCHANGE_MS);
    expect(ada.screen.getByText('Designer')).toBeOnTheScreen();
  });

  it('explains an expired code and saves nothing', async () => {
    const { ada, ben } = await launchPair();
    await openScanConfirm(world, ada, ben, 'Ben');
    const code = ben.readQrCode();
    await world.advance(120_000);
    await ada.scanText(code);
    await world.advance(EXCHANGE_MS);
    expect(ada.screen.getByText('That code has expired')).toBeOnTheScreen();
    for (const phone of [ada, ben]) expect(await phone.readRecords('connections')).toEqual([]);
  });

  it.each([
    ['a malformed packet', () => ({ exchangeId: 7 })],
    ['an invalid profile', ({ profile }) => ({ profile: { ...profile, displayName: '' } })],
  ])('explains %s and saves nothing', async (_description, editPacket) => {
    const ada = await world.launchApp('Ada');
    const { account, nearby } = await startHallPhone(world, { card: { displayName: 'Ben' } });
    editIssuerResponses(account, nearby, editPacket);
    await nearby.discoverable.turnOn();
    nearby.codes.startRotation();
    await ada.press(/^Discoverable/);
    await world.advance(DISCOVERY_MS);

    await ada.press('Ben');
    await ada.scanText(encodeWellmetQr(nearby.codes.store.getState().payload)[0]);
    await world.advance(EXCHANGE_MS);
    expect(ada.screen.getByText('Their card couldn’t be read')).toBeOnTheScreen();
    expect(await ada.readRecords('connections')).toEqual([]);
  });

  it('tries again after the other phone was out of range', async () => {
    const { ada, ben } = await launchPair();
    await openScanConfirm(world, ada, ben, 'Ben');
    ben.fakes.bluetooth.setInRange(false);
    await ada.scanText(ben.readQrCode());
    await world.advance(15_000);
    expect(ada.screen.getByText('That didn’t go through')).toBeOnTheScreen();

    ben.fakes.bluetooth.setInRange(true);
    await ada.press('Try again');
    await ada.scanText(ben.readQrCode());
    await world.advance(DISCOVERY_MS);
    expect(ada.screen.getByText('Designer')).toBeOnTheScreen();
  });

  it('shows the own code to a user whose camera is denied', async () => {
    const { ada, ben } = await launchPair();
    ada.fakes.cameraPermission.permission.status = 'blocked';
    await openScanConfirm(world, ada, ben, 'Ben');
    expect(ada.screen.getByText('Camera access is off')).toBeOnTheScreen();
    await ada.press('Show mine instead');
    expect(ada.screen.getByLabelText('Your code for swapping cards')).toBeOnTheScreen();
  });

  it('stays discoverable when Android reports the background during the camera dialog', async () => {
    const { ada, ben } = await launchPair();
    const { cameraPermission, appLifecycle, bluetooth } = ada.fakes;
    cameraPermission.permission.status = 'undetermined';
    cameraPermission.requestPermission = async () => {
      appLifecycle.setState('background');
      cameraPermission.permission.status = 'granted';
      appLifecycle.setState('active');
      return 'granted';
    };
    await openScanConfirm(world, ada, ben, 'Ben');
    await ada.press('Continue');
    expect(bluetooth.getAdvertisementId()).toBeDefined();
  });
});

describe('an arriving card', () => {
  it('leaves My QR open', async () => {
    const { ada, ben } = await launchPair();
    await swapCardsOnScreen(world, ada, ben, 'Ben');
    expect(ben.screen.getByText('You met Ada')).toBeOnTheScreen();
    expect(ben.screen.getByTestId('qr-code')).toBeOnTheScreen();
  });

  it('does not interrupt typing', async () => {
    const { ada, ben } = await launchPair();
    await openScanConfirm(world, ada, ben, 'Ben');
    const code = ben.readQrCode();
    await ben.press('Back');
    await ben.press('Profile');
    await ben.press('Edit card');
    await ben.fill('Company', 'Fjord Stu');
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

    await ada.scanText(code);
    await world.advance(EXCHANGE_MS);
    expect(ben.screen.getByText('You met Ada')).toBeOnTheScreen();
    expect(ben.screen.getByDisplayValue('Fjord Stu')).toBeOnTheScreen();
    expect(dismissKeyboard).not.toHaveBeenCalled();
  });
});

describe('an exchange code in the general scanner', () => {
  it('finishes with one tap on the bubble and no second scan', async () => {
    const { ada, ben } = await launchPair();
    await ben.press('Turn on and show my code');
    await ada.press('Scan a code');
    await ada.scanText(ben.readQrCode());
    await world.advance(DISCOVERY_MS);
    expect(await ben.readRecords('connections')).toEqual([]);

    const layout = { width: 320, height: 200 };
    fireEvent(ada.screen.getByTestId('radar'), 'layout', { nativeEvent: { layout } });
    await ada.press('Swap cards with Ben');
    await world.advance(150);
    expect(ada.screen.getByText('Designer')).toBeOnTheScreen();
  });

  it('says when its issuer is not nearby', async () => {
    const { ada, ben } = await launchPair();
    await ben.press('Turn on and show my code');
    ben.fakes.bluetooth.setInRange(false);
    await ada.press('Scan a code');
    await ada.scanText(ben.readQrCode());
    await world.advance(12_000);
    expect(ada.screen.getByText('Can’t find them yet')).toBeOnTheScreen();
  });
});

describe('Connection Detail', () => {
  it('shows what a card refresh changed, until the user dismisses it', async () => {
    const { ada, ben } = await launchPair();
    await swapCardsOnScreen(world, ada, ben, 'Ben');
    await ben.press('Back');
    await ben.press('Profile');
    await ben.press('Edit card');
    await ben.fill('Headline', 'Founder');
    await ben.press('Save');
    await world.advance(10_000);
    expect(ada.screen.getByText('Changed: headline.')).toBeOnTheScreen();

    await ada.press('Got it');
    expect(ada.screen.queryByText('Changed: headline.')).toBeNull();
  });

  it.each([
    ['Replace saved card', 'Designer'],
    ['Keep saved card', 'Student'],
  ])('after "%s" for a card under a new key, shows the headline %s', async (answer, headline) => {
    const connection = buildConnection('Ben', {
      peerUserId: 'ben',
      peerPublicKey: 'previous-key',
      card: { headline: 'Student', version: 9 },
    });
    const { ada, ben } = await launchPair({ records: { connections: [connection] } });
    await swapCardsOnScreen(world, ben, ada, 'Ada');
    await ada.restart();

    await ada.press(/^Review a new card/);
    await ada.press('Review new card');
    await ada.press(answer);
    expect(ada.screen.getByText(headline)).toBeOnTheScreen();
    expect(ada.screen.queryByText('Is this the same person?')).toBeNull();
  });
});
