import { assertEmulatorPrerequisites, findChromium } from './prerequisites';
import { runProcess, runScript } from './processes';
import { ensureServers } from './servers';

runScript(async () => {
  assertEmulatorPrerequisites();
  findChromium();

  await runProcess('vitest', ['run', '--project=unit', '--project=client', '--project=build']);
  await runProcess('jest', []);
  await ensureServers();
  await runProcess('vitest', ['run', '--project=firebase', '--project=browser']);
});
