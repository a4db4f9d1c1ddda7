import { chromium, type Browser } from 'playwright-core';
import { LOOPBACK_HOST } from '../emulators/emulator-config';
import { findChromium } from '../scripts/prerequisites';

/** A headless browser that resolves no host but loopback. */
export function launchChromium(extraArgs: string[] = []): Promise<Browser> {
  return chromium.launch({
    executablePath: findChromium(),
    // Playwright's own handler exits the process before `runScript` has stopped the emulators.
    handleSIGINT: false,
    args: [
      '--disable-gpu',
      '--disable-quic',
      `--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE ${LOOPBACK_HOST}`,
      ...extraArgs,
    ],
  });
}
