import type { ShapeCell, ShapeFamily } from '@wellmet/core';
import { Circle, Path } from 'react-native-svg';
import { artColors } from '../../../../theme/arcade-colors';
import { oddShapeColors } from '../../../../theme/two-player-colors';
import { ShadedPath } from '../../arcade/art/ShadedPath';
import { SHAPE_VARIANTS } from './shape-variants';

interface DuelShapeProps {
  family: ShapeFamily;
  variantIndex: ShapeCell['variantIndex'];
}

export function DuelShape({ family, variantIndex }: DuelShapeProps) {
  const { outlinePath, highlightPath, holeRadius } = SHAPE_VARIANTS[family][variantIndex];
  return (
    <>
      <ShadedPath d={outlinePath} colors={oddShapeColors.shapes[family]} />
      <Path d={highlightPath} fill={artColors.light} fillOpacity={0.45} />
      {holeRadius > 0 && <Circle r={holeRadius} fill={oddShapeColors.shapeCenter} />}
    </>
  );
}
