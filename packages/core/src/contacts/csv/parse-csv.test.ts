import { describe, expect, it } from 'vitest';
import { parseContactFile } from '../parse-contact-file';

const parseLines = (...lines: string[]) => parseContactFile(Buffer.from(lines.join('\n')));
const parseContact = (...lines: string[]) => parseLines(...lines).contacts[0];
const getMessages = (...lines: string[]) =>
  parseLines(...lines).errors.map(({ message }) => message);

describe('exports of other apps', () => {
  it('reads Google Contacts', () => {
    const contact = parseContact(
      'First Name,Last Name,Organization Name,Labels,E-mail 1 - Label,E-mail 1 - Value,Phone 1 - Value',
      'Ivo,Tarn,Tessel,Climbing ::: * myContacts,Work,a@example.com ::: b@example.com,555 0100',
    );
    expect(contact).toMatchObject({
      displayName: 'Ivo Tarn',
      company: 'Tessel',
      tags: ['Climbing'],
      emails: ['a@example.com', 'b@example.com'],
      phones: ['555 0100'],
    });
  });

  it('reads Outlook, whose Title is not the job title', () => {
    const result = parseLines(
      'Title,First Name,Last Name,Job Title,Business Phone 2,E-mail 2 Address,E-mail Type,Spouse',
      'Dr.,Ivo,Tarn,Chemist,555 0100,ivo@example.com,SMTP,',
    );
    expect(result).toMatchObject({
      contacts: [{ headline: 'Chemist', phones: ['555 0100'], emails: ['ivo@example.com'] }],
      ignoredFields: ['Title'],
    });
  });

  it('reads LinkedIn, and keeps the profile URL in links', () => {
    const contact = parseContact(
      'Notes:',
      '"Some emails, names and more may be missing."',
      '',
      'First Name,Last Name,URL,Position,Connected On',
      'Ivo,Tarn,https://www.linkedin.com/in/ivo,Chemist,09 May 2023',
    );
    expect(contact).toMatchObject({
      links: [{ url: 'https://www.linkedin.com/in/ivo' }],
      metAt: new Date(2023, 4, 9, 12).toISOString(),
    });
  });
});

describe('files as people save them', () => {
  const cleanText = 'Name,Email,Notes\nZoë Li,zoe@example.com,"one\ntwo"\nIvo Tarn,,\n';

  it.each([
    ['semicolons', cleanText.replaceAll(',', ';')],
    ['tabs', cleanText.replaceAll(',', '\t')],
    ['a sep= line', `sep=|\n${cleanText.replaceAll(',', '|')}`],
    ['CRLF', cleanText.replaceAll('\n', '\r\n')],
    ['CR', cleanText.replaceAll('\n', '\r')],
    ['other column spellings', cleanText.replace('Name,Email', ' FULL_NAME ,E-mail (work)')],
    ['a title', `Guest list,,\n,,\n${cleanText}`],
    ['empty rows', cleanText.replace('Ivo', '\n,,\n  \nIvo')],
    ['a repeated header', cleanText.replace('Ivo', '\ufeffName,Email,Notes\nIvo')],
    ['placeholders', cleanText.replace('Tarn,,', 'Tarn,N/A,-')],
    ['omitted trailing cells', cleanText.replace('Tarn,,', 'Tarn')],
    ['decomposed accents', cleanText.normalize('NFD')],
    ['padding', cleanText.replace('Ivo Tarn', ' Ivo\u00a0 Tarn\0')],
  ])('reads a file with %s as it reads a clean one', (_variant, text) => {
    expect(parseLines(text)).toEqual(parseLines(cleanText));
  });

  it('finds the delimiter of a sheet with one named column', () => {
    expect(parseContact('Name;;', 'Ivo Tarn;;')?.displayName).toBe('Ivo Tarn');
  });

  it('imports no contact from a total row', () => {
    expect(parseLines('Name,Email', 'Ivo,', 'Total: 1,').contacts).toHaveLength(1);
  });
});

describe('columns', () => {
  it.each([
    ['Name,Surname', 'Ivo,Tarn'],
    ['Vorname;Name', 'Ivo;Tarn'],
    ['Name,Given Name,Family Name', 'Ivo Tarn,Ivo,'],
  ])('joins the name from %s', (header, row) => {
    expect(parseContact(header, row)?.displayName).toBe('Ivo Tarn');
  });

  it.each([
    ['"555 0100, 555 0101"', ['555 0100', '555 0101']],
    ['"555 0100,12"', ['555 0100,12']],
    ['030 / 5550100', ['030 / 5550100']],
    ['555 0100 (work)', ['555 0100']],
    ['4155550132.0', ['4155550132']],
    ['"=""0305550100"""', ['0305550100']],
    ['\u202a+1 555 0100\u202c', ['+1 555 0100']],
  ])('reads the phone cell %s', (cell, expectedPhones) => {
    expect(parseContact('Name,Phone', `Ivo,${cell}`)?.phones).toEqual(expectedPhones);
  });

  it('turns a handle into the profile URL of the column’s network', () => {
    expect(parseContact('Name,Twitter', 'Ivo,@ivo')?.links[0]?.url).toBe('https://x.com/ivo');
  });

  it('reads "Met at" as a place when it has no digit', () => {
    expect(parseContact('Name,Met at', 'Ivo,Lisbon')?.metPlace).toBe('Lisbon');
  });

  it('lists a second column for a single-valued field as ignored', () => {
    expect(parseLines('Name,Position,Role', 'Ivo,Chemist,Host').ignoredFields).toEqual(['Role']);
  });

  it('takes the date order from another row', () => {
    const contact = parseContact('Name,Date met', 'Ivo,03/04/2024', 'Ana,25/04/2024');
    expect(contact?.metAt).toBe(new Date(2024, 3, 3, 12).toISOString());
  });
});

describe('errors', () => {
  it('reports an ambiguous date and imports the person without it', () => {
    expect(parseLines('Name,Date met', 'Ivo,03/04/2024')).toMatchObject({
      contacts: [{ metAt: undefined }],
      errors: [{ scope: 'value', message: expect.stringContaining('“03/04/2024” is ambiguous') }],
    });
  });

  it.each([
    ['Email', 'ivo@example', '“ivo@example” isn’t an email address.'],
    ['Phone', '4.15556E+11', 'a spreadsheet rounded'],
    ['Mobile', '"4,15556E+11"', 'a spreadsheet rounded'],
    ['Date met', '45376', 'is a day number'],
    ['Notes', 'x'.repeat(5_001), 'The note is cut to 5,000 characters.'],
    ['Tags', [...'abcdefghijklmnopqrstu'].join(';'), '“u” is over the limit of 20 tags.'],
    ['Links', [...'abcdefghijk'].map((host) => `${host}.example`).join('; '), 'limit of 10 links'],
  ])('names the cause for a dropped value in %s', (column, cell, cause) => {
    expect(getMessages(`Name,${column}`, `Ivo,${cell}`)).toEqual([expect.stringContaining(cause)]);
  });

  it('numbers rows as a spreadsheet does', () => {
    expect(getMessages('Guests', 'Name,Email', '"Ana\nLi",', '', 'Ivo,none')).toEqual([
      'Row 5 (Ivo): “none” isn’t an email address.',
    ]);
  });

  it('skips only the row that has an unclosed quote', () => {
    expect(parseLines('Name,Notes', 'Ana,', 'Bo,"open', 'Cy,"closed"', 'Di,')).toMatchObject({
      contacts: [{ displayName: 'Ana' }, { displayName: 'Cy' }, { displayName: 'Di' }],
      errors: [{ message: 'Row 3: It has a misplaced quotation mark, or is far too long.' }],
    });
  });

  it('skips a row that has more values than columns', () => {
    expect(getMessages('Name,Company', 'Ivo,Tessel, Inc.')).toEqual([
      'Row 2: It has 3 values for 2 columns. Check its separators and quotation marks.',
    ]);
  });
});

it('reads quoted line breaks across chunk boundaries', () => {
  const notes = Array.from({ length: 3_000 }, (_, index) => `${'line\n'.repeat(index % 50)}end`);
  const { contacts } = parseLines('Name,Notes', ...notes.map((note) => `Ivo,"${note}"`));
  expect(contacts.map((contact) => contact.notes)).toEqual(notes);
});
