// SCAFFOLD
import type { Connection } from '@wellmet/core';

export function RecommendRow(_props: { connection: Connection }) {
  return null;
}
