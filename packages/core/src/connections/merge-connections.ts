import { countCharacters } from '../common';
import { formatSocialText } from '../contacts/social-text';
import type { Profile } from '../profile/profile';
import { hasMeetingDate, MAX_NOTES_LENGTH, type Connection } from './connection';
import type { Meetup } from './meetup';
import { appendMissingText } from './merge-text';
import { addTags } from './tags';

interface ConnectionMergePlan {
  /** Appended to the target's notes. Empty when it would exceed MAX_NOTES_LENGTH. */
  addedNotes: string;
  /** The later of the two first meetings. */
  meetup: Meetup;
  /** The notes and tags that exceed the target's limits. Appended to the note of `meetup`. */
  overflowText: string;
}

function listCardDetails(card: Profile): string[] {
  return [
    card.displayName,
    card.headline ?? '',
    card.company ?? '',
    card.message ?? '',
    ...(card.emails ?? []),
    ...(card.phones ?? []),
    ...card.socials.map(formatSocialText),
    ...card.links.map(({ label, url }) => (label ? `${label}: ${url}` : url)),
  ].filter(Boolean);
}

/** Ignores case and the separators in phone numbers. */
function getDetailKey(detail: string): string {
  return detail.toLowerCase().replace(/(\d)[\s().-]+/g, '$1');
}

/** These go into the notes, because the peer's next update replaces the target's card. */
function formatMissingDetails(targetCard: Profile, sourceCard: Profile): string {
  const targetKeys = new Set(listCardDetails(targetCard).map(getDetailKey));
  const details = listCardDetails(sourceCard).filter((text) => !targetKeys.has(getDetailKey(text)));
  return details.length === 0 ? '' : ['From the card you saved:', ...details].join('\n');
}

function sortByMetAt(target: Connection, source: Connection): [Connection, Connection] {
  return hasMeetingDate(source) && source.metAt < target.metAt
    ? [source, target]
    : [target, source];
}

function joinParagraphs(paragraphs: string[]): string {
  return paragraphs.filter(Boolean).join('\n\n');
}

/** `target` has the app and remains; `source` was saved without the app and is deleted. */
export function planConnectionMerge(target: Connection, source: Connection): ConnectionMergePlan {
  const sourceText = joinParagraphs([
    source.notes.trim(),
    formatMissingDetails(target.cardSnapshot, source.cardSnapshot),
  ]);
  const isWithinLimit =
    countCharacters(appendMissingText(target.notes, sourceText)) <= MAX_NOTES_LENGTH;
  const { rejectedTags } = addTags(target.tags, source.tags);
  const [, later] = sortByMetAt(target, source);
  const meetupTitle = later === target ? 'Swapped cards' : 'Saved their card';

  return {
    addedNotes: isWithinLimit ? sourceText : '',
    meetup: {
      // Deterministic, so that repeating an interrupted merge logs no second meetup.
      id: source.id,
      connectionId: target.id,
      date: later.metAt,
      eventId: later.eventId,
      note: later.metPlace ? `${meetupTitle}: ${later.metPlace}` : meetupTitle,
    },
    overflowText: joinParagraphs([
      isWithinLimit ? '' : sourceText,
      rejectedTags.length > 0 ? `More tags: ${rejectedTags.join(', ')}` : '',
    ]),
  };
}

/** Idempotent: applying it to its own result changes nothing. */
export function applyConnectionMerge(
  target: Connection,
  source: Connection,
  { addedNotes }: ConnectionMergePlan,
): Connection {
  const [earlier, later] = sortByMetAt(target, source);
  const photoUri = target.cardSnapshot.photoUri ?? source.cardSnapshot.photoUri;
  const lastActive = source.lastInteractionAt > target.lastInteractionAt ? source : target;
  return {
    ...target,
    cardSnapshot: { ...target.cardSnapshot, photoUri },
    metAt: earlier.metAt,
    metPlace: earlier.metPlace ?? later.metPlace,
    eventId: earlier.eventId,
    notes: appendMissingText(target.notes, addedNotes),
    tags: addTags(target.tags, source.tags).tags,
    lastInteractionAt: lastActive.lastInteractionAt,
    isFollowUpMuted: target.isFollowUpMuted ?? source.isFollowUpMuted,
  };
}
