import { useId } from 'react';
import { Defs, LinearGradient, Path, Stop, type PathProps } from 'react-native-svg';

interface ShadedPathProps extends PathProps {
  /** Evenly spaced gradient stops, from the top left, where the light comes from. */
  colors: readonly string[];
  isVertical?: boolean;
}

export function ShadedPath({ colors, isVertical, ...pathProps }: ShadedPathProps) {
  const gradientId = useId();
  return (
    <>
      <Defs>
        <LinearGradient id={gradientId} x1="20%" y1="0%" x2={isVertical ? '20%' : '80%'} y2="100%">
          {colors.map((color, index) => (
            <Stop key={index} offset={index / (colors.length - 1)} stopColor={color} />
          ))}
        </LinearGradient>
      </Defs>
      <Path {...pathProps} fill={`url(#${gradientId})`} />
    </>
  );
}
