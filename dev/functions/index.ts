import { createVerifyPurchases } from '@wellmet/functions/src/billing/verify-purchases';
import { createSendNudge } from '@wellmet/functions/src/nudges/send-nudge';
import { initializeApp } from 'firebase-admin/app';
import testCertificates from '../billing/test-certificates.json';
import { loggingPushTransport } from '../fakes/logging-push-transport';

initializeApp();

export const verifyPurchases = createVerifyPurchases(testCertificates.root);
export const sendNudge = createSendNudge(loggingPushTransport);
export { downloadWalletPass, invite, issueWalletPass } from './sharing';
export { submitReport } from '@wellmet/functions/src/reports/submit-report';
export { deleteAccount } from '@wellmet/functions/src/account/delete-account';
export { createCloudCopy } from '@wellmet/functions/src/sync/create-cloud-copy';
export { removeCloudCopy } from '@wellmet/functions/src/sync/remove-cloud-copy';
