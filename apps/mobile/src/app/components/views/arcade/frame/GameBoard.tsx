import { createContext, useContext, useState, type ReactNode } from 'react';
import { StyleSheet, View, type LayoutRectangle } from 'react-native';

const BoardScaleContext = createContext(1);

/** Points per board unit, inside a <GameBoard>. */
export function useBoardScale(): number {
  return useContext(BoardScaleContext);
}

interface GameBoardProps {
  /** The board's size in its own units. */
  width: number;
  height: number;
  children: ReactNode;
}

/** Fits a board into the free space. `children` mount once that space is measured. */
export function GameBoard({ width, height, children }: GameBoardProps) {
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
        <View style={[styles.board, { width: width * scale, height: height * scale }]}>
          <BoardScaleContext value={scale}>{children}</BoardScaleContext>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  board: { position: 'absolute' },
});
