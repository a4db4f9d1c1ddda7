import type { Installation } from '@wellmet/mobile/src/client/services/installation';

interface FakeInstallation extends Installation {
  installedAtMs: number;
}

export function createFakeInstallation(): FakeInstallation {
  const installation: FakeInstallation = {
    installedAtMs: 0,
    getInstalledAtMs: async () => installation.installedAtMs,
  };
  return installation;
}
