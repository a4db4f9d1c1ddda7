import type { ConfigContext, ExpoConfig } from 'expo/config';

const REQUIRED_VARIABLES = [
  'EXPO_PUBLIC_FIREBASE_API_KEY',
  'EXPO_PUBLIC_FIREBASE_PROJECT_ID',
  'EXPO_PUBLIC_FIREBASE_APP_ID',
  'EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID',
  'EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID',
  'EXPO_PUBLIC_INVITE_PAGE_URL',
];

/** Adds the settings of one deployment to app.json, which the development app shares. */
export default function createProductionConfig({ config }: ConfigContext): Partial<ExpoConfig> {
  const missingNames = REQUIRED_VARIABLES.filter((name) => !Reflect.get(process.env, name));
  if (missingNames.length > 0) {
    throw new Error(
      `Environment variables not set: ${missingNames.join(', ')}. See apps/mobile/.env.example.`,
    );
  }
  const inviteHost = new URL(String(process.env.EXPO_PUBLIC_INVITE_PAGE_URL)).host;
  const iosUrlScheme = String(process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID)
    .split('.')
    .reverse()
    .join('.');

  return {
    ...config,
    ios: { ...config.ios, usesAppleSignIn: true, associatedDomains: [`applinks:${inviteHost}`] },
    android: {
      ...config.android,
      intentFilters: [
        {
          action: 'VIEW',
          autoVerify: true,
          category: ['BROWSABLE', 'DEFAULT'],
          data: [{ scheme: 'https', host: inviteHost, path: '/' }],
        },
      ],
    },
    plugins: [
      ...(config.plugins ?? []),
      'expo-apple-authentication',
      ['@react-native-google-signin/google-signin', { iosUrlScheme }],
    ],
  };
}
