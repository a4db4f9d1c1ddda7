import type { ShapeCell, ShapeFamily } from '@wellmet/core';
import X from 'lucide-react-native/icons/x';
import { memo } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Svg, { G } from 'react-native-svg';
import { applyOpacity, colors, radii } from '../../../../theme';
import { DuelShape } from './DuelShape';

interface ShapePictureProps {
  family: ShapeFamily;
  cell: ShapeCell;
}

interface ShapeButtonProps extends ShapePictureProps {
  label: string;
  /** In points. */
  frame: { left: number; top: number; width: number; height: number };
  /** Set on the odd shape once it is revealed. */
  highlightColor?: string;
  isDimmed: boolean;
  isWrongTap: boolean;
  isDisabled: boolean;
  onTap(): void;
}

export function ShapeButton({
  family,
  cell,
  label,
  frame,
  highlightColor,
  isDimmed,
  isWrongTap,
  isDisabled,
  onTap,
}: ShapeButtonProps) {
  const highlightStyle = highlightColor !== undefined && {
    borderWidth: 2,
    borderColor: highlightColor,
    boxShadow: `0 0 18px 2px ${applyOpacity(highlightColor, 0.7)}`,
  };

  return (
    <Pressable
      role="button"
      aria-label={label}
      android_disableSound
      disabled={isDisabled}
      // A finger counts as it lands. A screen reader sends only `onPress`.
      onPressIn={onTap}
      onPress={onTap}
      style={[styles.button, frame]}
    >
      <View style={[styles.layer, styles.tile, highlightStyle]} />
      <View style={[styles.layer, isDimmed && styles.dimmed]}>
        <ShapePicture family={family} cell={cell} />
      </View>
      {isWrongTap && (
        <View>
          <X size={frame.width * 0.6} color={colors.textError} strokeWidth={3} />
        </View>
      )}
    </Pressable>
  );
}

const ShapePicture = memo(function ShapePicture({ family, cell }: ShapePictureProps) {
  return (
    <Svg width="100%" height="100%" viewBox="-66 -66 132 132">
      <G transform={`rotate(${cell.angleDegrees})`}>
        <DuelShape family={family} variantIndex={cell.variantIndex} />
      </G>
    </Svg>
  );
});

const styles = StyleSheet.create({
  button: { position: 'absolute', alignItems: 'center', justifyContent: 'center' },
  layer: { position: 'absolute', inset: 2.5, pointerEvents: 'none' },
  tile: {
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceSubtle,
  },
  dimmed: { opacity: 0.25 },
});
