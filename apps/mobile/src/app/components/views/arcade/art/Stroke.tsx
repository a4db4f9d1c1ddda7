import { Path, type PathProps } from 'react-native-svg';

export const ROUND_STROKE = {
  fill: 'none',
  strokeLinecap: 'round',
  strokeLinejoin: 'round',
} as const;

interface StrokeProps extends Pick<PathProps, 'd' | 'strokeDasharray' | 'strokeLinecap'> {
  color: string;
  width: number;
  opacity?: number;
}

/** An unfilled path with round ends. */
export function Stroke({ color, width, opacity, ...pathProps }: StrokeProps) {
  return (
    <Path
      {...ROUND_STROKE}
      {...pathProps}
      stroke={color}
      strokeWidth={width}
      strokeOpacity={opacity}
    />
  );
}
