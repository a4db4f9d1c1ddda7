export const MAX_TAG_COUNT = 20;
export const MAX_TAG_LENGTH = 50;

export function normalizeTag(tag: string): string {
  return tag.normalize('NFC').trim().replace(/\s+/g, ' ');
}

/** Tags with the same key are one tag: "Investor" and "investor ". */
export function getTagKey(tag: string): string {
  return normalizeTag(tag).toLowerCase();
}

/** Appends the tags that are new. Those past MAX_TAG_COUNT are returned as `rejectedTags`. */
export function addTags(
  existingTags: readonly string[],
  addedTags: readonly string[],
): { tags: string[]; rejectedTags: string[] } {
  const tags = [...existingTags];
  const rejectedTags: string[] = [];
  const seenKeys = new Set(tags.map(getTagKey));
  for (const tag of addedTags.map(normalizeTag)) {
    const key = getTagKey(tag);
    if (key === '' || seenKeys.has(key)) continue;
    seenKeys.add(key);
    if (tags.length < MAX_TAG_COUNT) tags.push(tag);
    else rejectedTags.push(tag);
  }
  return { tags, rejectedTags };
}
