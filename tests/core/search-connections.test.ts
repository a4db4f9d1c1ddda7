import { createConnectionSearch, getSearchExcerpts, searchConnections } from '@wellmet/core';
import {
  buildConnection,
  createSampleConnections,
} from '@wellmet/dev/sample-data/sample-connections';
import { array, assert, constantFrom, property } from 'fast-check';
import { describe, expect, it } from 'vitest';

const zoe = buildConnection('Zoë Sørensen', {
  card: { headline: 'Robotics engineer', company: 'Tessel' },
  metPlace: 'Lisbon',
  tags: ['Investor', 'C++'],
  notes: 'Runs a café at weekends.',
});

describe('searchConnections', () => {
  it.each([
    ['name', 'zoe'],
    ['headline', 'engineer'],
    ['company', 'tessel'],
    ['metPlace', 'lisbon'],
    ['tags', 'investor'],
    ['notes', 'weekends'],
  ])('searches the %s', (_field, query) => {
    expect(searchConnections([buildConnection('Ben'), zoe], query)).toEqual([zoe]);
  });

  it.each(['robotics, Lisbon', 'LISBON robotics', 'Robotics. Lisbon.', ' "robot"  lisb '])(
    'ignores case, word order and separators in %j',
    (query) => expect(searchConnections([zoe], query)).toEqual([zoe]),
  );

  it.each([
    ['Sørensen', 'sorensen'],
    ['Zoe', 'Zoë'],
    ['Zoe\u0308', 'Zoë'],
    ['Weiß', 'weiss'],
    ['Łukasz', 'lukasz'],
    ['İpek Yılmaz', 'ipek yilmaz'],
    ['Nguyễn Đức', 'nguyen duc'],
    ['O’Neill', "o'neill"],
    ['Κώστας', 'ΚΩΣ'],
    ['مُحَمَّد', 'محمد'],
    ['山田太郎', '山田'],
  ])('finds %s by %s', (name, query) => {
    expect(searchConnections([buildConnection(name)], query)).toHaveLength(1);
  });

  it('requires every term', () => {
    expect(searchConnections([zoe], 'robotics milan')).toEqual([]);
  });

  it('does not match across two fields', () => {
    expect(searchConnections([zoe], 'engineertessel')).toEqual([]);
  });

  it('treats regular expression syntax as text', () => {
    expect(searchConnections([buildConnection('Cleo'), zoe], 'c++')).toEqual([zoe]);
  });

  it.each(['', '  ', ','])('returns every connection for %j', (query) => {
    expect(searchConnections([zoe], query)).toEqual([zoe]);
  });

  it('ranks a name match above a notes match', () => {
    const connections = [buildConnection('Ben', { notes: 'Canada' }), buildConnection('Ada')];
    expect(searchConnections(connections, 'ada').map(({ id }) => id)).toEqual(['ada', 'ben']);
  });

  it('finds the new text of an edited connection', () => {
    searchConnections([zoe], 'sailing');
    expect(searchConnections([{ ...zoe, notes: 'Sailing' }], 'sailing')).toHaveLength(1);
  });
});

it('gives incremental results equal to a full search for any key sequence', () => {
  const connections = createSampleConnections(60, Date.parse('2027-03-10T12:00:00Z'));
  const getIds = (matches) => matches.map(({ id }) => id);
  assert(
    property(array(constantFrom(...'aenrsé ,', 'Backspace')), (keys) => {
      const getMatches = createConnectionSearch(connections);
      let query = '';
      for (const key of keys) {
        query = key === 'Backspace' ? query.slice(0, -1) : query + key;
        expect(getIds(getMatches(query))).toEqual(getIds(searchConnections(connections, query)));
      }
    }),
    { seed: 1 },
  );
});

describe('getSearchExcerpts', () => {
  function formatExcerpts(connection, query) {
    return getSearchExcerpts(connection, query).map(({ segments }) =>
      segments.map(({ text, isMatch }) => (isMatch ? `[${text}]` : text)).join(''),
    );
  }

  it('returns one excerpt per matching field', () => {
    expect(formatExcerpts(zoe, 'lisbon robot')).toEqual([
      '[Robot]ics engineer · Tessel',
      '[Lisbon]',
    ]);
  });

  it('returns none for a name match', () => {
    expect(formatExcerpts(zoe, 'zoe')).toEqual([]);
  });

  it.each([
    ['after a character that expands', 'Große Straße 5', 'strasse', 'Große [Straße] 5'],
    ['with its combining accent', 'A cafe\u0301 bar', 'cafe', 'A [cafe\u0301] bar'],
    ['after an emoji', '🚀🚀 launch', 'launch', '🚀🚀 [launch]'],
    ['deep in a long note', `${'word '.repeat(900)}pottery`, 'pottery', '…word word [pottery]'],
    ['once when terms overlap', 'pottery', 'pottery pot', '[pottery]'],
    ['on one line', 'Likes\n\ntea', 'tea', 'Likes [tea]'],
  ])('marks a match %s', (_title, notes, query, expected) => {
    expect(formatExcerpts(buildConnection('Ben', { notes }), query)).toEqual([expected]);
  });
});
