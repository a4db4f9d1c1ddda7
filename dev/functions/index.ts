import { createVerifyPurchases } from '@wellmet/functions/src/billing/verify-purchases';
import { initializeApp } from 'firebase-admin/app';
import testCertificates from '../billing/test-certificates.json';

initializeApp();

export const verifyPurchases = createVerifyPurchases(testCertificates.root);
