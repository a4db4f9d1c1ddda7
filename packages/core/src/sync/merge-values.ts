import type { Connection } from '../connections/connection';
import type { Place } from '../places/place';
import { receivedProfileSchema, type Profile } from '../profile/profile';
import type { CollectionName } from '../records/collections';
import type { Reminder } from '../reminders/reminder';
import { getLocalDueMs } from '../reminders/reminder-dates';
import { mergeFields } from './merge-fields';
import { isSameJson, type MergeInput, type SyncValue } from './sync-value';

/** The three-way merge of one record. All three values must match the collection's schema. */
export function mergeRecordValues(
  collectionName: CollectionName,
  input: MergeInput<SyncValue>,
): SyncValue {
  switch (collectionName) {
    case 'profiles':
      return mergeOwnProfile(input as MergeInput<Profile>);
    case 'connections':
      return mergeConnection(input as MergeInput<Connection>);
    case 'reminders':
      return mergeReminder(input as MergeInput<Reminder>);
    case 'places':
      return mergePlace(input as MergeInput<Place>);
    default:
      return mergeFields(input);
  }
}

/** Peers refresh only for a higher version, so `card` must outrank each side that it differs from. */
function assignVersion(card: Profile, { local, remote }: MergeInput<Profile>): Profile {
  const getMinimumVersion = (side: Profile) =>
    isSameJson({ ...card, version: side.version, updatedAt: side.updatedAt }, side)
      ? side.version
      : side.version + 1;
  return { ...card, version: Math.max(getMinimumVersion(local), getMinimumVersion(remote)) };
}

/** Peers reject a card over the limits, so the remote card replaces a union that exceeds them. */
function mergeOwnProfile(input: MergeInput<Profile>): Profile {
  const merged = assignVersion(mergeFields(input), input);
  return receivedProfileSchema.safeParse(merged).success
    ? merged
    : assignVersion(input.remote, input);
}

function mergeConnection(input: MergeInput<Connection>): Connection {
  const { base, local, remote } = input;
  const lastActive = local.lastInteractionAt > remote.lastInteractionAt ? local : remote;
  const merged = {
    ...mergeFields(input),
    ...mergeConnectionCard(input),
    lastInteractionAt: lastActive.lastInteractionAt,
  };
  if (base) return merged;

  // Both phones met this person independently.
  const { metAt, createdAt, eventId } = local.metAt < remote.metAt ? local : remote;
  return { ...merged, metAt, createdAt, eventId: eventId ?? merged.eventId };
}

/** A peer's card is never a mix of two versions, and stays with the key that authenticated it. */
function mergeConnectionCard({
  base,
  local,
  remote,
}: MergeInput<Connection>): Pick<Connection, 'cardSnapshot' | 'peerPublicKey'> {
  const cards = {
    base: base?.cardSnapshot,
    local: local.cardSnapshot,
    remote: remote.cardSnapshot,
  };
  if (!remote.peerUserId) return { cardSnapshot: assignVersion(mergeFields(cards), cards) };

  if (local.peerPublicKey !== remote.peerPublicKey) {
    const { cardSnapshot, peerPublicKey } =
      remote.peerPublicKey === base?.peerPublicKey ? local : remote;
    return { cardSnapshot, peerPublicKey };
  }
  // Cards of one version differ only in whether the photo has arrived.
  if (cards.local.version === cards.remote.version) return { cardSnapshot: mergeFields(cards) };
  return { cardSnapshot: cards.local.version > cards.remote.version ? cards.local : cards.remote };
}

/** Two phones can receive one place independently. A visit on either keeps it in Been. */
function mergePlace(input: MergeInput<Place>): Place {
  const merged = mergeFields(input);
  return merged.verifiedAt === undefined ? merged : { ...merged, status: 'been' };
}

function getSchedule(reminder: Reminder) {
  const { dueAt, state, snoozedUntil, seriesStartAt, timeZoneOffsetMinutes } = reminder;
  return { dueAt, state, snoozedUntil, seriesStartAt, timeZoneOffsetMinutes };
}

/** In ascending precedence. `fired` and `localized` are automatic, so they rank below a user's edit. */
const SCHEDULE_CHANGES = [
  'none',
  'fired',
  'localized',
  'rescheduledThenFired',
  'rescheduled',
  'done',
] as const;

function classifyScheduleChange(
  base: Reminder | undefined,
  reminder: Reminder,
): (typeof SCHEDULE_CHANGES)[number] {
  if (base && isSameJson(getSchedule(reminder), getSchedule(base))) return 'none';
  if (reminder.state === 'done') return 'done';
  const hasFired = reminder.state === 'fired';
  if (base && isSameOccurrence(base, reminder)) return hasFired ? 'fired' : 'localized';
  return hasFired ? 'rescheduledThenFired' : 'rescheduled';
}

/** Also true when `dueAt` differs only because of a change of time zone. */
function isSameOccurrence(first: Reminder, second: Reminder): boolean {
  return (
    getLocalDueMs(first) === getLocalDueMs(second) && first.snoozedUntil === second.snoozedUntil
  );
}

/** The schedule's fields depend on each other, so they all come from one side. */
function mergeReminder(input: MergeInput<Reminder>): Reminder {
  const { base, local, remote } = input;
  const getRank = (side: Reminder) => SCHEDULE_CHANGES.indexOf(classifyScheduleChange(base, side));
  return {
    ...mergeFields(input),
    ...getSchedule(getRank(local) > getRank(remote) ? local : remote),
  };
}
