// SCAFFOLD
import type { Connection } from '@wellmet/core';

export function ConnectionPicker(_props: {
  connections: readonly Connection[];
  onPick(connection: Connection): void;
}) {
  return null;
}
