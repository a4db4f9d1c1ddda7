import { createContext, useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View, type LayoutRectangle } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useRequiredContext } from '../../../../providers/contexts';
import { motion } from '../../../../theme';

interface BoardLayout {
  /** Points per board unit. */
  scale: number;
  /** The free space on each side of the board, in points. */
  marginX: number;
  marginY: number;
}

const BoardLayoutContext = createContext<BoardLayout | null>(null);

export function useBoardLayout(): BoardLayout {
  return useRequiredContext(BoardLayoutContext, 'BoardLayoutContext');
}

export function useBoardScale(): number {
  return useBoardLayout().scale;
}

interface GameBoardProps {
  /** The board's size in its own units. */
  width: number;
  height: number;
  /** A new value remounts `children` and fades them in. */
  level?: number;
  children: ReactNode;
}

/** Fits a board into the free space. `children` mount once that space is measured. */
export function GameBoard({ width, height, level, children }: GameBoardProps) {
  const [freeSpace, setFreeSpace] = useState<LayoutRectangle>();
  const layout = useMemo(() => {
    if (!freeSpace) return null;
    const scale = Math.min(freeSpace.width / width, freeSpace.height / height);
    return {
      scale,
      marginX: (freeSpace.width - width * scale) / 2,
      marginY: (freeSpace.height - height * scale) / 2,
    };
  }, [freeSpace, width, height]);

  return (
    <View
      testID="game-board"
      onLayout={({ nativeEvent }) => {
        // A screen that another one covers can report an empty layout.
        if (nativeEvent.layout.height > 0) setFreeSpace(nativeEvent.layout);
      }}
      style={styles.container}
    >
      {layout && (
        <Animated.View
          key={level}
          entering={FadeIn.duration(motion.transitionDurationMs)}
          style={[styles.board, { width: width * layout.scale, height: height * layout.scale }]}
        >
          <BoardLayoutContext value={layout}>{children}</BoardLayoutContext>
        </Animated.View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  // Touch coordinates run left to right, also in a right-to-left locale.
  board: { position: 'absolute', direction: 'ltr' },
});
