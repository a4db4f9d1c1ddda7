import type { z } from 'zod';
import { blockSchema } from '../blocks/block';
import { connectionSchema } from '../connections/connection';
import { meetupSchema } from '../connections/meetup';
import { eventSchema } from '../events/event';
import { identitySchema } from '../exchange/identity';
import { placeSchema } from '../places/place';
import { profileSchema } from '../profile/profile';
import { recommendationSchema } from '../recommendations/recommendation';
import { reminderSchema } from '../reminders/reminder';
import { recoveredRecordSchema } from '../sync/recovered-record';

/** Every kind of record that an account stores and sync copies. The keys are in storage keys. */
export const COLLECTION_SCHEMAS = {
  profiles: profileSchema,
  identities: identitySchema,
  blocks: blockSchema,
  events: eventSchema,
  connections: connectionSchema,
  meetups: meetupSchema,
  reminders: reminderSchema,
  recommendations: recommendationSchema,
  places: placeSchema,
  recoveredRecords: recoveredRecordSchema,
};

export type CollectionName = keyof typeof COLLECTION_SCHEMAS;
export type CollectionValue<Name extends CollectionName> = z.infer<
  (typeof COLLECTION_SCHEMAS)[Name]
>;

export const COLLECTION_NAMES = Object.keys(COLLECTION_SCHEMAS) as CollectionName[];
