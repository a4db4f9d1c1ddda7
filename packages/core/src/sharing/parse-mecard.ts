import { createEmptyResult, type ContactFileResult } from '../contacts/contact-file-result';
import { addRawContact } from '../contacts/validate-contact';

const FIELD_PATTERN = /([a-z-]+):((?:\\[^]|[^\\;])*)/gi;
const NAME_PART_PATTERN = /(?:\\[^]|[^\\,])+/g;

function unescapeText(value: string): string {
  return value.replace(/\\([\\;:,"])/g, '$1');
}

/** Reads NTT Docomo's format, "MECARD:N:Tarn,Ivo;TEL:5550132;;", into at most one contact. */
export function parseMeCard(text: string): ContactFileResult {
  const fields = [...text.slice('MECARD:'.length).matchAll(FIELD_PATTERN)];
  const getValues = (fieldName: string) =>
    fields.filter(([, name]) => name?.toUpperCase() === fieldName).map(([, , value = '']) => value);
  const getTexts = (fieldName: string) => getValues(fieldName).map(unescapeText);

  const [familyName = '', ...givenNames] = getValues('N')[0]?.match(NAME_PART_PATTERN) ?? [];
  const result = createEmptyResult();
  addRawContact(result, 'Card 1', {
    isVerbatim: false,
    name: unescapeText([...givenNames, familyName].join(' ')),
    headline: getTexts('TITLE')[0] ?? '',
    company: getTexts('ORG')[0] ?? '',
    message: '',
    themeId: '',
    links: getTexts('URL').map((url) => ({ label: '', url })),
    socials: [],
    phones: [...getTexts('TEL'), ...getTexts('TEL-AV')],
    emails: getTexts('EMAIL'),
    tags: [],
    notes: [...getTexts('NOTE'), ...getTexts('MEMO')].join('\n\n'),
    metAt: '',
    metPlace: '',
  });
  return result;
}
