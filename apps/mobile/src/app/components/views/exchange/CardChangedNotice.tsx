// SCAFFOLD
import type { Connection } from '@wellmet/core';

export function CardChangedNotice(_props: { connection: Connection }) {
  return null;
}
