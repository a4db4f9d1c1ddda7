import type { Link } from '../../profile/profile';
import { includesNameWords, joinNameParts } from '../contact-name';
import { resolveProfileUrl } from '../social-text';
import type { RawContact } from '../validate-contact';
import {
  parseEmailList,
  parsePhoneList,
  parseTextList,
  parseUrlList,
  unescapeCell,
} from './csv-cells';
import { getColumnKey, type CsvColumns, type CsvField } from './csv-columns';

/** What people and spreadsheets put in a cell that has no value. "Na" and "Null" are names. */
const PLACEHOLDER_PATTERN = /^\s*(#?[Nn]\/[Aa]|NULL|null|[-–—?]+)\s*$/;
/** Exporters write ="0123" to keep a leading zero in Excel. */
const TEXT_FORMULA_PATTERN = /^="([^"]*)"$/;

export function readCsvContact(columns: CsvColumns, cells: string[]): RawContact {
  const { indexesByField } = columns;
  const isVerbatim = indexesByField.has('linkLabels');

  function getCell(index: number): string {
    const cell = unescapeCell(cells[index] ?? '');
    if (isVerbatim || cell === '') return cell;
    return PLACEHOLDER_PATTERN.test(cell) ? '' : cell.replace(TEXT_FORMULA_PATTERN, '$1');
  }
  const getCells = (field: CsvField) =>
    indexesByField.get(field)?.map(getCell).filter(Boolean) ?? [];
  const getText = (field: CsvField) => getCells(field)[0] ?? '';

  const labels = parseTextList(getText('linkLabels'));
  const links = getCells('links')
    .flatMap(parseUrlList)
    .filter(Boolean)
    .map((url, index): Link => ({ label: labels[index] ?? '', url }));
  for (const index of indexesByField.get('socialHandle') ?? []) {
    const serviceName = getColumnKey(columns.names[index] ?? '').replace(/(handle|url)$/, '');
    links.push({ label: '', url: resolveProfileUrl(serviceName, getCell(index)) });
  }

  // A column named "Met at" holds a date in some sheets and a place in others.
  const metAtText = getText('metAt');
  const isPlace =
    !indexesByField.has('metPlace') && !/\d/.test(metAtText) && hasMetAtColumn(columns);

  return {
    isVerbatim,
    name: joinName(getText),
    headline: getText('headline'),
    company: getText('company'),
    message: getText('message'),
    themeId: getText('themeId'),
    links,
    socials: getCells('socials').flatMap(parseTextList),
    phones: getCells('phones').flatMap(parsePhoneList),
    emails: getCells('emails').flatMap(parseEmailList),
    tags: getCells('tags').flatMap(parseTextList),
    notes: getCells('notes').join('\n\n'),
    metAt: isPlace ? '' : metAtText,
    metPlace: isPlace ? metAtText : getText('metPlace'),
  };
}

function hasMetAtColumn({ names, indexesByField }: CsvColumns): boolean {
  const indexes = indexesByField.get('metAt') ?? [];
  return indexes.some((index) => getColumnKey(names[index] ?? '') === 'metat');
}

/** Beside only "Surname", "Name" is the first name; beside only "First name", the last. */
function joinName(getText: (field: CsvField) => string): string {
  const name = getText('fullName');
  const firstName = getText('firstName').trim();
  const lastName = getText('lastName').trim();
  const middleName = getText('middleName');
  if (name.trim() === '') return joinNameParts(firstName, middleName, lastName);
  const isNamePart =
    (firstName === '') !== (lastName === '') && !includesNameWords(name, firstName + lastName);
  return isNamePart ? joinNameParts(firstName || name, middleName, lastName || name) : name;
}
