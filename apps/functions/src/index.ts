import { initializeApp } from 'firebase-admin/app';
import { APPLE_ROOT_CERTIFICATE } from './billing/apple-root-certificate';
import { createVerifyPurchases } from './billing/verify-purchases';
import { unavailablePushTransport } from './nudges/push-transport';
import { createSendNudge } from './nudges/send-nudge';

initializeApp();

export const verifyPurchases = createVerifyPurchases(APPLE_ROOT_CERTIFICATE);
export const sendNudge = createSendNudge(unavailablePushTransport);
export { invite } from './invite/invite';
export { downloadWalletPass, issueWalletPass } from './wallet/wallet';
export { submitReport } from './reports/submit-report';
export { cleanUpRooms } from './rooms/clean-up-rooms';
export { deleteAccount } from './account/delete-account';
export { createCloudCopy } from './sync/create-cloud-copy';
export { removeCloudCopy } from './sync/remove-cloud-copy';
