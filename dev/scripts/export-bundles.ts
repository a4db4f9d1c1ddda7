import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { APP_DIRECTORY, readExampleEnvironment } from './example-environment';
import { EXPO_ENVIRONMENT, runProcess, runScript } from './processes';

const OUTPUT_DIRECTORY = path.join(APP_DIRECTORY, 'dist');

function assertNoDevSources(sourceMapPath: string) {
  const { sources }: { sources: string[] } = JSON.parse(
    readFileSync(path.join(OUTPUT_DIRECTORY, sourceMapPath), 'utf8'),
  );
  const devSources = sources.filter((source) =>
    /^\/?(dev|tests|bench)\/|@wellmet\/dev/.test(source),
  );
  if (devSources.length > 0) throw new Error(`${sourceMapPath} includes ${devSources.join(', ')}`);
  console.log(`${sourceMapPath}: ${sources.length} sources, none from dev/`);
}

runScript(async () => {
  const isConfigured =
    existsSync(path.join(APP_DIRECTORY, '.env')) ||
    'EXPO_PUBLIC_FIREBASE_PROJECT_ID' in process.env;
  if (!isConfigured)
    console.log(
      'apps/mobile/.env does not exist. Using .env.example: these bundles only check the build.',
    );

  const args = ['export', '--platform', 'ios', '--platform', 'android', '--source-maps'];
  // Metro's cache can hold modules with the inlined variables of an earlier export.
  if (isConfigured) args.push('--clear');
  await runProcess('expo', [...args, '--no-bytecode'], {
    cwd: APP_DIRECTORY,
    env: { ...EXPO_ENVIRONMENT, ...(isConfigured ? {} : readExampleEnvironment()) },
  });
  readdirSync(OUTPUT_DIRECTORY, { recursive: true, encoding: 'utf8' })
    .filter((file) => file.endsWith('.map'))
    .forEach(assertNoDevSources);
});
