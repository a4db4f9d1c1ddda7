import type { Connection } from '../connections/connection';
import { parseSocialUrl } from '../profile/social-networks';
import type { PartialContact } from './contact';
import { getEmailKey, getPhoneIndexKey, getSocialKey, isSamePhone } from './contact-keys';
import { areNamesCompatible, getNameKey } from './contact-name';

/** Bounds the cost of a look-up when thousands of people share one number. */
const MAX_IDS_PER_KEY = 10;
const SHARED_MAILBOX_PATTERN =
  /^(admin|contact|enquiries|hello|help|hr|info|mail|office|press|reception|sales|support|team)@/;

/**
 * Matches by email, phone or profile URL. Colleagues share phone numbers and mailboxes such as
 * info@, so those also need compatible names. Other links, such as a company's site, never match.
 */
interface ContactMatcher {
  findMatch(card: PartialContact): Connection | undefined;
  /** Matches with the same name come first. */
  findMatches(card: PartialContact): Connection[];
  /** Indexes a new connection, or a later version of an indexed one. */
  addConnection(connection: Connection): void;
}

interface Identifier {
  key: string;
  isShared: boolean;
  phone?: string;
}

export function createContactMatcher(connections: readonly Connection[]): ContactMatcher {
  const connectionsById = new Map<string, Connection>();
  const idsByKey = new Map<string, string[]>();

  function addKey(key: string, id: string) {
    const ids = idsByKey.get(key);
    if (!ids) idsByKey.set(key, [id]);
    else if (ids.length < MAX_IDS_PER_KEY && !ids.includes(id)) ids.push(id);
  }

  function addConnection(connection: Connection) {
    connectionsById.set(connection.id, connection);
    const nameKey = getNameKey(connection.cardSnapshot.displayName);
    for (const { key } of listIdentifiers(connection.cardSnapshot)) {
      addKey(key, connection.id);
      addKey(`${key} ${nameKey}`, connection.id);
    }
  }

  function findMatches(card: PartialContact): Connection[] {
    const identifiers = listIdentifiers(card).filter(({ key }) => idsByKey.has(key));
    if (identifiers.length === 0) return [];
    const matches = new Set<Connection>();
    for (const keySuffix of [` ${getNameKey(card.displayName)}`, '']) {
      for (const identifier of identifiers) {
        for (const id of idsByKey.get(identifier.key + keySuffix) ?? []) {
          const connection = connectionsById.get(id);
          if (connection && isSamePerson(identifier, card, connection.cardSnapshot)) {
            matches.add(connection);
          }
        }
      }
    }
    return [...matches];
  }

  connections.forEach(addConnection);
  return { findMatch: (card) => findMatches(card)[0], findMatches, addConnection };
}

/** Stored cards are immutable, so an edit invalidates only the keys of the edited card. */
const identifierKeysByCard = new WeakMap<PartialContact, string[]>();

function getIdentifierKeys({ cardSnapshot }: Connection): string[] {
  let keys = identifierKeysByCard.get(cardSnapshot);
  if (!keys) {
    keys = listIdentifiers(cardSnapshot).map(({ key }) => key);
    identifierKeysByCard.set(cardSnapshot, keys);
  }
  return keys;
}

/** Optional: does ahead of time the work that the first `findMatchCandidates` would do. */
export function indexIdentifiers(connections: readonly Connection[]): void {
  connections.forEach(getIdentifierKeys);
}

/** The only connections that can match `card`. For one look-up, a matcher needs no others. */
export function findMatchCandidates(
  connections: readonly Connection[],
  card: PartialContact,
): Connection[] {
  const cardKeys = new Set(listIdentifiers(card).map(({ key }) => key));
  const isCardKey = (key: string) => cardKeys.has(key);
  return connections.filter((connection) => getIdentifierKeys(connection).some(isCardKey));
}

/** The matcher's rule for two cards, without an index. */
export function hasCommonIdentifier(card: PartialContact, candidate: PartialContact): boolean {
  const candidateKeys = new Set(listIdentifiers(candidate).map(({ key }) => key));
  return listIdentifiers(card).some(
    (identifier) => candidateKeys.has(identifier.key) && isSamePerson(identifier, card, candidate),
  );
}

export function hasIdentifier(card: PartialContact): boolean {
  return Boolean(card.emails?.length || card.phones?.length || listIdentifiers(card).length);
}

function listIdentifiers(card: PartialContact): Identifier[] {
  const { emails = [], phones = [], links = [], socials = [] } = card;
  const profiles = [...socials, ...links.flatMap((link) => parseSocialUrl(link.url) ?? [])];
  return [
    ...emails.map(getEmailKey).map((key) => ({ key, isShared: SHARED_MAILBOX_PATTERN.test(key) })),
    ...profiles.map((profile) => ({ key: getSocialKey(profile), isShared: false })),
    ...phones.map((phone) => ({ key: getPhoneIndexKey(phone), isShared: true, phone })),
  ];
}

function isSamePerson(identifier: Identifier, card: PartialContact, candidate: PartialContact) {
  const { isShared, phone } = identifier;
  if (phone && !candidate.phones?.some((other) => isSamePhone(phone, other))) return false;
  return !isShared || hasCompatibleName(card, candidate);
}

/** True unless the two cards have names that cannot belong to one person. */
export function hasCompatibleName(first: PartialContact, second: PartialContact): boolean {
  if (first.displayName === second.displayName) return true;
  if (isUnnamedCardOf(first, second) || isUnnamedCardOf(second, first)) return true;
  return areNamesCompatible(first.displayName, second.displayName);
}

/** A contact without a name is named by its email or phone, which must then be one of `owner`. */
function isUnnamedCardOf({ displayName, phones = [] }: PartialContact, owner: PartialContact) {
  if (displayName === '') return true;
  if (phones.includes(displayName)) {
    return (owner.phones ?? []).some((phone) => isSamePhone(phone, displayName));
  }
  return (owner.emails ?? []).map(getEmailKey).includes(getEmailKey(displayName));
}
