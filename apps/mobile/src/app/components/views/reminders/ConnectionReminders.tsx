// SCAFFOLD
import type { Connection } from '@wellmet/core';

export function ConnectionReminders(_props: { connection: Connection }) {
  return null;
}
