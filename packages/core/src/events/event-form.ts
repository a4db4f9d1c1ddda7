import { startOfHour } from 'date-fns/startOfHour';
import { z } from 'zod';
import { DAY_MS, HOUR_MS, toIsoDateTime } from '../common';
import { MAX_TAG_LENGTH, normalizeTag } from '../connections/tags';
import { createTextFieldSchema } from '../profile/profile-form';
import type { EventFields, EventRecord } from './event';

const MAX_DURATION_DAYS = 31;
const DEFAULT_DURATION_MS = 5 * HOUR_MS;

interface EventFormValues {
  name: string;
  startMs: number;
  endMs: number;
}

/** The name becomes a tag, so it has a tag's limits. */
export const eventNameSchema = z
  .string()
  .transform(normalizeTag)
  .pipe(createTextFieldSchema(MAX_TAG_LENGTH).min(1, 'Give the event a name.'));

/** The end must be in the future, unless it is the unchanged one of `editedEvent`. */
export function createEventFormSchema(getNowMs: () => number, editedEvent?: EventRecord) {
  const savedEndMs = editedEvent && Date.parse(editedEvent.endAt);

  function getEndError({ startMs, endMs }: EventFormValues): string | undefined {
    if (endMs <= startMs) return 'Pick an end that is after the start.';
    if (endMs <= getNowMs() && endMs !== savedEndMs)
      return 'That time has passed. Pick a later one.';
    if (endMs - startMs > MAX_DURATION_DAYS * DAY_MS)
      return `An event can last up to ${MAX_DURATION_DAYS} days.`;
    return undefined;
  }

  return z
    .object({ name: eventNameSchema, startMs: z.number(), endMs: z.number() })
    .superRefine((values, context) => {
      const message = getEndError(values);
      if (message) context.addIssue({ code: 'custom', path: ['endMs'], message });
    })
    .transform(({ name, startMs, endMs }): EventFields => ({
      name,
      startAt: toIsoDateTime(startMs),
      endAt: toIsoDateTime(endMs),
    }));
}

export function toEventFormValues(event: EventRecord | undefined, nowMs: number): EventFormValues {
  if (!event)
    return { name: '', startMs: nowMs, endMs: startOfHour(nowMs + DEFAULT_DURATION_MS).getTime() };
  return { name: event.name, startMs: Date.parse(event.startAt), endMs: Date.parse(event.endAt) };
}
