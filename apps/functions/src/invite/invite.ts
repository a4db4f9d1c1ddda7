import { defineString } from 'firebase-functions/params';
import { createInviteFunction } from './invite-function';

export const INVITE_PAGE_URL = defineString('INVITE_PAGE_URL', {
  description:
    "The root URL of the invite function's origin: the app's EXPO_PUBLIC_INVITE_PAGE_URL",
});
const APPLE_TEAM_ID = defineString('APPLE_TEAM_ID', {
  description: 'The 10-character Apple Developer team id',
});
const APP_STORE_ID = defineString('APP_STORE_ID', {
  description: "The digits in the app's App Store URL",
});
const ANDROID_FINGERPRINTS = defineString('ANDROID_FINGERPRINTS', {
  description: 'The SHA-256 fingerprints of the Android signing certificates, separated by commas',
});

export const invite = createInviteFunction(() => ({
  invitePageUrl: INVITE_PAGE_URL.value(),
  appleTeamId: APPLE_TEAM_ID.value(),
  appStoreId: APP_STORE_ID.value(),
  androidFingerprints: ANDROID_FINGERPRINTS.value().split(/\s*,\s*/),
}));
