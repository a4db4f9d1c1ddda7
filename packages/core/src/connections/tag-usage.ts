import type { Connection } from './connection';
import { foldSearchText } from './search-text';
import { getTagKey, normalizeTag } from './tags';

const MAX_SUGGESTION_COUNT = 8;

/** Suggested after the user's own tags, so that the first tag needs no typing. */
const DEFAULT_TAGS = ['Follow up', 'Customer', 'Investor', 'Hiring', 'Speaker', 'Friend'];

export interface TagUsage {
  /** From `getTagKey`. */
  key: string;
  /** The most common spelling. */
  tag: string;
  count: number;
}

/** Every tag in use, most used first, then alphabetically. */
export function getTagUsage(connections: readonly Connection[]): TagUsage[] {
  // Counting exact spellings first normalizes each spelling once instead of once per connection.
  const countBySpelling = new Map<string, number>();
  for (const { tags } of connections) {
    for (const tag of tags) countBySpelling.set(tag, (countBySpelling.get(tag) ?? 0) + 1);
  }

  const usageByKey = new Map<string, TagUsage>();
  for (const [tag, count] of [...countBySpelling].sort(([, first], [, second]) => second - first)) {
    const key = getTagKey(tag);
    const usage = usageByKey.get(key);
    if (usage) usage.count += count;
    else usageByKey.set(key, { key, tag, count });
  }
  return [...usageByKey.values()].sort(
    (first, second) => second.count - first.count || (first.key < second.key ? -1 : 1),
  );
}

/** The most used tags that contain `typedText`, ignoring case and accents. */
export function suggestTags(
  tagUsage: readonly TagUsage[],
  typedText: string,
  excludedTags: readonly string[],
): string[] {
  const term = foldSearchText(normalizeTag(typedText));
  const seenKeys = new Set(excludedTags.map(getTagKey));
  const suggestions: string[] = [];
  for (const tag of [...tagUsage.map((usage) => usage.tag), ...DEFAULT_TAGS]) {
    if (suggestions.length === MAX_SUGGESTION_COUNT) break;
    if (!foldSearchText(tag).includes(term) || seenKeys.has(getTagKey(tag))) continue;
    seenKeys.add(getTagKey(tag));
    suggestions.push(tag);
  }
  return suggestions;
}
