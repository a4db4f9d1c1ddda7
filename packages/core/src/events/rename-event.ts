import type { Connection } from '../connections/connection';
import { addTags, getTagKey } from '../connections/tags';

/** Replaces `oldName` in the tags and in `metPlace`. A value that the user has changed is kept. */
export function applyEventRename(
  connection: Connection,
  oldName: string,
  newName: string,
): Connection {
  const tags = connection.tags.map((tag) =>
    getTagKey(tag) === getTagKey(oldName) ? newName : tag,
  );
  return {
    ...connection,
    tags: addTags([], tags).tags,
    metPlace: connection.metPlace === oldName ? newName : connection.metPlace,
  };
}
