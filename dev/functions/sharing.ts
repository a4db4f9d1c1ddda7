import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { createInviteFunction } from '@wellmet/functions/src/invite/invite-function';
import { createWalletFunctions } from '@wellmet/functions/src/wallet/wallet-functions';
import { getFunctionUrl } from '../emulators/emulator-config';
import { generateTestWalletKeys, type TestWalletKeys } from '../wallet/test-wallet-keys';

const INVITE_PAGE_URL = `${getFunctionUrl('invite')}/`;
/** Relative to the bundle, which is in dev/functions/dist. */
const KEYS_PATH = path.join(__dirname, '../../../.cache/test-wallet-keys.json');

/** The emulator runs each function in its own process, so they share the keys through a file. */
async function loadTestWalletKeys(): Promise<TestWalletKeys> {
  if (!existsSync(KEYS_PATH))
    writeFileSync(KEYS_PATH, JSON.stringify(await generateTestWalletKeys()));
  return JSON.parse(readFileSync(KEYS_PATH, 'utf8'));
}

export const invite = createInviteFunction(() => ({
  invitePageUrl: INVITE_PAGE_URL,
  appleTeamId: 'TESTTEAM00',
  appStoreId: '0000000000',
  androidFingerprints: [Array(32).fill('00').join(':')],
}));

export const { issueWalletPass, downloadWalletPass } = createWalletFunctions(async () => {
  const { apple, google } = await loadTestWalletKeys();
  return {
    invitePageUrl: INVITE_PAGE_URL,
    downloadUrl: getFunctionUrl('downloadWalletPass'),
    appleCredentialsJson: JSON.stringify(apple),
    googleCredentialsJson: JSON.stringify(google),
  };
});
