import { fireEvent } from '@testing-library/react-native';
import { MINUTE_MS } from '@wellmet/core';
import { buildConnection } from '@wellmet/dev/sample-data/sample-connections';
import { startHallPhone } from '@wellmet/dev/sample-data/simulated-hall';
import { Platform } from 'react-native';
import { createAppWorld } from '../support/app-world';

let world: ReturnType<typeof createAppWorld>;
beforeEach(() => {
  world = createAppWorld();
});

const launchWithPermission = (status: string) =>
  world.launchApp('Ada', {
    configure: (fakes) => Object.assign(fakes.bluetoothCentral.permission, { status }),
  });

async function addPeople(displayNames: string[]) {
  for (const displayName of displayNames) {
    const { nearby } = await startHallPhone(world, { card: { displayName } });
    await nearby.discoverable.turnOn();
  }
  await world.advance(40_000);
}

describe('Home', () => {
  it('explains the Bluetooth permission before the system asks', async () => {
    const ada = await launchWithPermission('undetermined');
    await ada.press(/^Discoverable/);
    expect(ada.screen.getByText('Find people nearby')).toBeOnTheScreen();
    expect(ada.fakes.bluetoothCentral.permission.dialogCount).toBe(0);
    await ada.press('Continue');
    expect(ada.screen.getByRole('switch', { name: /^Discoverable/ })).toBeChecked();
  });

  it('links to Settings when the permission is denied', async () => {
    const ada = await launchWithPermission('blocked');
    await ada.press('Open Settings');
    expect(ada.fakes.linking.openedUrls).toEqual(['app-settings:']);
  });

  it.each([
    [30, 'Location'],
    [31, 'Nearby devices'],
  ])('names the permission of Android API level %i as Settings does', async (apiLevel, name) => {
    const replacedPlatform = jest.replaceProperty(Platform, 'OS', 'android');
    const versionSpy = jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
    const ada = await launchWithPermission('blocked');
    replacedPlatform.restore();
    versionSpy.mockRestore();
    expect(ada.screen.getByText(new RegExp(`^Allow ${name} `))).toBeOnTheScreen();
  });

  it('removes the banner when the user returns from Settings', async () => {
    const ada = await launchWithPermission('blocked');
    expect(ada.screen.getByText('Bluetooth access is off')).toBeOnTheScreen();
    ada.fakes.bluetoothCentral.permission.status = 'granted';
    await world.runAction(() => ada.fakes.appLifecycle.setState('active'));
    expect(ada.screen.queryByText('Bluetooth access is off')).toBeNull();
  });

  it('says that Bluetooth is off', async () => {
    const ada = await world.launchApp('Ada');
    await world.runAction(() => ada.fakes.bluetooth.setPoweredOn(false));
    expect(ada.screen.getByText('Bluetooth is off')).toBeOnTheScreen();
  });

  it('scans again once location services are on', async () => {
    const ada = await world.launchApp('Ada');
    ada.fakes.bluetooth.setLocationServicesOn(false);
    await ada.press(/^Discoverable/);
    ada.fakes.bluetooth.setLocationServicesOn(true);
    await ada.press('Try again');
    await addPeople(['Ben']);
    expect(ada.screen.getByRole('button', { name: 'Ben' })).toBeOnTheScreen();
  });

  it('counts down the time of discoverable mode', async () => {
    const ada = await world.launchApp('Ada');
    await ada.press(/^Discoverable/);
    expect(ada.screen.getByText('30 min left.')).toBeOnTheScreen();
    await world.advance(MINUTE_MS);
    expect(ada.screen.getByText('29 min left.')).toBeOnTheScreen();
  });

  it('reopens the last chosen card code without turning discoverable mode on', async () => {
    const ada = await world.launchApp('Ada');
    await ada.press('Turn on and show my code');
    await ada.press('Invite');
    await ada.restart();
    await ada.press('Show my invite code');
    expect(ada.screen.getByLabelText('Your invite code')).toBeOnTheScreen();
    expect(ada.fakes.bluetooth.getAdvertisementId()).toBeUndefined();
  });

  it('offers a name filter from 12 bubbles up', async () => {
    const ada = await world.launchApp('Ada');
    await ada.press(/^Discoverable/);
    await addPeople(Array.from({ length: 11 }, (_, index) => `Guest ${index}`));
    expect(ada.screen.getByText('11 people nearby')).toBeOnTheScreen();
    expect(ada.screen.queryByLabelText('Filter by name')).toBeNull();

    await addPeople(['Zoë Tarn']);
    await ada.fill('Filter by name', 'zoe');
    expect(ada.screen.getByTestId('peer-bubble')).toHaveAccessibleName('Zoë Tarn');
  });

  it('blocks a stranger from a long press on their bubble', async () => {
    const ada = await world.launchApp('Ada');
    await ada.press(/^Discoverable/);
    await addPeople(['Ben']);
    await world.runAction(() => fireEvent(ada.screen.getByTestId('peer-bubble'), 'longPress'));
    await ada.press('Block');
    await ada.press('Block');
    expect(await ada.readRecords('blocks')).toMatchObject([{ displayName: 'Ben' }]);
  });
});

describe('the exchange code', () => {
  it.each([
    ['Bluetooth is off', (fakes) => fakes.bluetooth.setPoweredOn(false)],
    ['Others can’t see this phone', (fakes) => fakes.bluetooth.setAdvertisingSupported(false)],
    ['Your code isn’t ready', (fakes) => (fakes.disk.remainingWriteCount = 0)],
  ])('is replaced by "%s" when it could not work', async (title, injectFault) => {
    const ada = await world.launchApp('Ada');
    await world.runAction(() => injectFault(ada.fakes));
    await ada.press('Turn on and show my code');
    expect(ada.screen.getByRole('heading', { name: title })).toBeOnTheScreen();
    expect(ada.screen.queryByTestId('qr-code')).toBeNull();
  });

  it('leads to the contact code when Bluetooth is off', async () => {
    const ada = await world.launchApp('Ada');
    await world.runAction(() => ada.fakes.bluetooth.setPoweredOn(false));
    await ada.press('Turn on and show my code');
    await ada.press('Show my contact code');
    expect(ada.readQrCode()).toMatch(/^BEGIN:VCARD/);
  });

  it('is new, and one tap away, after the app was in the background', async () => {
    const ada = await world.launchApp('Ada');
    await ada.press('Turn on and show my code');
    const firstCode = ada.readQrCode();
    await world.runAction(() => ada.fakes.appLifecycle.setState('background'));
    await world.runAction(() => ada.fakes.appLifecycle.setState('active'));
    await ada.press('Turn on and show my code');
    expect(ada.readQrCode()).not.toBe(firstCode);
  });
});

describe('Blocked people', () => {
  async function openBlockedPerson() {
    const connection = buildConnection('Ben', {
      peerUserId: 'ben',
      blocked: true,
      notes: 'Kept pitching',
    });
    const block = {
      id: connection.id,
      peerUserId: 'ben',
      displayName: 'Ben',
      createdAt: connection.metAt,
    };
    const ada = await world.launchApp('Ada', {
      records: { connections: [connection], blocks: [block] },
    });
    await ada.press('Profile');
    await ada.press('Settings');
    await ada.press(/^Blocked people/);
    await ada.press(/^Ben/);
    return ada;
  }

  it('keeps the notes readable', async () => {
    const ada = await openBlockedPerson();
    await ada.press('Card and notes');
    expect(ada.screen.getByDisplayValue('Kept pitching')).toBeOnTheScreen();
  });

  it('unblocks a person', async () => {
    const ada = await openBlockedPerson();
    await ada.press('Unblock');
    expect(ada.screen.getByText('No one is blocked')).toBeOnTheScreen();
  });
});
