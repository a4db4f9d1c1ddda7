import { readFileSync } from 'node:fs';
import path from 'node:path';
import { parseEnv } from 'node:util';
import { ROOT_DIRECTORY } from './processes';

export const APP_DIRECTORY = path.join(ROOT_DIRECTORY, 'apps/mobile');

/** Well-formed values that identify no real project. */
export function readExampleEnvironment(): Record<string, string> {
  return parseEnv(readFileSync(path.join(APP_DIRECTORY, '.env.example'), 'utf8')) as Record<
    string,
    string
  >;
}
