import { getInstallationTimeAsync } from 'expo-application';
import type { Installation } from '../client/services/installation';

export function createInstallation(): Installation {
  return { getInstalledAtMs: async () => (await getInstallationTimeAsync()).getTime() };
}
