import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { CONTACT_FILE_REFUSALS, MAX_CONTACT_FILE_BYTES } from './contact-file-result';
import { parseContactFile, parseContactFileIncrementally } from './parse-contact-file';

const getLastName = (bytes: Uint8Array) => parseContactFile(bytes).contacts.at(-1)?.displayName;

describe('encodings', () => {
  const text = 'Name,Email\r\nZoë Müller,zoe@example.com\r\n';

  it.each([
    ['UTF-8', Buffer.from(text)],
    ['UTF-8 with a byte order mark', Buffer.from(`\ufeff${text}`)],
    ['UTF-16LE', Buffer.from(`\ufeff${text}`, 'utf16le')],
    ['UTF-16BE', Buffer.from(`\ufeff${text}`, 'utf16le').swap16()],
    ['Windows-1252', Buffer.from(text, 'latin1')],
  ])('reads %s', (_encoding, bytes) => {
    expect(getLastName(bytes)).toBe('Zoë Müller');
  });

  it.each(['José García', 'Inês Araújo', 'Søren Ærø', 'Åsa Öberg', 'Niño Peña'])(
    'reads %s from a one-row Windows-1252 file',
    (name) => {
      expect(getLastName(Buffer.from(`Name,Email\n${name},a@example.com`, 'latin1'))).toBe(name);
    },
  );

  it('reads the characters that Windows-1252 adds to Latin-1', () => {
    expect(getLastName(Buffer.from('Name,Email\n\x8aime O\x92Neill,a@example.com', 'latin1'))).toBe(
      'Šime O’Neill',
    );
  });

  it.each([0, 1, 2])(
    'reads a long UTF-8 file with a non-ASCII header and %i bytes of padding',
    (byteCount) => {
      const rows = `${'山田'.repeat(20)},\n`.repeat(400);
      expect(
        getLastName(Buffer.from(`Prénom,Téléphone\n${'\n'.repeat(byteCount)}${rows}Zoë,\n`)),
      ).toBe('Zoë');
    },
  );

  it.each(['utf8', 'latin1'] as const)(
    'reads %s whose only accent is at the end of a long file',
    (encoding) => {
      const longText = `Name,Email\n${'Ivo Tarn,ivo@example.com\n'.repeat(5_000)}Zoë,\n`;
      expect(getLastName(Buffer.from(longText, encoding))).toBe('Zoë');
    },
  );

  it('reads UTF-8 that has one accent among English prose', () => {
    const note = 'We met at the conference and talked about the state of the industry. ';
    expect(getLastName(Buffer.from(`Name,Notes\nJosé,${note.repeat(5)}`))).toBe('José');
  });
});

describe('refusals', () => {
  it.each([
    ['an empty file', '', 'empty'],
    ['a header without rows', 'Name,Email\n', 'empty'],
    ['prose', 'Dear team,\nthe meeting has moved.', 'unknownFormat'],
    ['a price list', 'Name,Description,Price\nLamp,Brass,20', 'unknownFormat'],
    ['rows without a header', 'Ivo,Mobile,555 0100\nAna,Mobile,555 0101', 'unknownFormat'],
    ['a PNG image', '\x89PNG\r\n\x1a\n\0\0\0\rIHDR\xff\xfe', 'unknownFormat'],
    ['an Excel workbook', 'PK\x03\x04\x14\0', 'archive'],
    ['50,001 rows', `Name\n${'Ivo\n'.repeat(50_001)}`, 'tooManyContacts'],
    ['50,001 cards', 'BEGIN:VCARD\nFN:Ivo\nEND:VCARD\n'.repeat(50_001), 'tooManyContacts'],
    ['101 rows with unbalanced quotes', `Name\n${'"Ivo" Tarn\n'.repeat(101)}`, 'unbalancedQuotes'],
  ] as const)('refuses %s', (_description, text, reason) => {
    expect(parseContactFile(Buffer.from(text, 'latin1'))).toMatchObject({
      contacts: [],
      errors: [{ scope: 'file', message: CONTACT_FILE_REFUSALS[reason] }],
    });
  });

  it('refuses a file above the size limit', () => {
    const { errors } = parseContactFile(new Uint8Array(MAX_CONTACT_FILE_BYTES + 1));
    expect(errors).toEqual([{ scope: 'file', message: CONTACT_FILE_REFUSALS.tooLarge }]);
  });

  it('accepts 50,000 contacts', () => {
    const { contacts } = parseContactFile(Buffer.from(`Name\n${'Ivo\n'.repeat(50_000)}`));
    expect(contacts).toHaveLength(50_000);
  });
});

it('reads a vCard below a title', () => {
  expect(getLastName(Buffer.from('My card\nBEGIN:VCARD\nFN:Ivo\nTEL;CELL:555\nEND:VCARD'))).toBe(
    'Ivo',
  );
});

it('reads a CSV file that quotes a vCard', () => {
  expect(getLastName(Buffer.from('Name,Notes\nAna,"\nBEGIN:VCARD\nFN:Ivo\nEND:VCARD\n"'))).toBe(
    'Ana',
  );
});

it('reports progress that never decreases', () => {
  const fractions = [...parseContactFileIncrementally(Buffer.from('Name\nAna\nIvo\n'))];
  expect(fractions).toEqual([...fractions.slice(0, -1), 1].sort());
});

it('returns a contact or an error for any mix of syntax and bytes', () => {
  const syntax = fc
    .constantFrom(
      ...['BEGIN:VCARD\n', '\nEND:VCARD\n', '\nFN', ';CHARSET=', ';QUOTED-PRINTABLE', ';VALUE='],
      ...['Name,Phone,Tags,Date\n', 'constructor', ...':;,="\\\r\n'],
    )
    .map((token) => Buffer.from(token));
  fc.assert(
    fc.property(
      fc.array(fc.oneof(syntax, syntax, fc.uint8Array()), { size: 'medium' }),
      (parts) => {
        const { contacts, errors } = parseContactFile(Buffer.concat(parts));
        expect(contacts.length + errors.length).toBeGreaterThan(0);
      },
    ),
    { seed: 11, numRuns: 300 },
  );
});
