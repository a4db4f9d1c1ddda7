// SCAFFOLD
import type { Connection } from '@wellmet/core';

export function ConnectionRecommendations(_props: { connection: Connection }) {
  return null;
}
