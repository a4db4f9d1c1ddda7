import { useId } from 'react';
import { Circle, Defs, RadialGradient, Stop } from 'react-native-svg';

interface GlowProps {
  x?: number;
  y?: number;
  radius: number;
  color: string;
  /** At the centre; the edge is transparent. */
  opacity: number;
}

export function Glow({ x = 0, y = 0, radius, color, opacity }: GlowProps) {
  const gradientId = useId();
  return (
    <>
      <Defs>
        <RadialGradient id={gradientId}>
          <Stop offset={0} stopColor={color} stopOpacity={opacity} />
          <Stop offset={0.4} stopColor={color} stopOpacity={opacity * 0.45} />
          <Stop offset={0.75} stopColor={color} stopOpacity={opacity * 0.1} />
          <Stop offset={1} stopColor={color} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Circle cx={x} cy={y} r={radius} fill={`url(#${gradientId})`} />
    </>
  );
}
