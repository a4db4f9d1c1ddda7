import type { EventFields } from '../events/event';
import type { CardFields } from '../profile/profile';
import { isCardWithinSizeLimit } from '../profile/profile-form';
import { PROFILE_LIMITS } from '../profile/profile-limits';
import { mergeField } from './merge-fields';

interface Edit<Fields> {
  /** The record as the editor loaded it. If undefined, `edited` replaces the stored fields. */
  initial: NoInfer<Fields> | undefined;
  /** What the editor submits. */
  edited: Fields;
  /** The stored record, which sync may have changed while the editor was open. */
  current: NoInfer<Fields>;
}

/** The fields of `edited` to store. The editor wins a conflict that `mergeField` cannot combine. */
export function mergeEdit<Fields extends Record<string, unknown>>({
  initial,
  edited,
  current,
}: Edit<Fields>): Fields {
  if (!initial) return edited;
  const entries = Object.keys(edited).map((name) => [
    name,
    mergeField(name, { base: initial[name], local: current[name], remote: edited[name] }),
  ]);
  return Object.fromEntries(entries);
}

/** Takes both times from the editor if the merged end would not be after the merged start. */
export function mergeEventEdit(edit: Edit<EventFields>): EventFields {
  const merged = mergeEdit(edit);
  return merged.startAt < merged.endAt ? merged : { ...edit.edited, name: merged.name };
}

/** Peers reject a card over the limits, so the edited card replaces a union that exceeds them. */
export function mergeOwnCardEdit(edit: Edit<CardFields>): CardFields {
  const merged = mergeEdit(edit);
  const isWithinLimits =
    merged.links.length <= PROFILE_LIMITS.linkCount && isCardWithinSizeLimit(merged);
  return isWithinLimits ? merged : edit.edited;
}
