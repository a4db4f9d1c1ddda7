const KIND =
  '(?:business|company|contact|direct|home|main|office|other|personal|primary|private|secondary|work)*';
const PHONE = '(?:tele)?phones?|tel|mobile|cell|whatsapp|fax|pager|telefono?|handy|movil|portable';

/** Patterns for a column name in lower case, without accents, spaces and punctuation. */
const COLUMN_PATTERNS = {
  fullName:
    '(?:attendee|contact|display|full|guest|your)?names?|person|attendee|firstandlastname|nom|nombre',
  firstName: '(?:first|given|fore)name|first|vorname|prenom',
  middleName: '(?:middle|additional)name',
  lastName: '(?:last|family|sur)name|last|nachname|nomdefamille|apellidos?',
  company:
    '(?:company|organi[sz]ation1?|employer|business)(?:name)?|org|firma|societe|entreprise|empresa',
  headline: 'headline|job(?:title)?|position|role|occupation|organi[sz]ation1?title',
  emails: `${KIND}(?:e?mails?|courriel|correo(?:electronico)?)\\d*(?:address(?:es)?|adresse|value|id)?${KIND}\\d*`,
  phones: `${KIND}(?:assistants|car|cell|mobile|mobil|radio)?(?:${PHONE})\\d*(?:numbers?|no|nr|nummer|value)?${KIND}\\d*|contact(?:number|no)`,
  links: `${KIND}(?:links?|urls?|web(?:sites?|page)?|homepage|blog|portfolio|profile(?:url|link)|linkedin(?:profile)?(?:url|link)?)\\d*(?:value|url)?`,
  linkLabels: 'linklabels',
  socials: 'socials',
  socialHandle:
    '(?:bluesky|facebook|github|instagram|telegram|tiktok|twitter|youtube)(?:handle|url)?',
  tags: 'tags?|labels?|categor(?:y|ies)|groups?|groupmembership|kategorien',
  notes: 'notes?|comments?|remarks?|notizen|notas',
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
const VAGUE_COLUMN_FIELDS = new Map<string, CsvField>([
  ['title', 'headline'],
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
    const vagueField = VAGUE_COLUMN_FIELDS.get(key);
    const field = vagueField && !fields.includes(vagueField) ? vagueField : fields[index];
    if (field && (!indexesByField.has(field) || MULTI_COLUMN_FIELDS.includes(field))) {
      indexesByField.set(field, [...(indexesByField.get(field) ?? []), index]);
    } else if (!DESCRIPTOR_PATTERN.test(key)) {
      ignoredIndexes.push(index);
    }
  });
  return { names, indexesByField, ignoredIndexes };
}

/** "Name" alone among several unknown columns, as in a price list, is no evidence of people. */
export function isContactHeader({ names, indexesByField }: CsvColumns): boolean {
  if (PERSONAL_FIELDS.some((field) => indexesByField.has(field))) return true;
  const namedColumnCount = names.filter((name) => name.trim() !== '').length;
  return indexesByField.has('fullName') && (indexesByField.size > 1 || namedColumnCount <= 2);
}

export function getColumnKey(name: string): string {
  return name
    .slice(0, MAX_COLUMN_NAME_LENGTH)
    .normalize('NFKD')
    .toLowerCase()
    .replace(/\([^)]*\)|[^a-z0-9]/g, '');
}
