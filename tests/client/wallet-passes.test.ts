import { createHash, createPublicKey } from 'node:crypto';
import { createInviteLink, fitCardCode } from '@wellmet/core';
import { LONG_CARD, SHORT_CARD } from '@wellmet/dev/sample-data/sample-cards';
import { generateTestWalletKeys } from '@wellmet/dev/wallet/test-wallet-keys';
import { createApplePass } from '@wellmet/functions/src/wallet/apple-pass';
import { createGoogleSaveLink } from '@wellmet/functions/src/wallet/google-pass';
import { createPassContent } from '@wellmet/functions/src/wallet/pass-content';
import { issuePassLink } from '@wellmet/functions/src/wallet/wallet-functions';
import { strToU8, unzipSync } from 'fflate';
import { decodeJwt, jwtVerify } from 'jose';
import { beforeAll, describe, expect, it } from 'vitest';
import { isPassSignatureValid, readJsonEntry } from '../support/pass-archive';

const PAGE_URL = 'https://invite.example.com/';
let keys;

beforeAll(async () => {
  keys = await generateTestWalletKeys();
});

function buildContent(card, userId = 'ivo') {
  const { text } = fitCardCode(card, (fields) => createInviteLink(PAGE_URL, fields));
  return createPassContent(userId, text, PAGE_URL);
}

function buildPassFiles(card = SHORT_CARD, userId?: string) {
  return unzipSync(createApplePass(buildContent(card, userId), keys.apple));
}

async function buildGoogleJwt(card) {
  const link = await createGoogleSaveLink(buildContent(card), keys.google, Date.now());
  return link.replace('https://pay.google.com/gp/v/save/', '');
}

describe('an Apple pass', () => {
  it('has a signature that openssl verifies', () => {
    expect(isPassSignatureValid(buildPassFiles(), keys.rootCertificate)).toBe(true);
  });

  it('fails verification once its manifest is altered', () => {
    const files = { ...buildPassFiles(), 'manifest.json': strToU8('{}') };
    expect(isPassSignatureValid(files, keys.rootCertificate)).toBe(false);
  });

  it('lists the SHA-1 of every file in its manifest', () => {
    const files = buildPassFiles();
    const expectedEntries = [
      'pass.json',
      'icon.png',
      'icon@2x.png',
      'icon@3x.png',
      'logo.png',
      'logo@2x.png',
      'logo@3x.png',
    ].map((name) => [name, createHash('sha1').update(files[name]).digest('hex')]);
    expect(readJsonEntry(files, 'manifest.json')).toEqual(Object.fromEntries(expectedEntries));
  });

  it('shows the name and the invite code in the theme of the card', () => {
    expect(readJsonEntry(buildPassFiles(), 'pass.json')).toMatchObject({
      formatVersion: 1,
      organizationName: 'Wellmet',
      backgroundColor: 'rgb(12, 20, 56)',
      generic: { primaryFields: [{ label: 'Fjord Maps', value: 'Ivo Tarn' }] },
      barcodes: [{ format: 'PKBarcodeFormatQR', message: createInviteLink(PAGE_URL, SHORT_CARD) }],
    });
  });

  it('shows a card that has only a name', () => {
    const files = buildPassFiles({
      displayName: '山田 🚀',
      themeId: 'fern',
      links: [],
      socials: [],
    });
    expect(readJsonEntry(files, 'pass.json').generic.primaryFields).toEqual([
      { key: 'name', value: '山田 🚀' },
    ]);
  });

  it('has one serial number per user', () => {
    const getSerialNumber = (card, userId) =>
      readJsonEntry(buildPassFiles(card, userId), 'pass.json').serialNumber;
    expect(getSerialNumber(LONG_CARD, 'ivo')).toBe(getSerialNumber(SHORT_CARD, 'ivo'));
    expect(getSerialNumber(SHORT_CARD, 'ada')).not.toBe(getSerialNumber(SHORT_CARD, 'ivo'));
  });
});

describe('a Google save link', () => {
  it('holds a signed pass with the name, the theme and the invite code', async () => {
    const { payload } = await jwtVerify(
      await buildGoogleJwt(SHORT_CARD),
      createPublicKey(keys.google.privateKey),
    );
    expect(payload).toMatchObject({
      aud: 'google',
      typ: 'savetowallet',
      iss: keys.google.clientEmail,
    });
    expect(payload.payload.genericObjects).toMatchObject([
      {
        header: { defaultLanguage: { value: 'Ivo Tarn' } },
        logo: { sourceUri: { uri: 'https://invite.example.com/logo.png' } },
        hexBackgroundColor: '#0C1438',
        barcode: { type: 'QR_CODE', value: createInviteLink(PAGE_URL, SHORT_CARD) },
      },
    ]);
  });

  it.each(['Ada Okafor', '山'.repeat(50), '🚀'.repeat(50)])(
    'stays within 1,800 characters for a full code and the name %s',
    async (displayName) => {
      expect((await buildGoogleJwt({ ...LONG_CARD, displayName })).length).toBeLessThanOrEqual(
        1_800,
      );
    },
  );

  it('has a new object id after the card changes', async () => {
    const getObjectId = async (card) =>
      decodeJwt(await buildGoogleJwt(card)).payload.genericObjects[0].id;
    expect(await getObjectId(LONG_CARD)).not.toBe(await getObjectId(SHORT_CARD));
  });
});

describe('issuePassLink', () => {
  it.each([
    ['apple', 'secret APPLE_WALLET_CREDENTIALS has missing or invalid fields: teamIdentifier'],
    ['google', 'secret GOOGLE_WALLET_CREDENTIALS has missing or invalid fields: issuerId'],
  ])('names the missing %s secret', async (wallet, message) => {
    const settings = {
      invitePageUrl: PAGE_URL,
      appleCredentialsJson: '',
      googleCredentialsJson: '{}',
    };
    const request = { wallet, inviteLink: createInviteLink(PAGE_URL, SHORT_CARD) };
    await expect(issuePassLink(settings, 'ivo', request)).rejects.toMatchObject({
      code: 'failed-precondition',
      message: expect.stringContaining(message),
    });
  });
});
