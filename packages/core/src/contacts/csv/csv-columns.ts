import { foldSearchText } from '../../connections/search-text';
import { translateColumnName } from './translate-column-name';

const KIND =
  '(?:business|company|contact|direct|home|main|office|other|personal|primary|private|secondary|work)*';
const PHONE = '(?:tele)?phones?|tel|mobile|cell|whatsapp|fax|pager';

/** Patterns for a column name in lower case, without accents, spaces and punctuation. */
const COLUMN_PATTERNS = {
  fullName:
    '(?:attendee|contact|display|full|guest|participant|your)?names?|person|attendee|firstandlastname',
  firstName: '(?:first|given|fore)name|first',
  middleName: '(?:middle|additional)name',
  lastName: '(?:last|family|sur)name|last',
  company: '(?:company|organi[sz]ation1?|employer|business)(?:name)?|org',
  headline: 'headline|job(?:title)?|position|role|occupation|organi[sz]ation1?title',
  emails: `${KIND}e?mails?\\d*(?:address(?:es)?|value|id)?${KIND}\\d*`,
  phones: `${KIND}(?:assistants|car|cell|mobile|radio)?(?:${PHONE})\\d*(?:numbers?|no|nr|value|mobile)?${KIND}\\d*|contact(?:number|no)`,
  links: `${KIND}(?:links?|urls?|web(?:sites?|page)?|homepage|blog|portfolio|profile(?:url|link)|linkedin(?:profile)?(?:url|link)?)\\d*(?:value|url)?`,
  linkLabels: 'linklabels',
  socials: 'socials',
  socialHandle:
    '(?:bluesky|facebook|github|instagram|telegram|tiktok|twitter|youtube)(?:handle|url)?',
  tags: 'tags?|labels?|categor(?:y|ies)|groups?|groupmembership',
  notes: 'notes?|comments?|remarks?',
  metAt: '(?:date|when|first)(?:we)?met|met(?:at|on|date)?|connectedon',
  metPlace: 'metplace|(?:where|place)(?:we)?met|metin',
  message: 'message',
  themeId: 'themeid',
};

export type CsvField = keyof typeof COLUMN_PATTERNS;

const FIELD_PATTERNS = (Object.keys(COLUMN_PATTERNS) as CsvField[]).map((field) => ({
  field,
  pattern: new RegExp(`^(?:${COLUMN_PATTERNS[field]})$`),
}));
/** Used only when no other column has the field: beside "Job Title", "Title" holds Dr. or Ms. */
const FALLBACK_COLUMN_FIELDS = new Map<string, CsvField>([
  ['title', 'headline'],
  ['profession', 'headline'],
  ['accountname', 'company'],
  ['associatedcompany', 'company'],
  ['description', 'notes'],
  ['contact', 'fullName'],
  ['date', 'metAt'],
  ['event', 'metPlace'],
]);
const MULTI_COLUMN_FIELDS: CsvField[] = [
  'emails',
  'phones',
  'links',
  'socialHandle',
  'tags',
  'notes',
];
const MAX_COLUMN_NAME_LENGTH = 60;
const PERSONAL_FIELDS: CsvField[] = ['firstName', 'lastName', 'emails', 'phones'];
/** Columns that only describe another column, such as "Phone 1 - Label" and "E-mail Type". */
const DESCRIPTOR_PATTERN = /\d(label|type)$|^email\d*(type|displayname)$/;
/** Text in parentheses, and the prefix of Pipedrive's "Person - Name". */
const ANNOTATION_PATTERN = /\([^)]*\)|^person - /gi;

export interface CsvColumns {
  names: string[];
  indexesByField: Map<CsvField, number[]>;
  ignoredIndexes: number[];
}

export function mapColumns(names: string[]): CsvColumns {
  const keys = names.map(getColumnKey);
  const fields = keys.map((key) => FIELD_PATTERNS.find(({ pattern }) => pattern.test(key))?.field);
  const indexesByField = new Map<CsvField, number[]>();
  const ignoredIndexes: number[] = [];
  keys.forEach((key, index) => {
    const fallbackField = FALLBACK_COLUMN_FIELDS.get(key);
    const field = fallbackField && !fields.includes(fallbackField) ? fallbackField : fields[index];
    if (field && (!indexesByField.has(field) || MULTI_COLUMN_FIELDS.includes(field))) {
      indexesByField.set(field, [...(indexesByField.get(field) ?? []), index]);
    } else if (!DESCRIPTOR_PATTERN.test(key)) {
      ignoredIndexes.push(index);
    }
  });
  return { names, indexesByField, ignoredIndexes };
}

/** False for "Name" and "Description" among unknown columns, as in a price list. */
export function isContactHeader({ names, indexesByField }: CsvColumns): boolean {
  if (PERSONAL_FIELDS.some((field) => indexesByField.has(field))) return true;
  const namedColumnCount = names.filter((name) => name.trim() !== '').length;
  const hasSecondField =
    [...indexesByField.values()]
      .flat()
      .filter((index) => getColumnKey(names[index] ?? '') !== 'description').length > 1;
  return indexesByField.has('fullName') && (hasSecondField || namedColumnCount <= 2);
}

export function getColumnKey(name: string): string {
  const bareName = name.slice(0, MAX_COLUMN_NAME_LENGTH).replace(ANNOTATION_PATTERN, '');
  return foldSearchText(translateColumnName(bareName)).replace(/[^a-z0-9]/g, '');
}
