// SCAFFOLD
import type { Connection } from '@wellmet/core';

export function AddToContactsRow(_props: { connection: Connection }) {
  return null;
}
