import { chromium, type Browser } from 'playwright-core';
import { LOOPBACK_HOST } from '../emulators/emulator-config';
import { findChromium } from '../scripts/prerequisites';

/** A headless browser that resolves no host but loopback. */
export function launchChromium(extraArgs: string[] = []): Promise<Browser> {
  return chromium.launch({
    executablePath: findChromium(),
    args: [
      '--disable-gpu',
      '--disable-quic',
      `--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE ${LOOPBACK_HOST}`,
      ...extraArgs,
    ],
  });
}
