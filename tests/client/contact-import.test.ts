import { formatConnectionsCsv } from '@wellmet/core';
import { previewImport } from '@wellmet/mobile/src/client/contact-files/preview-import';
import { runInSlices } from '@wellmet/mobile/src/client/contact-files/run-in-slices';
import { saveImport } from '@wellmet/mobile/src/client/contact-files/save-import';
import { describe, expect, it, vi } from 'vitest';
import { createVirtualClock } from '../../dev/fakes/virtual-clock';
import { buildConnection, createSampleConnections } from '../../dev/sample-data/sample-connections';
import { createClientWorld } from '../support/client-world';

const LONG_FILE = formatConnectionsCsv(createSampleConnections(1_200, Date.parse('2027-03-01')));

async function startImporter(records = {}) {
  const world = createClientWorld();
  const { account, fakes } = await world.startPhone('Ada Okafor', { records });
  return {
    fakes,
    connections: account.records.connections,
    async getPlan(text: string) {
      return (await previewImport(account, { name: 'people.csv', bytes: Buffer.from(text) })).plan;
    },
    savePlan: (plan, options?) =>
      Promise.all([saveImport(account, plan, options), world.clock.advance(0)]),
  };
}

it('saves nothing for a preview', async () => {
  const { connections, getPlan } = await startImporter();
  await getPlan('Name\nIvo');
  expect(connections.getAll()).toEqual([]);
});

it('does not apply the active event', async () => {
  const event = {
    id: 'expo',
    name: 'Expo Day',
    startAt: '2027-03-10T00:00:00.000Z',
    endAt: '2027-03-11T00:00:00.000Z',
    active: true,
  };
  const { connections, getPlan, savePlan } = await startImporter({ events: [event] });
  await savePlan(await getPlan('Name\nIvo'));
  expect(connections.getAll().map(({ eventId, tags }) => [eventId, tags])).toEqual([
    [undefined, []],
  ]);
});

it('writes in batches of 500', async () => {
  const { fakes, getPlan, savePlan } = await startImporter();
  const writeEntries = vi.spyOn(fakes.keyValueStorage, 'writeEntries');
  await savePlan(await getPlan(LONG_FILE));
  expect(writeEntries.mock.calls.map(([entries]) => entries.length)).toEqual([500, 500, 200]);
});

it('keeps a note that was edited after the preview', async () => {
  const { connections, getPlan, savePlan } = await startImporter({
    connections: [buildConnection('Ivo')],
  });
  const plan = await getPlan('Name,Notes\nIvo,From the file');
  await connections.update('ivo', (connection) => ({ ...connection, notes: 'Typed' }));
  await savePlan(plan);
  expect(connections.get('ivo').notes).toBe('Typed\n\nFrom the file');
});

it('adds no one twice when a save is retried after a full disk', async () => {
  const { fakes, connections, getPlan, savePlan } = await startImporter();
  const plan = await getPlan(LONG_FILE);
  fakes.disk.remainingWriteCount = 700;
  await expect(savePlan(plan)).rejects.toMatchObject({ code: 'storageFailed' });
  fakes.disk.remainingWriteCount = Infinity;
  await savePlan(plan);
  expect(connections.getAll()).toHaveLength(1_200);
});

it('plans only the rest after an aborted save', async () => {
  const { getPlan, savePlan } = await startImporter();
  const abortedSave = savePlan(await getPlan(LONG_FILE), { signal: AbortSignal.abort() });
  await expect(abortedSave).rejects.toMatchObject({ code: 'aborted' });
  expect((await getPlan(LONG_FILE)).newConnections).toHaveLength(700);
});

it('plans no change for an export of the same account', async () => {
  const sampleConnections = createSampleConnections(200, Date.parse('2027-03-01'));
  const { getPlan } = await startImporter({ connections: sampleConnections });
  expect(await getPlan(formatConnectionsCsv(sampleConnections))).toEqual({
    newConnections: [],
    additionsById: new Map(),
    matchedCount: 200,
    repeatedCount: 0,
    errors: [],
  });
});

describe('runInSlices', () => {
  function* runSlowTask(clock) {
    for (let stepNumber = 1; stepNumber <= 10; stepNumber += 1) {
      clock.jump(10);
      yield stepNumber / 10;
    }
  }

  it('reports progress once for each 40 ms of work', async () => {
    const clock = createVirtualClock();
    const onProgress = vi.fn();
    await Promise.all([runInSlices(clock, runSlowTask(clock), { onProgress }), clock.advance(100)]);
    expect(onProgress.mock.calls).toEqual([[0.4], [0.8]]);
  });

  it('lets a timer run after the first slice', async () => {
    const clock = createVirtualClock(0);
    let timerRanAtMs;
    clock.scheduleTimeout(() => (timerRanAtMs = clock.getNowMs()), 0);
    await Promise.all([runInSlices(clock, runSlowTask(clock)), clock.advance(100)]);
    expect(timerRanAtMs).toBe(40);
  });
});
