import type { FieldPoint } from '@wellmet/core';
import { View } from 'react-native';
import { GestureDetector, type GestureType } from 'react-native-gesture-handler';
import { useBoardLayout } from './GameBoard';

/** Returns a worklet that converts a touch in a <BoardTouchArea> to board units. */
export function useTouchConverter(): (touch: FieldPoint) => FieldPoint {
  const { scale, marginX, marginY } = useBoardLayout();
  return (touch) => {
    'worklet';
    return { x: (touch.x - marginX) / scale, y: (touch.y - marginY) / scale };
  };
}

/** Covers the board and the free space around it, for a board that has no visible edge. */
export function BoardTouchArea({ gesture, label }: { gesture: GestureType; label: string }) {
  const { marginX, marginY } = useBoardLayout();
  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="img"
        aria-label={label}
        style={{
          position: 'absolute',
          left: -marginX,
          right: -marginX,
          top: -marginY,
          bottom: -marginY,
        }}
      />
    </GestureDetector>
  );
}
