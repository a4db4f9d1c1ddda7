import { getTopRunLength, type PebbleJar } from '@wellmet/core';
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import { applyOpacity } from '../../../../theme';
import { pebbleColors } from '../../../../theme/pebble-sorting-colors';
import { BoardLayer } from '../art/BoardLayer';
import { useBoardLayout } from '../frame/GameBoard';
import { JarButton } from './JarButton';
import { ShelfPlank } from './pebble-shapes';
import { PebbleSprite } from './PebbleSprite';
import { getShelfBoardSize, getShelfY, LIFTED_SLOT_INDEX, SHELF_ROW_COUNT } from './shelf-layout';

interface JarShelvesProps {
  jars: readonly PebbleJar[];
  selectedIndex: number | undefined;
  suggestedIndex: number | undefined;
  onPressJar(jarIndex: number): void;
}

/** Sorted by id, so that a move reorders no view. The selected jar's top run is lifted. */
function listPebbles(jars: readonly PebbleJar[], selectedIndex: number | undefined) {
  return jars
    .flatMap((jar, jarIndex) => {
      const liftedCount = jarIndex === selectedIndex ? getTopRunLength(jar) : 0;
      return jar.map((pebbleId, index) => {
        const depth = jar.length - 1 - index;
        return {
          pebbleId,
          jarIndex,
          depth,
          slotIndex: depth < liftedCount ? LIFTED_SLOT_INDEX - depth : index,
        };
      });
    })
    .sort((first, second) => first.pebbleId - second.pebbleId);
}

export function JarShelves({ jars, selectedIndex, suggestedIndex, onPressJar }: JarShelvesProps) {
  const boardSize = getShelfBoardSize(jars.length);
  return (
    <>
      <ShelfRope side="left" />
      <ShelfRope side="right" />
      <BoardLayer {...boardSize}>
        {Array.from({ length: SHELF_ROW_COUNT }, (_, rowIndex) => (
          <ShelfPlank key={rowIndex} y={getShelfY(rowIndex)} width={boardSize.width} />
        ))}
      </BoardLayer>
      {jars.map((jar, jarIndex) => (
        <JarButton
          key={jarIndex}
          jar={jar}
          jarIndex={jarIndex}
          jarCount={jars.length}
          isSelected={jarIndex === selectedIndex}
          isSuggested={jarIndex === suggestedIndex}
          onPress={() => onPressJar(jarIndex)}
        />
      ))}
      {listPebbles(jars, selectedIndex).map((pebble) => (
        <PebbleSprite key={pebble.pebbleId} {...pebble} jarCount={jars.length} />
      ))}
    </>
  );
}

/** Holds both shelves, and fades out toward the header. */
function ShelfRope({ side }: { side: 'left' | 'right' }) {
  const { scale, marginY } = useBoardLayout();
  return (
    <LinearGradient
      colors={[applyOpacity(pebbleColors.rope, 0), pebbleColors.rope]}
      locations={[0, 0.35]}
      style={[
        styles.rope,
        {
          [side]: 5 * scale,
          top: -marginY,
          height: marginY + getShelfY(SHELF_ROW_COUNT - 1) * scale,
        },
      ]}
    />
  );
}

const styles = StyleSheet.create({ rope: { position: 'absolute', width: 2 } });
