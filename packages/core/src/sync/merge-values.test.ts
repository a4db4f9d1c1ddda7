import { describe, expect, it } from 'vitest';
import { mergeRecordValues } from './merge-values';

const JANUARY = '2027-01-01T09:00:00.000Z';
const FEBRUARY = '2027-02-01T09:00:00.000Z';
const MARCH = '2027-03-01T09:00:00.000Z';

const CARD = {
  id: 'card',
  displayName: 'Ben',
  themeId: 'lagoon',
  links: [],
  socials: [],
  version: 3,
  updatedAt: JANUARY,
};
const BASE_VALUES = {
  profiles: CARD,
  connections: {
    id: 'ben',
    peerUserId: 'ben',
    peerPublicKey: 'old key',
    cardSnapshot: CARD,
    notes: 'Met at the expo.',
    tags: ['Design', 'Press'],
    metAt: JANUARY,
    createdAt: JANUARY,
    lastInteractionAt: JANUARY,
    blocked: false,
  },
  reminders: { id: 'call', dueAt: JANUARY, repeat: 'monthly', note: '', state: 'scheduled' },
  places: { id: 'cafe', name: 'Café', category: 'coffee', note: '', status: 'wantToGo' },
};

function mergeEdits(collectionName, localChanges, remoteChanges, { hasBase = true } = {}) {
  const base = BASE_VALUES[collectionName];
  return mergeRecordValues(collectionName, {
    base: hasBase ? base : undefined,
    local: { ...base, ...localChanges },
    remote: { ...base, ...remoteChanges },
  });
}

describe('any record', () => {
  it('keeps edits to different fields', () => {
    expect(mergeEdits('places', { status: 'been' }, { name: 'Café Luso' })).toMatchObject({
      status: 'been',
      name: 'Café Luso',
    });
  });

  it('takes the remote value of a field that both sides changed', () => {
    expect(mergeEdits('places', { name: 'Local' }, { name: 'Remote' }).name).toBe('Remote');
  });

  it('keeps both texts of a note', () => {
    expect(mergeEdits('places', { note: 'Quiet' }, { note: 'Cash' }).note).toBe('Cash\n\nQuiet');
  });
});

it('keeps the visit to a place that both phones received', () => {
  const visit = { status: 'been', verifiedAt: MARCH };
  expect(mergeEdits('places', visit, {}, { hasBase: false })).toMatchObject(visit);
});

describe('a connection', () => {
  const mergeConnection = (...args) => mergeEdits('connections', ...args);

  it('does not repeat the common part of two extended notes', () => {
    expect(
      mergeConnection(
        { notes: 'Met at the expo. Likes tea.' },
        { notes: 'Met at the expo. Has a dog.' },
      ).notes,
    ).toBe('Met at the expo. Has a dog.\n\nLikes tea.');
  });

  it('keeps a short note that also occurs inside the other text', () => {
    expect(mergeConnection({ notes: 'tea' }, { notes: 'team lead' }).notes).toBe(
      'team lead\n\ntea',
    );
  });

  it('does not repeat the lines that two notes share without a base', () => {
    const merged = mergeConnection(
      { notes: 'Expo\nTea' },
      { notes: 'Expo\nDog' },
      { hasBase: false },
    );
    expect(merged.notes).toBe('Expo\nDog\n\nTea');
  });

  it('keeps an edited note that the other side cleared', () => {
    expect(mergeConnection({ notes: '' }, { notes: 'Has a dog.' }).notes).toBe('Has a dog.');
  });

  it('does not cut notes at the length limit', () => {
    const { notes } = mergeConnection({ notes: 'a'.repeat(5_000) }, { notes: 'b'.repeat(5_000) });
    expect(notes).toHaveLength(10_002);
  });

  it('applies the tag additions and removals of both sides', () => {
    const { tags } = mergeConnection({ tags: ['Design', 'Friend'] }, { tags: ['Press', 'Mentor'] });
    expect(tags).toEqual(['Mentor', 'Friend']);
  });

  it('treats tags that differ in case as one', () => {
    expect(mergeConnection({ tags: ['mentor'] }, { tags: ['Mentor'] }).tags).toEqual(['Mentor']);
  });

  it('keeps the later interaction', () => {
    const merged = mergeConnection({ lastInteractionAt: MARCH }, { lastInteractionAt: FEBRUARY });
    expect(merged.lastInteractionAt).toBe(MARCH);
  });

  it('keeps the earlier of two independent first meetings', () => {
    expect(mergeConnection({ metAt: JANUARY }, { metAt: MARCH }, { hasBase: false }).metAt).toBe(
      JANUARY,
    );
  });

  it('takes the whole card with the higher version', () => {
    const newest = { ...CARD, version: 5, headline: 'Founder' };
    const older = { ...CARD, version: 4, company: 'Tessel' };
    expect(mergeConnection({ cardSnapshot: newest }, { cardSnapshot: older }).cardSnapshot).toEqual(
      newest,
    );
  });

  it('takes the card of a newly accepted key, whatever its version', () => {
    const accepted = { peerPublicKey: 'new key', cardSnapshot: { ...CARD, version: 1 } };
    expect(mergeConnection(accepted, { cardSnapshot: { ...CARD, version: 4 } })).toMatchObject(
      accepted,
    );
  });

  it('merges the card of a person without the app by field', () => {
    const editCard = (changes) => ({
      peerUserId: undefined,
      cardSnapshot: { ...CARD, ...changes },
    });
    const { cardSnapshot } = mergeConnection(
      editCard({ headline: 'Founder', version: 5 }),
      editCard({ company: 'Tessel', version: 4 }),
    );
    expect(cardSnapshot).toMatchObject({ headline: 'Founder', company: 'Tessel' });
  });
});

describe('the own profile', () => {
  it('gets a version above both sides when it combines them', () => {
    expect(
      mergeEdits(
        'profiles',
        { headline: 'Founder', version: 7 },
        { company: 'Tessel', version: 4 },
      ),
    ).toMatchObject({ headline: 'Founder', company: 'Tessel', version: 8 });
  });

  it('keeps its version when both sides made the same edit', () => {
    const edit = { headline: 'Founder', version: 4 };
    expect(mergeEdits('profiles', { ...edit, updatedAt: MARCH }, edit).version).toBe(4);
  });

  it('fills a new phone’s empty card from the cloud copy', () => {
    const merged = mergeEdits(
      'profiles',
      { version: 1 },
      { company: 'Tessel' },
      { hasBase: false },
    );
    expect(merged).toMatchObject({ company: 'Tessel', version: 3 });
  });

  it('takes the remote card when the union has too many links', () => {
    const buildEdit = (host) => ({
      version: 4,
      links: [1, 2, 3, 4, 5, 6].map((index) => ({
        label: '',
        url: `https://${host}.com/${index}`,
      })),
    });
    expect(mergeEdits('profiles', buildEdit('local'), buildEdit('remote'))).toMatchObject({
      ...buildEdit('remote'),
      version: 5,
    });
  });
});

describe('a reminder', () => {
  const FIRED = { state: 'fired' };
  const SNOOZED = { state: 'snoozed', snoozedUntil: FEBRUARY };
  const DONE = { state: 'done' };
  const REPEATED = { state: 'scheduled', dueAt: FEBRUARY, seriesStartAt: JANUARY };

  it.each([
    ['a snooze over firing', SNOOZED, FIRED],
    ['the next occurrence over firing', REPEATED, FIRED],
    ['a fired next occurrence over the fired first one', { ...REPEATED, ...FIRED }, FIRED],
    ['done over a snooze', DONE, SNOOZED],
    ['done over a new date', DONE, { dueAt: MARCH }],
  ])('prefers %s, on either side', (_name, winner, loser) => {
    const expected = { ...BASE_VALUES.reminders, ...winner };
    expect(mergeEdits('reminders', winner, loser)).toEqual(expected);
    expect(mergeEdits('reminders', loser, winner)).toEqual(expected);
  });

  it('never mixes two schedules', () => {
    expect(mergeEdits('reminders', SNOOZED, REPEATED).snoozedUntil).toBeUndefined();
  });

  it('merges its note apart from its schedule', () => {
    expect(mergeEdits('reminders', { ...FIRED, note: 'Slides' }, DONE)).toMatchObject({
      state: 'done',
      note: 'Slides',
    });
  });
});
