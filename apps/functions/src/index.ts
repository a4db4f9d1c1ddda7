import { initializeApp } from 'firebase-admin/app';
import { APPLE_ROOT_CERTIFICATE } from './billing/apple-root-certificate';
import { createVerifyPurchases } from './billing/verify-purchases';

initializeApp();

export const verifyPurchases = createVerifyPurchases(APPLE_ROOT_CERTIFICATE);
