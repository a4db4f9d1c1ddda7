import { buildConnection } from '@wellmet/dev/sample-data/sample-connections';
import { deleteConnections } from '@wellmet/mobile/src/client/connections/delete-connections';
import { createTextAutosave } from '@wellmet/mobile/src/client/connections/text-autosave';
import { getTextDraft, setTextDraft } from '@wellmet/mobile/src/client/connections/text-drafts';
import { describe, expect, it, vi } from 'vitest';
import { createClientWorld } from '../support/client-world';
import { createSyncWorld, syncPhones } from '../support/sync-world';

const OVER_LIMIT_TEXT = 'x'.repeat(5_001);

async function openField(field = 'notes') {
  const { clock, startPhone } = createClientWorld();
  const phone = await startPhone('Ada', {
    records: { connections: [buildConnection('Ben', { notes: 'Robots.' })] },
  });
  const autosave = createTextAutosave(phone.account, 'ben', field);
  autosave.start();
  return {
    clock,
    phone,
    autosave,
    getRecord: () => phone.account.records.connections.get('ben'),
    changeRecord: (change) =>
      phone.account.records.connections.update('ben', (record) => ({ ...record, ...change })),
    async readTextAfterRestart() {
      await phone.restart();
      return createTextAutosave(phone.account, 'ben', field).store.getState().text;
    },
  };
}

it('saves a burst of keystrokes with one write', async () => {
  const { autosave, clock, phone } = await openField();
  const onWrite = vi.fn();
  phone.account.records.connections.store.subscribe(({ values }) => onWrite(values[0].notes));
  for (const text of ['T', 'Te', 'Tea']) {
    autosave.setText(text);
    await clock.advance(200);
  }
  await clock.advance(400);
  expect(onWrite.mock.calls).toEqual([['Tea']]);
});

it('saves within 5 s while typing never pauses', async () => {
  const { autosave, clock, getRecord } = await openField();
  for (let length = 1; length <= 10; length += 1) {
    autosave.setText('a'.repeat(length));
    await clock.advance(500);
  }
  expect(getRecord().notes).toBe('aaaaaaaaaa');
});

it.each(['inactive', 'background'])('saves at once when the app becomes %s', async (state) => {
  const { autosave, clock, phone, getRecord } = await openField();
  autosave.setText('Tea');
  phone.fakes.appLifecycle.setState(state);
  await clock.advance(0);
  expect(getRecord().notes).toBe('Tea');
});

it.each([
  ['notes', '2027-03-10T12:00:00.000Z'],
  ['metPlace', '2027-01-04T10:00:00.000Z'],
])('after an edit of %s, lastInteractionAt is %s', async (field, expected) => {
  const { autosave, getRecord } = await openField(field);
  autosave.setText('Lisbon');
  await autosave.flush();
  expect(getRecord()).toMatchObject({ [field]: 'Lisbon', lastInteractionAt: expected });
});

it('leaves a trailing space in the field after a save', async () => {
  const { autosave } = await openField();
  autosave.setText('Likes ');
  await autosave.flush();
  expect(autosave.store.getState()).toEqual({ text: 'Likes ', status: 'saved' });
});

it('keeps a keystroke that arrives during a write', async () => {
  const { autosave, clock, phone, getRecord } = await openField();
  const storage = phone.fakes.keyValueStorage;
  const { writeEntries } = storage;
  vi.spyOn(storage, 'writeEntries').mockImplementationOnce((entries) => {
    autosave.setText('Coffee');
    return writeEntries(entries);
  });
  autosave.setText('Tea');
  await autosave.flush();
  await clock.advance(600);
  expect(getRecord().notes).toBe('Coffee');
});

describe('after a failed write', () => {
  async function failWrite() {
    const field = await openField();
    field.phone.fakes.disk.remainingWriteCount = 0;
    field.autosave.setText('Tea');
    await field.autosave.flush();
    return field;
  }

  it('keeps the text', async () => {
    const { autosave } = await failWrite();
    expect(autosave.store.getState()).toEqual({ text: 'Tea', status: 'failed' });
  });

  it('retries when the app returns to the foreground', async () => {
    const { clock, phone, getRecord } = await failWrite();
    phone.fakes.disk.remainingWriteCount = Infinity;
    phone.fakes.appLifecycle.setState('active');
    await clock.advance(0);
    expect(getRecord().notes).toBe('Tea');
  });
});

describe('at the length limit', () => {
  async function saveText(text) {
    const field = await openField();
    field.autosave.setText(text);
    await field.autosave.flush();
    return field;
  }

  it('saves 5,000 emoji', async () => {
    const { getRecord } = await saveText('🚀'.repeat(5_000));
    expect(getRecord().notes).toBe('🚀'.repeat(5_000));
  });

  it('keeps longer text out of the record', async () => {
    const { getRecord } = await saveText(OVER_LIMIT_TEXT);
    expect(getRecord().notes).toBe('Robots.');
  });

  it('restores longer text after a restart', async () => {
    const { readTextAfterRestart } = await saveText(OVER_LIMIT_TEXT);
    expect(await readTextAfterRestart()).toBe(OVER_LIMIT_TEXT);
  });

  it.each(['Shorter', 'Robots.'])('deletes the draft once the text is %j', async (text) => {
    const { autosave, readTextAfterRestart } = await saveText(OVER_LIMIT_TEXT);
    autosave.setText(text);
    await autosave.flush();
    expect(await readTextAfterRestart()).toBe(text);
  });

  it('deletes the draft with its connection', async () => {
    const { phone } = await saveText(OVER_LIMIT_TEXT);
    await deleteConnections(phone.account, ['ben']);
    expect([...phone.fakes.disk.entries.values()].join()).not.toContain(OVER_LIMIT_TEXT);
  });
});

describe('when the record changes while the field is open', () => {
  it('shows the new text in an unedited field', async () => {
    const { autosave, changeRecord } = await openField();
    await changeRecord({ notes: 'Drones.' });
    expect(autosave.store.getState().text).toBe('Drones.');
  });

  it('combines the change with unsaved text', async () => {
    const { autosave, changeRecord } = await openField();
    autosave.setText('Robots. Tea.');
    await changeRecord({ notes: 'Robots. Drones.' });
    expect(autosave.store.getState().text).toBe('Robots. Tea.\nDrones.');
  });

  it('does not overwrite a change that is still in the write queue', async () => {
    const { autosave, changeRecord, getRecord } = await openField();
    autosave.setText('Robots. Tea.');
    await Promise.all([changeRecord({ notes: 'Robots. Drones.' }), autosave.flush()]);
    expect(getRecord().notes).toBe('Robots. Tea.\nDrones.');
  });

  it('preserves a change to another field', async () => {
    const { autosave, changeRecord, getRecord } = await openField();
    autosave.setText('Tea');
    await Promise.all([changeRecord({ tags: ['Press'] }), autosave.flush()]);
    expect(getRecord()).toMatchObject({ notes: 'Tea', tags: ['Press'] });
  });
});

it('deletes the draft of a connection that another phone deleted', async () => {
  const records = { connections: [buildConnection('Ben')] };
  const { first, second } = await createSyncWorld().startSyncedPhones({ records });
  await setTextDraft(first.account, 'ben', 'notes', { baseText: '', text: OVER_LIMIT_TEXT });
  await deleteConnections(second.account, ['ben']);
  await syncPhones(second, first);
  expect(getTextDraft(first.account, 'ben', 'notes')).toBeUndefined();
});
