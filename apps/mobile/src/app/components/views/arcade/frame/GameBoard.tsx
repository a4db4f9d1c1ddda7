import { createContext, useContext, useState, type ReactNode } from 'react';
import { StyleSheet, View, type LayoutRectangle } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { motion } from '../../../../theme';

const BoardScaleContext = createContext(1);

/** Points per board unit, inside a <GameBoard>. */
export function useBoardScale(): number {
  return useContext(BoardScaleContext);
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
  const [layout, setLayout] = useState<LayoutRectangle>();
  const scale = layout && Math.min(layout.width / width, layout.height / height);

  return (
    <View
      testID="game-board"
      onLayout={({ nativeEvent }) => {
        // A screen that another one covers can report an empty layout.
        if (nativeEvent.layout.height > 0) setLayout(nativeEvent.layout);
      }}
      style={styles.container}
    >
      {scale !== undefined && (
        <Animated.View
          key={level}
          entering={FadeIn.duration(motion.transitionDurationMs)}
          style={[styles.board, { width: width * scale, height: height * scale }]}
        >
          <BoardScaleContext value={scale}>{children}</BoardScaleContext>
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
