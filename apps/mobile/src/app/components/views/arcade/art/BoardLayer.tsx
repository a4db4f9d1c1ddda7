import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

interface BoardLayerProps {
  width: number;
  height: number;
  children: ReactNode;
}

/** A drawing in board units that covers its parent and takes no touches. */
export function BoardLayer({ width, height, children }: BoardLayerProps) {
  return (
    <View style={[StyleSheet.absoluteFill, styles.layer]}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`}>
        {children}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ layer: { pointerEvents: 'none' } });
