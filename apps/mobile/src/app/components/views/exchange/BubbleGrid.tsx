import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { NearbyPeer } from '../../../../client/nearby/advertiser-table';
import { MAX_FONT_SCALE, sizes, spacing, textVariants } from '../../../theme';
import { PeerBubble } from './PeerBubble';
import { useLoopProgress } from './use-loop-progress';

const DRIFT_PERIOD_MS = 9_000;
const AVATAR_FRACTION = 0.68;
const LARGE_FONT_SCALE = 1.4;

interface BubbleGridProps {
  /** Null leaves a cell empty. */
  cells: readonly (NearbyPeer | null)[];
  onPress(peer: NearbyPeer): void;
  onLongPress(peer: NearbyPeer): void;
}

/** All cells have one size, so a bubble that comes or goes moves no other. */
export function BubbleGrid({ cells, onPress, onLongPress }: BubbleGridProps) {
  const { width, fontScale } = useWindowDimensions();
  const driftProgress = useLoopProgress(DRIFT_PERIOD_MS);
  const columnCount = fontScale >= LARGE_FONT_SCALE ? 2 : 3;
  const cellWidth = Math.floor(
    (Math.min(width, sizes.maxContentWidth) - 2 * spacing.lg) / columnCount,
  );
  const avatarSize = Math.round(cellWidth * AVATAR_FRACTION);
  const nameHeight = 2 * textVariants.smallStrong.lineHeight * Math.min(fontScale, MAX_FONT_SCALE);
  const cellStyle = { width: cellWidth, height: avatarSize + nameHeight + spacing.xxl };

  return (
    <View style={styles.grid}>
      {cells.map((peer, cellIndex) => (
        <View key={peer?.userId ?? `empty ${cellIndex}`} style={cellStyle}>
          {peer && (
            <PeerBubble
              peer={peer}
              avatarSize={avatarSize}
              cellIndex={cellIndex}
              driftProgress={driftProgress}
              onPress={onPress}
              onLongPress={onLongPress}
            />
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ grid: { flexDirection: 'row', flexWrap: 'wrap' } });
