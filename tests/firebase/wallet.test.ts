import { readFileSync } from 'node:fs';
import { createInviteLink } from '@wellmet/core';
import { getFunctionUrl } from '@wellmet/dev/emulators/emulator-config';
import { SHORT_CARD } from '@wellmet/dev/sample-data/sample-cards';
import { seedAccount } from '@wellmet/dev/sample-data/seed-account';
import { addToWallet } from '@wellmet/mobile/src/client/sharing/add-to-wallet';
import { unzipSync } from 'fflate';
import { describe, expect, it } from 'vitest';
import { isPassSignatureValid, readJsonEntry } from '../support/pass-archive';
import { createEmulatorPhone } from './support/emulator-phone';

const INVITE_LINK = createInviteLink(`${getFunctionUrl('invite')}/`, SHORT_CARD);

/** Resolves with the URL that the app opens. */
async function requestPass(wallet, inviteLink = INVITE_LINK) {
  const { services, fakes } = createEmulatorPhone();
  await addToWallet(await seedAccount(services, {}), { wallet, inviteLink });
  return fakes.linking.openedUrls[0];
}

async function downloadPassFiles(url: string) {
  return unzipSync(new Uint8Array(await (await fetch(url)).arrayBuffer()));
}

describe('issueWalletPass', () => {
  it('refuses a user who is not signed in', async () => {
    const { cloudFunctions } = createEmulatorPhone().services;
    await expect(
      cloudFunctions.callFunction(
        'issueWalletPass',
        { wallet: 'apple', inviteLink: INVITE_LINK },
        60_000,
      ),
    ).rejects.toMatchObject({ code: 'unauthenticated' });
  });

  it('refuses a link that holds no card', async () => {
    await expect(requestPass('apple', 'https://example.com/')).rejects.toMatchObject({
      code: 'invalid-argument',
    });
  });

  it('returns a save link for Google Wallet', async () => {
    expect(await requestPass('google')).toMatch(
      /^https:\/\/pay\.google\.com\/gp\/v\/save\/[\w.-]+$/,
    );
  });
});

describe('downloadWalletPass', () => {
  it('sends a pass whose signature openssl verifies', async () => {
    const files = await downloadPassFiles(await requestPass('apple'));
    const { rootCertificate } = JSON.parse(readFileSync('.cache/test-wallet-keys.json', 'utf8'));
    expect(isPassSignatureValid(files, rootCertificate)).toBe(true);
  });

  it('sends the pass uncached, with the type that opens Wallet', async () => {
    const { headers } = await fetch(await requestPass('apple'));
    expect(headers.get('Content-Type')).toBe('application/vnd.apple.pkpass');
    expect(headers.get('Cache-Control')).toBe('no-store');
  });

  it('points the code at the invite page, whichever site the request named', async () => {
    const url = await requestPass('apple', createInviteLink('https://other.example/', SHORT_CARD));
    expect(readJsonEntry(await downloadPassFiles(url), 'pass.json').barcodes[0].message).toBe(
      INVITE_LINK,
    );
  });

  it('tells the user what to do when the token is not valid', async () => {
    const response = await fetch((await requestPass('apple')).slice(0, -4));
    expect(response.status).toBe(410);
    expect(await response.text()).toContain('tap Add to Wallet again');
  });
});
