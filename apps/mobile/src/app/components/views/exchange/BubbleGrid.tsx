import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { NearbyPeer } from '../../../../client/nearby/advertiser-table';
import { useIsTextLarge } from '../../../hooks/use-is-text-large';
import { MAX_FONT_SCALE, sizes, spacing, textVariants } from '../../../theme';
import { PeerBubble } from './PeerBubble';
import { useLoopProgress } from './use-loop-progress';

const DRIFT_PERIOD_MS = 9_000;
const AVATAR_FRACTION = 0.68;
/** The column of each cell in a row. The first is raised, so the nearest person is top centre. */
const COLUMN_INDEXES = [1, 0, 2];
const LARGE_TEXT_COLUMN_INDEXES = [0, 1];
const STAGGER_FRACTION = 0.25;
/** Room for the halo, and a gap that keeps a name nearer to its own bubble than to the next. */
const CELL_PADDING = 36;

interface BubbleGridProps {
  /** Null leaves a cell empty. */
  cells: readonly (NearbyPeer | null)[];
  onPress(peer: NearbyPeer): void;
  onLongPress(peer: NearbyPeer): void;
}

/** A cell's position depends on its index alone, so a bubble that comes or goes moves no other. */
export function BubbleGrid({ cells, onPress, onLongPress }: BubbleGridProps) {
  const driftProgress = useLoopProgress(DRIFT_PERIOD_MS);
  const { avatarSize, gridHeight, getCellFrame } = useGridLayout(cells.length);

  return (
    <View style={{ height: gridHeight }}>
      {cells.map(
        (peer, cellIndex) =>
          peer && (
            <View key={peer.userId} style={[styles.cell, getCellFrame(cellIndex)]}>
              <PeerBubble
                peer={peer}
                avatarSize={avatarSize}
                cellIndex={cellIndex}
                driftProgress={driftProgress}
                onPress={onPress}
                onLongPress={onLongPress}
              />
            </View>
          ),
      )}
    </View>
  );
}

function useGridLayout(cellCount: number) {
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const columnIndexes = useIsTextLarge() ? LARGE_TEXT_COLUMN_INDEXES : COLUMN_INDEXES;
  const columnCount = columnIndexes.length;
  const width = (Math.min(windowWidth, sizes.maxContentWidth) - 2 * spacing.lg) / columnCount;
  const avatarSize = Math.round(width * AVATAR_FRACTION);
  const nameHeight = 2 * textVariants.smallStrong.lineHeight * Math.min(fontScale, MAX_FONT_SCALE);
  const height = avatarSize + nameHeight + CELL_PADDING;

  function getCellFrame(cellIndex: number) {
    const indexInRow = cellIndex % columnCount;
    const rowOffset =
      Math.floor(cellIndex / columnCount) + (indexInRow === 0 ? 0 : STAGGER_FRACTION);
    return {
      width,
      height,
      top: rowOffset * height,
      left: (columnIndexes[indexInRow] ?? 0) * width,
    };
  }

  const gridHeight = (Math.ceil(cellCount / columnCount) + STAGGER_FRACTION) * height;
  return { avatarSize, gridHeight, getCellFrame };
}

const styles = StyleSheet.create({ cell: { position: 'absolute' } });
