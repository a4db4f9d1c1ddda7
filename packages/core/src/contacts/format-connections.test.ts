import { parse as parseCsv } from 'csv-parse/sync';
import fc from 'fast-check';
import { parse as parseVCard4 } from 'vcard4';
import { describe, expect, it } from 'vitest';
import type { Connection } from '../connections/connection';
import { addTags } from '../connections/tags';
import { convertConnectionToContact } from './contact';
import { formatConnectionsCsv, formatConnectionsVCard } from './format-connections';
import { parseContactFile } from './parse-contact-file';

const PROPERTY_OPTIONS = { seed: 6, numRuns: 200 };
const MET_AT = '2027-01-04T10:00:00.000Z';
const TEXT_TOKENS = [
  ...[...' ,;:"\'\\|=+-@\n\t'],
  ...['Ada', 'n', '007', '1/2', 'N/A', ' ::: ', 'My Contacts', 'Total', '\nEND:VCARD\n'],
  ...['Zoë', 'Мир', '山田', 'نور', '👩‍🔬', 'met at the end of '],
];

/** Has only the required fields, unless `card` or `fields` add others. */
function buildSpecConnection(card: object, fields: object = {}): Connection {
  const profile = { id: '1', displayName: 'Ada', themeId: 'iris', links: [], socials: [] };
  return {
    id: '1',
    peerUserId: 'ada',
    cardSnapshot: { ...profile, version: 1, updatedAt: MET_AT, ...card },
    metAt: MET_AT,
    notes: '',
    tags: [],
    lastInteractionAt: MET_AT,
    createdAt: MET_AT,
    blocked: false,
    ...fields,
  };
}

function createTextArbitrary(maxLength: number) {
  return fc
    .array(fc.constantFrom(...TEXT_TOKENS), { minLength: 1, maxLength: 60 })
    .map((tokens) => [...tokens.join('')].slice(0, maxLength).join(''))
    .filter((text) => text.trim() !== '');
}

const createListArbitrary = <Value>(item: fc.Arbitrary<Value>) => fc.array(item, { maxLength: 3 });
const shortText = createTextArbitrary(50);
const cardArbitrary = fc.record({
  displayName: shortText,
  headline: shortText,
  company: shortText,
  message: createTextArbitrary(500),
  phones: createListArbitrary(
    fc.constantFrom(
      '+1 415 555 0132',
      '0305550100',
      '112',
      '555 0100;12',
      '555 0100,3',
      '030 / 55',
    ),
  ),
  emails: createListArbitrary(fc.emailAddress()),
  links: createListArbitrary(
    fc.record({
      label: fc.oneof(fc.constant(''), shortText),
      url: fc.webUrl({ withQueryParameters: true, withFragments: true }),
    }),
  ),
  socials: createListArbitrary(
    fc.record({
      network: fc.constantFrom('linkedin', 'x', 'mastodon'),
      handle: fc.constantFrom('ada', 'josé-1', '@ada@example.social'),
    }),
  ),
});
const fieldsArbitrary = fc.record({
  notes: createTextArbitrary(5_000),
  metPlace: shortText,
  tags: createListArbitrary(shortText).map((tags) => addTags([], tags).tags),
  metAt: fc.integer({ min: 0, max: 4e12 }).map((epochMs) => new Date(epochMs).toISOString()),
});
const connectionArbitrary = fc
  .tuple(cardArbitrary, fieldsArbitrary)
  .map(([card, fields]) => buildSpecConnection(card, fields));

function readCsvRow(connection: Connection): Record<string, string> {
  return parseCsv(formatConnectionsCsv([connection]), { bom: true, columns: true })[0];
}

it.each([
  ['CSV', formatConnectionsCsv],
  ['vCard', formatConnectionsVCard],
])('imports a %s export with every field unchanged', (_format, formatConnections) => {
  fc.assert(
    fc.property(fc.array(connectionArbitrary, { minLength: 1, maxLength: 3 }), (connections) => {
      expect(parseContactFile(Buffer.from(formatConnections(connections)))).toEqual({
        contacts: connections.map(convertConnectionToContact),
        errors: [],
        ignoredFields: [],
      });
    }),
    PROPERTY_OPTIONS,
  );
});

describe('formatConnectionsCsv', () => {
  it('starts with a byte order mark', () => {
    expect(formatConnectionsCsv([])).toMatch(/^\ufeffname,/);
  });

  it('writes a connection that has only the required fields', () => {
    const links = [{ label: 'Site', url: 'https://example.com' }];
    expect(readCsvRow(buildSpecConnection({ links }, { tags: ['A', 'B'] }))).toMatchObject({
      name: 'Ada',
      links: 'https://example.com',
      tags: 'A; B',
      metAt: MET_AT,
      phones: '',
    });
  });

  it('gives csv-parse the text unchanged', () => {
    fc.assert(
      fc.property(createTextArbitrary(500), (suffix) => {
        const text = `a${suffix}`;
        const row = readCsvRow(buildSpecConnection({ displayName: text }, { notes: text }));
        expect(row).toMatchObject({ name: text, notes: text });
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('starts no cell with a formula character', () => {
    fc.assert(
      fc.property(connectionArbitrary, (connection) => {
        const cells = Object.values(readCsvRow(connection));
        expect(cells.filter((cell) => /^(\s*[=+\-@]|\t)/.test(cell))).toEqual([]);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it.each(['0305550100', '442079460958', '3/4', '1e5'])(
    'stops a spreadsheet from converting %s',
    (notes) => {
      expect(readCsvRow(buildSpecConnection({}, { notes })).notes).toBe(`'${notes}`);
    },
  );
});

describe('formatConnectionsVCard', () => {
  /** vcard4 accepts only version 4.0, whose line syntax and escapes are those of 3.0. */
  function readVCardValues(connection: Connection): Record<string, unknown> {
    const text = formatConnectionsVCard([connection]).replace('VERSION:3.0', 'VERSION:4.0');
    const { parsedVcard } = parseVCard4(text);
    return Object.fromEntries(parsedVcard.map(({ property, value }) => [property, value]));
  }

  it('gives vcard4 the text unchanged', () => {
    const text = `"Zoë", 山田; نور\n${'Мир 👩‍🔬 '.repeat(12)}end`;
    const connection = buildSpecConnection({ displayName: text, headline: text }, { notes: text });
    expect(readVCardValues(connection)).toMatchObject({ FN: text, TITLE: text, NOTE: text });
  });
});
