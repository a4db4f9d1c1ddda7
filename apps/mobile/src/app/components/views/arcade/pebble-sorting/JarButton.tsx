import { isJarSorted, type PebbleJar } from '@wellmet/core';
import { Pressable, StyleSheet } from 'react-native';
import { useAnimatedStyle } from 'react-native-reanimated';
import { pebbleColors } from '../../../../theme/pebble-sorting-colors';
import { Sprite } from '../art/Sprite';
import { Stroke } from '../art/Stroke';
import { useTransitionProgress } from '../art/use-transition-progress';
import { useBoardScale } from '../frame/GameBoard';
import { getPebbleKind } from './pebble-kinds';
import { CorkShape, JarShape } from './pebble-shapes';
import { getJarCellOrigin, JAR_CELL, JAR_CENTER, JAR_MOUTH, JAR_RADIUS } from './shelf-layout';

const ARROW_PATH = 'M-20 -50L0 -30L20 -50';

interface JarButtonProps {
  jar: PebbleJar;
  jarIndex: number;
  jarCount: number;
  isSelected: boolean;
  /** Marks the jar as the target of the hinted move. */
  isSuggested: boolean;
  onPress(): void;
}

function describeContents(jar: PebbleJar): string {
  const colorNames = jar.map((pebbleId) => getPebbleKind(pebbleId).colorName).reverse();
  if (colorNames.length === 0) return 'empty';
  return isJarSorted(jar) ? `sorted, ${colorNames[0]}` : `from the top, ${colorNames.join(', ')}`;
}

export function JarButton({
  jar,
  jarIndex,
  jarCount,
  isSelected,
  isSuggested,
  onPress,
}: JarButtonProps) {
  const scale = useBoardScale();
  const origin = getJarCellOrigin(jarIndex, jarCount);
  const corkProgress = useTransitionProgress(isJarSorted(jar), {
    durationMs: 220,
    delayMs: isJarSorted(jar) ? 420 : 0,
  });
  const corkStyle = useAnimatedStyle(() => ({
    opacity: corkProgress.get(),
    transform: [{ translateY: -30 * scale * (1 - corkProgress.get()) }],
  }));

  return (
    <Pressable
      role="button"
      aria-label={`Jar ${jarIndex + 1}${isSelected ? ', lifted' : ''}: ${describeContents(jar)}`}
      android_disableSound
      onPress={onPress}
      style={({ pressed }) => [
        styles.cell,
        {
          left: origin.x * scale,
          top: origin.y * scale,
          width: JAR_CELL.width * scale,
          height: JAR_CELL.height * scale,
        },
        pressed && styles.pressed,
      ]}
    >
      <Sprite {...JAR_CENTER} radius={JAR_RADIUS}>
        <JarShape isHighlighted={isSelected || isSuggested} />
      </Sprite>
      {isSuggested && (
        <Sprite {...JAR_MOUTH}>
          <Stroke d={ARROW_PATH} color={pebbleColors.glassTint} width={20} />
          <Stroke d={ARROW_PATH} color={pebbleColors.selection} width={10} />
        </Sprite>
      )}
      <Sprite {...JAR_MOUTH} style={corkStyle}>
        <CorkShape />
      </Sprite>
    </Pressable>
  );
}

const styles = StyleSheet.create({ cell: { position: 'absolute' }, pressed: { opacity: 0.7 } });
