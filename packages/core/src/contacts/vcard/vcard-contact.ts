import type { Link } from '../../profile/profile';
import { joinNameParts } from '../contact-name';
import { resolveProfileUrl } from '../social-text';
import type { RawContact } from '../validate-contact';
import type { VCardProperty } from './vcard-properties';

/** Google and Apple also escape ":" and '"'. */
const ESCAPE_PATTERN = /\\([\\,;:"nN])/g;
/** In vCard 2.1, "\n" is a backslash and a letter, as in C:\new. */
const VERSION_2_ESCAPE_PATTERN = /\\([,;:])/g;
/** Apple's built-in labels, such as _$!<HomePage>!$_. */
const SYSTEM_LABEL_PREFIX = '_$!<';

const IGNORED_PROPERTY_LABELS = new Map([
  ['adr', 'Address'],
  ['anniversary', 'Anniversary'],
  ['bday', 'Birthday'],
  ['impp', 'Messaging name'],
  ['nickname', 'Nickname'],
  ['photo', 'Photo'],
  ['related', 'Related people'],
  ['x-abdate', 'Anniversary'],
  ['x-abrelatednames', 'Related people'],
]);

export function listIgnoredProperties(properties: VCardProperty[]): string[] {
  return properties.flatMap(({ name }) => IGNORED_PROPERTY_LABELS.get(name) ?? []);
}

export function readVCardContact(properties: VCardProperty[]): RawContact {
  const propertiesByName = groupByName(properties);
  const getProperties = (name: string) => propertiesByName.get(name) ?? [];
  const getValue = (name: string) => getProperties(name).find(({ value }) => value)?.value ?? '';

  const isVersion2 = getValue('version').trim() === '2.1';
  const unescapeText = (value: string) =>
    value.replace(isVersion2 ? VERSION_2_ESCAPE_PATTERN : ESCAPE_PATTERN, unescapeCharacter);
  const getText = (name: string) => unescapeText(getValue(name));
  const getTexts = (name: string) => getProperties(name).map(({ value }) => unescapeText(value));

  const labelsByGroup = new Map(
    getProperties('x-ablabel')
      .filter(({ parameters, value }) => parameters.group && !value.startsWith(SYSTEM_LABEL_PREFIX))
      .map(({ parameters, value }) => [parameters.group, unescapeText(value)]),
  );
  const links: Link[] = [];
  const socials: string[] = [];
  for (const { name, parameters, value } of properties) {
    if (name === 'x-wellmet-social' || (name === 'url' && parameters['x-social'])) {
      socials.push(unescapeText(value));
    } else if (name === 'url') {
      links.push({ label: labelsByGroup.get(parameters.group) ?? '', url: unescapeText(value) });
    } else if (name === 'x-socialprofile' || name === 'socialprofile') {
      const serviceName = parameters['service-type'] ?? parameters.type ?? '';
      links.push({ label: '', url: resolveProfileUrl(serviceName, unescapeText(value)) });
    }
  }

  const formattedName = getText('fn');
  return {
    isVerbatim: propertiesByName.has('x-wellmet-met-at'),
    name: formattedName.trim() ? formattedName : unescapeText(formatStructuredName(getValue('n'))),
    headline: getText('title') || getText('role'),
    company: unescapeText(splitValue(getValue('org'), ';').find(Boolean) ?? ''),
    message: getText('x-wellmet-message'),
    themeId: getText('x-wellmet-theme'),
    links,
    socials,
    phones: getTexts('tel'),
    emails: getTexts('email'),
    tags: getProperties('categories')
      .flatMap(({ value }) => splitValue(value, ','))
      .map(unescapeText),
    notes: [...new Set(getTexts('note'))].join('\n\n'),
    metAt: getText('x-wellmet-met-at'),
    metPlace: getText('x-wellmet-met-place'),
  };
}

function groupByName(properties: VCardProperty[]): Map<string, VCardProperty[]> {
  const propertiesByName = new Map<string, VCardProperty[]>();
  for (const property of properties) {
    const group = propertiesByName.get(property.name);
    if (group) group.push(property);
    else propertiesByName.set(property.name, [property]);
  }
  return propertiesByName;
}

function unescapeCharacter(_escape: string, character: string): string {
  return character.toLowerCase() === 'n' ? '\n' : character;
}

/** Splits at each `separator` that is not escaped. The parts keep their escapes. */
function splitValue(value: string, separator: ',' | ';'): string[] {
  const parts: string[] = [];
  let startIndex = 0;
  for (let index = 0; index < value.length; index += 1) {
    if (value[index] === '\\') {
      index += 1;
    } else if (value[index] === separator) {
      parts.push(value.slice(startIndex, index));
      startIndex = index + 1;
    }
  }
  return [...parts, value.slice(startIndex)];
}

/** In the N property, a comma separates several names of one kind. */
function formatStructuredName(value: string): string {
  const [familyName = '', givenName = '', middleName = ''] = splitValue(value, ';').map((part) =>
    splitValue(part, ',').join(' '),
  );
  return joinNameParts(givenName, middleName, familyName);
}
