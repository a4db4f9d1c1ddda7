import { assertEmulatorPrerequisites, findChromium } from './prerequisites';
import { runProcess, runScript } from './processes';
import { ensureServers } from './servers';

runScript(async () => {
  assertEmulatorPrerequisites();
  findChromium();

  await runProcess('vitest', ['run', '--project=unit', '--project=client', '--project=build']);
  await runProcess('jest', []);
  await ensureServers();
  // The emulator tests run while the browser tests wait for Metro's bundle.
  await Promise.all([
    runProcess('vitest', ['run', '--project=firebase']),
    runProcess('vitest', ['run', '--project=browser']),
  ]);
});
