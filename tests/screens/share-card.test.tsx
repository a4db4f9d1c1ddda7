import { CodedError, parseInviteLink } from '@wellmet/core';
import { LONG_CARD, SHORT_CARD } from '@wellmet/dev/sample-data/sample-cards';
import { Platform } from 'react-native';
import { createAppWorld } from '../support/app-world';

const PHOTO = { photoBytes: new Uint8Array(20_000), thumbnailBytes: new Uint8Array(10) };

async function openProfile(options = {}) {
  const world = createAppWorld();
  const ivo = await world.launchApp('Ivo Tarn', { card: SHORT_CARD, ...options });
  await ivo.press('Profile');
  return { world, ivo };
}

async function openMyQr(modeLabel: string, options = {}) {
  const { world, ivo } = await openProfile(options);
  await ivo.press('My QR');
  await ivo.press(modeLabel);
  return { world, ivo };
}

describe('My QR', () => {
  it('remembers the kind of code after a restart', async () => {
    const { ivo } = await openMyQr('Invite');
    await ivo.restart();
    await ivo.press('Profile');
    await ivo.press('My QR');
    expect(parseInviteLink(ivo.readQrCode())).toEqual({ type: 'card', card: SHORT_CARD });
  });

  it('suggests the vCard code when offline', async () => {
    const { world, ivo } = await openMyQr('Invite');
    await world.runAction(() => ivo.fakes.networkStatus.setMode('offline'));
    await ivo.press('No signal? Use Contact');
    expect(ivo.readQrCode()).toMatch(/^BEGIN:VCARD/);
  });

  it('leaves a field out of the code once it is switched off', async () => {
    const { ivo } = await openMyQr('Contact');
    expect(ivo.readQrCode()).toContain('555 0132');
    await ivo.press(/^What you share/);
    await ivo.press(/^Phone/);
    await ivo.press('Done');
    expect(ivo.readQrCode()).not.toContain('555 0132');
  });

  it('says when a field choice was not saved', async () => {
    const { ivo } = await openMyQr('Contact');
    await ivo.press(/^What you share/);
    ivo.fakes.disk.remainingWriteCount = 0;
    await ivo.press(/^Phone/);
    expect(ivo.screen.getByText(/That wasn’t saved/)).toBeOnTheScreen();
  });

  it('says what did not fit', async () => {
    const { ivo } = await openMyQr('Invite', { card: LONG_CARD, photo: PHOTO });
    expect(ivo.screen.getByText('Didn’t fit: Message')).toBeOnTheScreen();
  });
});

describe('Add who you met', () => {
  it('saves a name and a note', async () => {
    const { ivo } = await openMyQr('Invite');
    await ivo.press('Add who you met');
    await ivo.fill('Name', 'Mei Chen');
    await ivo.fill('Notes', 'Robotics stand');
    await ivo.press('Save connection');
    expect(await ivo.readRecords('connections')).toMatchObject([
      { cardSnapshot: { displayName: 'Mei Chen' }, notes: 'Robotics stand' },
    ]);
  });

  it('confirms the save in at most two lines, which leave the code uncovered', async () => {
    const { ivo } = await openMyQr('Invite');
    await ivo.press('Add who you met');
    await ivo.fill('Name', 'Mei Chen');
    await ivo.press('Save connection');
    expect(ivo.screen.getByText('You met Mei Chen')).toHaveProp('numberOfLines', 2);
  });

  it('keeps the input when the save fails', async () => {
    const { ivo } = await openMyQr('Invite');
    await ivo.press('Add who you met');
    await ivo.fill('Name', 'Mei Chen');
    ivo.fakes.disk.remainingWriteCount = 0;
    await ivo.press('Save connection');
    expect(ivo.screen.getByText(/That wasn’t saved/)).toBeOnTheScreen();
    expect(ivo.screen.getByLabelText('Name')).toHaveDisplayValue('Mei Chen');
  });
});

describe('Share', () => {
  it('sends a link with the fields that a code has no room for', async () => {
    const { ivo } = await openProfile({ card: LONG_CARD });
    await ivo.press('Share');
    await ivo.press('Send invite link');
    expect(ivo.fakes.shareSheet.sharedTexts.map(parseInviteLink)).toEqual([
      { type: 'card', card: LONG_CARD },
    ]);
  });

  it('sends a vCard file with the photo and without a hidden field', async () => {
    const { ivo } = await openProfile({ photo: PHOTO });
    await ivo.press('Share');
    await ivo.press(/^What you share/);
    await ivo.press(/^Phone/);
    await ivo.press('Done');
    await ivo.press('Send contact file');
    const [file] = ivo.fakes.shareSheet.sharedFiles;
    const text = Buffer.from(file.bytes).toString();
    expect(file).toMatchObject({ fileName: 'Ivo Tarn.vcf', mimeType: 'text/vcard' });
    expect(text).toContain('PHOTO;');
    expect(text).not.toContain('555 0132');
  });

  it('reports a failure', async () => {
    const { ivo } = await openProfile();
    ivo.fakes.shareSheet.isFailing = true;
    await ivo.press('Share');
    await ivo.press('Send contact file');
    expect(ivo.screen.getByText(/Your card wasn’t shared/)).toBeOnTheScreen();
  });
});

describe('Add to Wallet', () => {
  it.each([
    ['ios', 'Add to Apple Wallet', 'https://passes.example.com/apple'],
    ['android', 'Add to Google Wallet', 'https://passes.example.com/google'],
  ])('opens the issued pass on %s', async (platform, buttonLabel, expected) => {
    const { world, ivo } = await openProfile();
    world.server.functionHandlers.set('issueWalletPass', ({ wallet }) => ({
      url: `https://passes.example.com/${wallet}`,
    }));
    const replacedPlatform = jest.replaceProperty(Platform, 'OS', platform);
    await ivo.press('Add to Wallet');
    await ivo.press(buttonLabel);
    replacedPlatform.restore();
    expect(ivo.fakes.linking.openedUrls).toEqual([expected]);
  });

  it('says when the server has no signing keys', async () => {
    const { world, ivo } = await openProfile();
    world.server.functionHandlers.set('issueWalletPass', () => {
      throw new CodedError('failed-precondition', 'secret APPLE_WALLET_CREDENTIALS is missing');
    });
    await ivo.press('Add to Wallet');
    await ivo.press('Add to Apple Wallet');
    expect(ivo.screen.getByText(/Wallet passes aren’t set up/)).toBeOnTheScreen();
  });
});
