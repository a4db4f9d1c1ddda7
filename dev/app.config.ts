import path from 'node:path';
import type { ConfigContext, ExpoConfig } from 'expo/config';
import appJson from '../apps/mobile/app.json';

const DEV_APP_ID = 'app.wellmet.dev';

/** The app's own configuration under another name and id, so both install side by side. */
export default function createDevConfig({ projectRoot }: ConfigContext): ExpoConfig {
  const appDirectory = path.join(projectRoot, '../apps/mobile');
  const config: ExpoConfig = JSON.parse(JSON.stringify(appJson.expo), (_key, value) =>
    typeof value === 'string' && value.startsWith('./') ? path.join(appDirectory, value) : value,
  );
  return {
    ...config,
    name: 'Wellmet Dev',
    platforms: ['ios', 'android', 'web'],
    ios: { ...config.ios, bundleIdentifier: DEV_APP_ID },
    android: { ...config.android, package: DEV_APP_ID },
  };
}
