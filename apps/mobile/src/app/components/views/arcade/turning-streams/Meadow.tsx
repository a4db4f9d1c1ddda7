import { getWaterDistances, isFlowerTile, type StreamPuzzle } from '@wellmet/core';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { applyOpacity, radii } from '../../../../theme';
import { artColors } from '../../../../theme/arcade-colors';
import { streamColors } from '../../../../theme/turning-streams-colors';
import { BoardLayer } from '../art/BoardLayer';
import { LawnShape, TILE_SIZE } from './stream-shapes';
import { StreamTileButton, type StreamTileKind } from './StreamTileButton';

/** The water waits for the tile to turn, then advances one tile at a time. */
const FLOW_START_DELAY_MS = 100;
const FLOW_DELAY_PER_TILE_MS = 60;

export function getMeadowSize({ columnCount, rowCount }: StreamPuzzle) {
  return { width: columnCount * TILE_SIZE, height: rowCount * TILE_SIZE };
}

function getTileKind(puzzle: StreamPuzzle, tileIndex: number): StreamTileKind {
  if (tileIndex === puzzle.springIndex) return 'spring';
  return isFlowerTile(puzzle, tileIndex) ? 'flower' : 'channel';
}

interface MeadowProps {
  puzzle: StreamPuzzle;
  onTurnTile(tileIndex: number): void;
}

export function Meadow({ puzzle, onTurnTile }: MeadowProps) {
  const [turnedIndex, setTurnedIndex] = useState(puzzle.springIndex);
  const waterDistances = getWaterDistances(puzzle);

  function getFlowDelayMs(tileIndex: number) {
    const distance = waterDistances.get(tileIndex);
    if (distance === undefined) return 0;
    const tileCount = Math.max(0, distance - (waterDistances.get(turnedIndex) ?? distance));
    return FLOW_START_DELAY_MS + tileCount * FLOW_DELAY_PER_TILE_MS;
  }

  return (
    <View style={styles.soil}>
      <View style={styles.lawn}>
        <BoardLayer {...getMeadowSize(puzzle)}>
          <LawnShape columnCount={puzzle.columnCount} rowCount={puzzle.rowCount} />
        </BoardLayer>
        {puzzle.tiles.map((tile, tileIndex) => (
          <StreamTileButton
            key={tileIndex}
            tile={tile}
            kind={getTileKind(puzzle, tileIndex)}
            row={Math.floor(tileIndex / puzzle.columnCount)}
            column={tileIndex % puzzle.columnCount}
            isWet={waterDistances.has(tileIndex)}
            flowDelayMs={getFlowDelayMs(tileIndex)}
            onPress={() => {
              setTurnedIndex(tileIndex);
              onTurnTile(tileIndex);
            }}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  soil: {
    flex: 1,
    borderRadius: radii.card,
    boxShadow: `0 0 0 3px ${streamColors.bankShadow}, 0 3px 0 3px ${streamColors.soil}, 0 10px 24px ${applyOpacity(artColors.shadow, 0.5)}`,
  },
  lawn: {
    flex: 1,
    borderRadius: radii.card,
    backgroundColor: streamColors.lawn,
    overflow: 'hidden',
  },
});
