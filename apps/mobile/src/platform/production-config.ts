import { z } from 'zod';

const requiredText = z.string().min(1);

const environmentSchema = z.object({
  EXPO_PUBLIC_FIREBASE_API_KEY: requiredText,
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: requiredText,
  EXPO_PUBLIC_FIREBASE_APP_ID: requiredText,
  EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID: requiredText,
  EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID: requiredText,
  EXPO_PUBLIC_INVITE_PAGE_URL: requiredText,
});

/** Expo inlines a variable only where it is written out as `process.env.NAME`. */
export function readProductionConfig() {
  return environmentSchema.parse({
    EXPO_PUBLIC_FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    EXPO_PUBLIC_FIREBASE_APP_ID: process.env.EXPO_PUBLIC_FIREBASE_APP_ID,
    EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID: process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID,
    EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID: process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
    EXPO_PUBLIC_INVITE_PAGE_URL: process.env.EXPO_PUBLIC_INVITE_PAGE_URL,
  });
}
