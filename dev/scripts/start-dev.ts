import { once } from 'node:events';
import { parseArgs } from 'node:util';
import { exposeEmulatorsOnLan } from './lan-proxy';
import { assertPortFree } from './prerequisites';
import { runScript } from './processes';
import { METRO_PORT, PREVIEW_URL, startEmulators, startMetro } from './servers';

runScript(async () => {
  const { values } = parseArgs({ options: { lan: { type: 'boolean', default: false } } });
  await assertPortFree(METRO_PORT, 'Metro');

  console.log('Starting the Firebase emulators (log: .cache/emulators.log)');
  const emulators = await startEmulators({ isInteractive: true });
  if (values.lan) exposeEmulatorsOnLan();
  const metro = await startMetro({ isInteractive: true, isLan: values.lan });

  console.log(`\nWellmet is running. Open ${PREVIEW_URL} for three simulated phones.\n`);
  await Promise.race([once(emulators, 'exit'), once(metro, 'exit')]);
});
