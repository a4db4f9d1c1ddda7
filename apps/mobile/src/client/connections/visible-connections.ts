import { excludeBlockedConnections, type Block, type Connection } from '@wellmet/core';
import type { AccountContext } from '../account/account-context';

type Connections = readonly Connection[];

const cache = new WeakMap<Connections, { blocks: readonly Block[]; result: Connections }>();

/**
 * Every connection except blocked people, in no particular order. The array keeps its identity
 * until a connection or a block changes.
 */
export function getVisibleConnections({ records }: AccountContext): Connections {
  const connections = records.connections.getAll();
  const blocks = records.blocks.getAll();
  const cached = cache.get(connections);
  if (cached?.blocks === blocks) return cached.result;
  const result = excludeBlockedConnections(connections, blocks);
  cache.set(connections, { blocks, result });
  return result;
}
