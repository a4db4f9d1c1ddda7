import fc from 'fast-check';
import { expect, it } from 'vitest';
import { buildConnection } from '@wellmet/dev/sample-data/sample-connections';
import { connectionSchema, type Connection } from '@wellmet/core/src/connections/connection';
import type { Contact, PartialContact } from '@wellmet/core/src/contacts/contact';
import { runTaskToCompletion } from '@wellmet/core/src/contacts/incremental-task';
import { mergeContact } from '@wellmet/core/src/contacts/merge-contact';
import { planImport } from '@wellmet/core/src/contacts/plan-import';

const NOW = '2027-03-10T12:00:00.000Z';

function getPlan(partialContacts: PartialContact[], connections: Connection[] = []) {
  let idCount = connections.length;
  const emptyLists = { links: [], socials: [], phones: [], emails: [], tags: [] };
  const contacts = partialContacts.map((contact): Contact => ({ ...emptyLists, ...contact }));
  const createId = () => `id-${(idCount += 1)}`;
  return runTaskToCompletion(planImport(contacts, connections, { now: NOW, createId }));
}

function importContacts(contacts: PartialContact[], connections: Connection[] = []) {
  const { newConnections, additionsById } = getPlan(contacts, connections);
  const mergedConnections = connections.map((connection) =>
    (additionsById.get(connection.id) ?? []).reduce(mergeContact, connection),
  );
  return [...mergedConnections, ...newConnections];
}

it('creates a valid connection that is marked as imported', () => {
  const [connection] = importContacts([{ displayName: 'Ivo' }]);
  expect(connectionSchema.parse(connection)).toMatchObject({
    creationSource: 'import',
    metAt: NOW,
  });
});

it('keeps lastInteractionAt at createdAt for a future metAt', () => {
  const [connection] = importContacts([{ displayName: 'Ivo', metAt: '2030-01-01T00:00:00.000Z' }]);
  expect(connection).toMatchObject({ lastInteractionAt: NOW, createdAt: NOW });
});

it.each([
  [undefined, '2024-03-25T12:00:00.000Z'],
  ['2025-01-01T12:00:00.000Z', '2025-01-01T12:00:00.000Z'],
])('gives a match that was imported with metAt %s the metAt %s', (metAt, expectedMetAt) => {
  const ivo = { displayName: 'Ivo', emails: ['ivo@example.com'] };
  const connections = importContacts([{ ...ivo, metAt }]);
  const [connection] = importContacts([{ ...ivo, metAt: '2024-03-25T12:00:00.000Z' }], connections);
  expect(connection?.metAt).toBe(expectedMetAt);
});

it('stores a repeated number once', () => {
  const [connection] = importContacts([{ displayName: 'Ivo', phones: ['555-0100', '555 0100'] }]);
  expect(connection?.cardSnapshot.phones).toEqual(['555-0100']);
});

it('merges two entries for one person', () => {
  const ivo = { displayName: 'Ivo Tarn', emails: ['ivo@example.com'] };
  expect(getPlan([ivo, { ...ivo, company: 'Tessel' }])).toMatchObject({
    newConnections: [{ cardSnapshot: { company: 'Tessel' } }],
    repeatedCount: 1,
  });
});

it.each([
  ['a switchboard number', { phones: ['555 0100'] }],
  ['a company website', { links: [{ label: '', url: 'https://example.com' }] }],
  ['a company profile', { links: [{ label: '', url: 'https://github.com/tessel' }] }],
  ['a family email', { emails: ['tarns@example.com'] }],
])('does not merge two people in a file who share %s', (_description, details) => {
  const contacts = ['Ivo Tarn', 'Ana Tarn'].map((displayName) => ({ displayName, ...details }));
  expect(importContacts(contacts)).toHaveLength(2);
});

it('does not merge equal names in a file whose notes differ', () => {
  const contacts = ['Baker', 'Pilot'].map((notes) => ({ displayName: 'Sam', notes }));
  expect(importContacts(contacts)).toHaveLength(2);
});

it('completes a connection that has only a name', () => {
  const contact = { displayName: 'ivo tarn', emails: ['ivo@example.com'] };
  expect(importContacts([contact], [buildConnection('Ivo Tarn')])).toMatchObject([
    { cardSnapshot: { displayName: 'Ivo Tarn', emails: ['ivo@example.com'] } },
  ]);
});

it.each([
  ['email', { emails: ['a@example.com'] }, { emails: ['b@example.com'] }],
  ['company', { company: 'Tessel' }, { company: 'Moraine' }],
])('does not match an equal name with another %s', (_field, card, details) => {
  const plan = getPlan([{ displayName: 'Sam', ...details }], [buildConnection('Sam', { card })]);
  expect(plan.matchedCount).toBe(0);
});

it('adds nothing on a second import of any file', () => {
  const contactArbitrary = fc.record({
    displayName: fc.constantFrom('Ivo Tarn', 'ivo tarn', 'Ivo', 'Ana Tarn', 'Ana Li'),
    emails: fc.subarray(['a@example.com', 'b@example.com', 'info@example.com']),
    phones: fc.subarray(['555 0100', '+1 415 555 0100', '555 0101']),
    company: fc.constantFrom(undefined, 'Tessel', 'Moraine'),
    notes: fc.constantFrom(undefined, 'Baker', 'Pilot'),
    metAt: fc.constantFrom(undefined, '2024-03-25T12:00:00.000Z'),
    tags: fc.subarray(['Friend', 'Press']),
  });
  const fileArbitrary = fc.array(contactArbitrary, { maxLength: 6 });
  fc.assert(
    fc.property(fileArbitrary, fileArbitrary, (earlierFile, file) => {
      const connections = importContacts(file, importContacts(earlierFile));
      expect(importContacts(file, connections)).toEqual(connections);
    }),
    { seed: 11, numRuns: 2_000 },
  );
});
