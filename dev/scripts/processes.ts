import { spawn, type ChildProcess, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');

/** Keeps the Expo CLI from contacting Expo's servers. */
export const EXPO_ENVIRONMENT = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

export type ProcessOptions = Omit<SpawnOptions, 'env'> & {
  env?: Record<string, string | undefined>;
};

const cleanupTasks: (() => unknown)[] = [];

/** Runs `task` when the script ends or is interrupted; later registrations run first. */
export function registerCleanup(task: () => unknown): void {
  cleanupTasks.unshift(task);
}

export function isRunning(child: ChildProcess): boolean {
  return child.exitCode === null && child.signalCode === null;
}

/** Starts a process that is stopped when the script ends. */
export function startProcess(
  command: string,
  args: string[],
  options: ProcessOptions = {},
): ChildProcess {
  const child = spawn(command, args, {
    cwd: ROOT_DIRECTORY,
    stdio: 'inherit',
    ...options,
    env: { ...process.env, ...options.env },
  });
  registerCleanup(async () => {
    if (!isRunning(child)) return;
    child.kill('SIGINT');
    await once(child, 'exit');
  });
  return child;
}

export async function runProcess(
  command: string,
  args: string[],
  options?: ProcessOptions,
): Promise<void> {
  const [exitCode] = await once(startProcess(command, args, options), 'exit');
  if (exitCode !== 0)
    throw new Error(`"${command} ${args.join(' ')}" exited with code ${exitCode}`);
}

/** Runs a script's main function, then its cleanup tasks. A failure prints only its message. */
export function runScript(main: () => Promise<void>): void {
  let isExiting = false;

  async function exit(exitCode: number) {
    if (isExiting) return;
    isExiting = true;
    for (const task of cleanupTasks) await task();
    process.exit(exitCode);
  }

  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => exit(130));
  main().then(
    () => exit(0),
    (error: Error) => {
      if (!isExiting) console.error(`\n${error.message}`);
      return exit(1);
    },
  );
}
