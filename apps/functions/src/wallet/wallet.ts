import { defineSecret, projectID } from 'firebase-functions/params';
import { INVITE_PAGE_URL } from '../invite/invite';
import { createWalletFunctions } from './wallet-functions';
import { APPLE_SECRET_NAME, GOOGLE_SECRET_NAME } from './wallet-settings';

const APPLE_CREDENTIALS = defineSecret(APPLE_SECRET_NAME);
const GOOGLE_CREDENTIALS = defineSecret(GOOGLE_SECRET_NAME);

export const { issueWalletPass, downloadWalletPass } = createWalletFunctions(
  () => ({
    invitePageUrl: INVITE_PAGE_URL.value(),
    downloadUrl: `https://us-central1-${projectID.value()}.cloudfunctions.net/downloadWalletPass`,
    appleCredentialsJson: APPLE_CREDENTIALS.value(),
    googleCredentialsJson: GOOGLE_CREDENTIALS.value(),
  }),
  { secrets: [APPLE_CREDENTIALS, GOOGLE_CREDENTIALS] },
);
