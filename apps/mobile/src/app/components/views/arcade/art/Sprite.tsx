import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';
import Svg from 'react-native-svg';
import { useBoardScale } from '../frame/GameBoard';
import { SHAPE_RADIUS } from './Figure';

/** Larger than SHAPE_RADIUS, to leave room for a shadow. */
const CANVAS_RADIUS = 64;
const VIEW_BOX = `${-CANVAS_RADIUS} ${-CANVAS_RADIUS} ${2 * CANVAS_RADIUS} ${2 * CANVAS_RADIUS}`;

interface SpriteProps {
  /** The centre and radius in board units. */
  x?: number;
  y?: number;
  radius: number;
  style?: ComponentProps<typeof Animated.View>['style'];
  children: ReactNode;
}

/** A shape in its own view, so that moving or fading it redraws no SVG. */
export function Sprite({ x = 0, y = 0, radius, style, children }: SpriteProps) {
  const scale = useBoardScale();
  const size = (2 * radius * scale * CANVAS_RADIUS) / SHAPE_RADIUS;
  return (
    <Animated.View
      style={[
        styles.sprite,
        { left: x * scale - size / 2, top: y * scale - size / 2, width: size, height: size },
        style,
      ]}
    >
      <Svg width="100%" height="100%" viewBox={VIEW_BOX}>
        {children}
      </Svg>
    </Animated.View>
  );
}

const styles = StyleSheet.create({ sprite: { position: 'absolute', pointerEvents: 'none' } });
