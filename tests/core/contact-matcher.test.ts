import { expect, it } from 'vitest';
import { buildConnection } from '@wellmet/dev/sample-data/sample-connections';
import type { PartialContact } from '@wellmet/core/src/contacts/contact';
import {
  createContactMatcher,
  findMatchCandidates,
} from '@wellmet/core/src/contacts/contact-matcher';

const ada = buildConnection('Ada Okafor', {
  card: {
    emails: ['ada@example.com', 'info@example.com'],
    phones: ['+44 20 7946 0958'],
    socials: [{ network: 'linkedin', handle: 'ada-okafor' }],
    links: [{ label: '', url: 'https://example.com' }],
  },
});
const matcher = createContactMatcher([ada]);
const createLinks = (url: string) => [{ label: '', url }];

const MATCHING_CARDS: [string, PartialContact][] = [
  ['an email in another case', { displayName: 'Mum', emails: ['ADA@example.com'] }],
  [
    'a profile URL',
    { displayName: 'A', links: createLinks('http://uk.linkedin.com/in/Ada-Okafor/?x') },
  ],
  ['a national number', { displayName: 'OKAFOR, Adá', phones: ['020 7946 0958'] }],
  ['a number with (0)', { displayName: 'Ada', phones: ['+44 (0)20 7946-0958'] }],
  ['a number and an initial', { displayName: 'A. Okafor', phones: ['0044 2079460958'] }],
  ['a number without a name', { displayName: '02079460958', phones: ['02079460958'] }],
];

it.each(MATCHING_CARDS)('matches by %s', (_identifier, card) => {
  expect(matcher.findMatch(card)).toBe(ada);
});

it.each(MATCHING_CARDS)('narrows the candidates by %s', (_identifier, card) => {
  const ben = buildConnection('Ben Ito', { card: { emails: ['ben@example.com'] } });
  expect(findMatchCandidates([ben, ada], card)).toEqual([ada]);
});

it.each([
  ['a switchboard number', { displayName: 'Ben Okafor', phones: ['+44 20 7946 0958'] }],
  [
    'a number beside another email',
    { displayName: 'ben@example.com', emails: ['ben@example.com'], phones: ['020 7946 0958'] },
  ],
  ['a shared mailbox', { displayName: 'Ben Ito', emails: ['info@example.com'] }],
  ['a company website', { displayName: 'Ben Ito', links: createLinks('https://example.com') }],
  ['a number with another area code', { displayName: 'Ada Okafor', phones: ['+44 29 7946 0958'] }],
  ['a number with an extension', { displayName: 'Ada', phones: ['+44 20 7946 0958 x12'] }],
  ['the name alone', { displayName: 'Ada Okafor' }],
])('does not match by %s', (_identifier, card) => {
  expect(matcher.findMatch(card)).toBeUndefined();
});

it('finds one of many colleagues who share a number', () => {
  const phones = ['555 0100'];
  const colleagues = Array.from({ length: 100 }, (_, index) =>
    buildConnection(`Colleague ${index}`, { card: { phones } }),
  );
  const match = createContactMatcher(colleagues).findMatch({ displayName: 'Colleague 99', phones });
  expect(match?.id).toBe('colleague-99');
});
