import { spawnSync } from 'node:child_process';
import { connect } from 'node:net';
import which from 'which';
import { LOOPBACK_HOST } from '../emulators/emulator-config';

const CHROMIUM_COMMANDS = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

export function assertEmulatorPrerequisites(): void {
  // macOS has a `java` launcher on PATH even when no Java is installed.
  if (spawnSync('java', ['-version']).status !== 0) {
    throw new Error('Java was not found on PATH. The Firestore emulator needs it; see README.md.');
  }
  if (!which.sync('firebase', { nothrow: true })) {
    throw new Error(
      'The Firebase CLI was not found on PATH. Install it with "npm install --global firebase-tools@14".',
    );
  }
}

export function findChromium(): string {
  const commands = process.env.CHROMIUM_PATH ? [process.env.CHROMIUM_PATH] : CHROMIUM_COMMANDS;
  const executablePath = commands
    .map((command) => which.sync(command, { nothrow: true }))
    .find(Boolean);
  if (!executablePath)
    throw new Error(
      'Chromium was not found on PATH. Install Chromium or Chrome, or set CHROMIUM_PATH.',
    );
  return executablePath;
}

export function isPortOpen(port: number): Promise<boolean> {
  return new Promise((resolve) => {
    const socket = connect(port, LOOPBACK_HOST);
    socket.once('error', () => resolve(false));
    socket.once('connect', () => {
      socket.destroy();
      resolve(true);
    });
  });
}

export async function assertPortFree(port: number, serverName: string): Promise<void> {
  if (await isPortOpen(port)) {
    throw new Error(
      `Port ${port} is in use, and ${serverName} needs it. Stop the program that listens there, such as another "npm run dev".`,
    );
  }
}
