import { DEFAULT_CARD_THEME, LOGO_GEOMETRY } from '@wellmet/core';
import Svg, { Path } from 'react-native-svg';
import { colors } from '../../../theme';

export function LogoMark({ size }: { size: number }) {
  const { viewBox, strokeWidth, leftFigure, rightFigure } = LOGO_GEOMETRY;
  return (
    <Svg
      width={size}
      height={size}
      viewBox={viewBox}
      fill="none"
      strokeWidth={strokeWidth}
      strokeLinecap="round"
      strokeLinejoin="round"
    >
      <Path d={rightFigure} stroke={DEFAULT_CARD_THEME.accent} />
      <Path d={leftFigure} stroke={colors.light} />
    </Svg>
  );
}
