import { expect, it } from 'vitest';
import { buildConnection } from '@wellmet/dev/sample-data/sample-connections';
import { getMergeResult, mergeContact } from '@wellmet/core/src/contacts/merge-contact';

const displayName = 'A. Okafor';
const ada = buildConnection('Ada Okafor', {
  notes: 'Likes robots',
  tags: ['Robotics'],
  metPlace: 'Lisbon',
  card: {
    company: 'Tessel',
    phones: ['+1 415 555 0132'],
    emails: ['ada@example.com'],
    socials: [{ network: 'github', handle: 'ada' }],
    links: [{ label: 'Site', url: 'https://example.com' }],
  },
});

it('adds missing values after the existing ones', () => {
  const contact = {
    displayName,
    headline: 'CTO',
    phones: ['555 0199'],
    tags: ['Press'],
    notes: 'Vegan',
  };
  expect(mergeContact(ada, contact)).toMatchObject({
    cardSnapshot: { headline: 'CTO', phones: ['+1 415 555 0132', '555 0199'] },
    tags: ['Robotics', 'Press'],
    notes: 'Likes robots\n\nVegan',
  });
});

it('overwrites nothing', () => {
  const contact = {
    displayName,
    company: 'Moraine',
    metPlace: 'Oslo',
    metAt: '2020-01-01T00:00:00Z',
  };
  expect(mergeContact(ada, contact)).toBe(ada);
});

it('adds no other spelling of an existing value', () => {
  const contact = {
    displayName,
    phones: ['(415) 555-0132'],
    emails: ['Ada@Example.com'],
    links: ['http://www.example.com/', 'https://github.com/Ada'].map((url) => ({ label: '', url })),
    tags: ['robotics'],
    notes: 'Likes  robots\n',
  };
  expect(mergeContact(ada, contact)).toBe(ada);
});

it('puts details in the notes of a peer, whose card is their own', () => {
  const peer = { ...ada, peerUserId: 'ada' };
  expect(mergeContact(peer, { displayName, phones: ['555 0199'] })).toEqual({
    ...peer,
    notes: 'Likes robots\n555 0199',
  });
});

it('reports a note that exceeds the remaining length', () => {
  const connection = { ...ada, notes: 'x'.repeat(4_999) };
  expect(getMergeResult(connection, { displayName, notes: 'Vegan' })).toEqual({
    connection,
    problems: ['“Vegan” doesn’t fit in your notes about this person.'],
  });
});

it('reports the links above the limit', () => {
  const links = [...'abcdefghij'].map((host) => ({ label: '', url: `https://${host}.example` }));
  expect(getMergeResult(ada, { displayName, links }).problems).toEqual([
    '“https://j.example” is over the limit of 10 links.',
  ]);
});

it('adds no phone above the limit', () => {
  const phones = Array.from({ length: 30 }, (_, index) => `555 ${1_000 + index}`);
  expect(mergeContact(ada, { displayName, phones }).cardSnapshot.phones).toHaveLength(30);
});
