import { describe, expect, it } from 'vitest';
import { parseVCards } from './parse-vcards';

const buildCard = (...lines: string[]) => ['BEGIN:VCARD', ...lines, 'END:VCARD', ''].join('\r\n');
const parseCard = (...lines: string[]) => parseVCards(buildCard(...lines)).contacts[0];
const parseNames = (text: string) =>
  parseVCards(text).contacts.map((contact) => contact.displayName);

describe('names', () => {
  it.each([
    ['N', ['N:Tarn;Ivo;;;'], 'Ivo Tarn'],
    ['the email', ['ORG:Tessel', 'EMAIL:ivo@example.com'], 'ivo@example.com'],
    ['the company', ['FN:', 'ORG:Tessel;Sales', 'TEL:555 0100'], 'Tessel'],
    ['the phone', ['TEL:555 0100'], '555 0100'],
  ])('falls back to %s', (_source, lines, expectedName) => {
    expect(parseCard(...lines)?.displayName).toBe(expectedName);
  });

  it('skips a card that identifies no one', () => {
    expect(parseVCards(buildCard('NOTE:Hello')).errors).toEqual([
      { scope: 'contact', message: 'Card 1: It has no name, email, company or phone number.' },
    ]);
  });
});

describe('vCard 2.1', () => {
  it.each([
    ['UTF-8 by default', ['FN;ENCODING=QUOTED-PRINTABLE:Zo=C3=AB']],
    ['the named charset', ['FN;CHARSET=Windows-1252;QUOTED-PRINTABLE:Zo=EB']],
    ['a soft break inside a character', ['FN;ENCODING=QUOTED-PRINTABLE:Zo=C3=', '=AB']],
    ['spaces after a soft break', ['FN;ENCODING=QUOTED-PRINTABLE:Z=  ', 'o=C3=AB']],
    ['a soft break before an empty line', ['FN;ENCODING=QUOTED-PRINTABLE:Zo=C3=AB=', '', 'ORG:A']],
  ])('decodes quoted-printable with %s', (_variant, lines) => {
    expect(parseCard('VERSION:2.1', ...lines)?.displayName).toBe('Zoë');
  });

  it('reads bare parameters', () => {
    expect(parseCard('VERSION:2.1', 'TEL;CELL;PREF:555 0100')?.phones).toEqual(['555 0100']);
  });

  it('keeps a backslash before n', () => {
    expect(parseCard('VERSION:2.1', 'FN:Ivo', 'NOTE:C:\\new')?.notes).toBe('C:\\new');
  });
});

describe('values', () => {
  it('unescapes text', () => {
    expect(parseCard('FN:Ivo', 'NOTE:a\\, b\\; c\\\\n\\nd')?.notes).toBe('a, b; c\\n\nd');
  });

  it('keeps unescaped commas in a note', () => {
    expect(parseCard('FN:Ivo', 'NOTE:one, two')?.notes).toBe('one, two');
  });

  it('continues a note on an unfolded line', () => {
    expect(parseCard('FN:Ivo', 'NOTE:one', 'and two')?.notes).toBe('one\nand two');
  });

  it('reads a tel URI with an extension and a quoted parameter', () => {
    const line = 'TEL;VALUE=uri;TYPE="work,voice":tel:+1-555-0100;ext=12';
    expect(parseCard('VERSION:4.0', line)?.phones).toEqual(['+1-555-0100 x12']);
  });

  it('reads a grouped URL with an escaped colon and its label', () => {
    const contact = parseCard('FN:Ivo', 'item1.URL:http\\://example.com', 'item1.X-ABLabel:Blog');
    expect(contact?.links).toEqual([{ label: 'Blog', url: 'http://example.com' }]);
  });

  it('puts a social profile in links', () => {
    const contact = parseCard('FN:Ivo', 'X-SOCIALPROFILE;type=twitter:http://twitter.com/ivo');
    expect(contact?.links).toEqual([{ label: '', url: 'http://twitter.com/ivo' }]);
  });

  it('drops and reports a link that is not http or https', () => {
    expect(parseVCards(buildCard('FN:Ivo', 'URL:javascript:run()'))).toMatchObject({
      contacts: [{ links: [] }],
      errors: [{ message: 'Card 1 (Ivo): “javascript:run()” isn’t a web address.' }],
    });
  });

  it('lists the properties that it does not import', () => {
    const text = buildCard('FN:Ivo', 'BDAY:19900101', 'PHOTO;ENCODING=b:AAAA', ' BBB=');
    expect(parseVCards(text).ignoredFields).toEqual(['Birthday', 'Photo']);
  });
});

describe('file structure', () => {
  const firstCard = buildCard('FN:Ana');
  const lastCard = buildCard('FN:Cy');

  it.each(['\n', '\r', '\r\r\n'])('reads folded lines that end in %j', (lineEnd) => {
    const text = buildCard('FN:Ivo T', ' arn').replaceAll('\r\n', lineEnd);
    expect(parseNames(text)).toEqual(['Ivo Tarn']);
  });

  it('reports megabytes of parameters as malformed', () => {
    const { errors } = parseVCards(buildCard(`FN;${'a'.repeat(10_000_000)}:Ivo`));
    expect(errors).toMatchObject([{ scope: 'contact' }]);
  });

  it('reads lower-case property names', () => {
    expect(parseNames('begin:vcard\nfn:Ivo\nend:vcard')).toEqual(['Ivo']);
  });

  it('reads files that were concatenated without a line end', () => {
    expect(parseNames(`${firstCard.trim()}\ufeff${lastCard}`)).toEqual(['Ana', 'Cy']);
  });

  it.each([
    ['BEGIN:VCARD\r\nFN:Bo\r\n', 'Card 2: It is cut off before its end.'],
    ['FN:Bo\r\nEND:VCARD\r\n', 'Card 2: Its beginning is missing.'],
    [buildCard('FN:Bo', '%%garbage'), 'Card 2: It is damaged at the line “%%garbage”.'],
    [buildCard('FN;X="a:Bo'), 'Card 2: It is damaged at the line “FN;X="a:Bo”.'],
  ])('imports the cards around the malformed card %j', (damagedCard, message) => {
    expect(parseVCards(firstCard + damagedCard + lastCard)).toMatchObject({
      contacts: [{ displayName: 'Ana' }, { displayName: 'Cy' }],
      errors: [{ scope: 'contact', message }],
    });
  });
});
