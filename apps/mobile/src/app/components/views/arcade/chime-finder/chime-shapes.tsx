import { Circle, Ellipse, Path } from 'react-native-svg';
import { artColors } from '../../../../theme/arcade-colors';
import { chimeColors } from '../../../../theme/chime-finder-colors';
import { getVariant } from '../art/get-variant';
import { Glow } from '../art/Glow';
import { ShadedPath } from '../art/ShadedPath';
import { Stroke } from '../art/Stroke';

const BELL_PATH = 'M-19 8C-28 -8 -19 -29 0 -29S28 -8 19 8Q0 13 -19 8Z';
const WINGS_PATH =
  'M-1 -8C-12 -14 -25 -6 -23 1C-19 7 -7 1 -1 -8ZM1 -8C12 -14 25 -6 23 1C19 7 7 1 1 -8Z';

/** A glass wind chime with a paper strip. */
export function ChimeShape({ variantIndex }: { variantIndex: number }) {
  const [lightColor, darkColor] = getVariant(chimeColors.bells, variantIndex);
  return (
    <>
      <Glow y={-6} radius={58} color={darkColor} opacity={0.6} />
      <Stroke d="M0 -58V22" color={chimeColors.star} width={1.2} opacity={0.7} />
      <Path
        d="M0 -64l1.6 4.4l4.4 1.6l-4.4 1.6l-1.6 4.4l-1.6 -4.4l-4.4 -1.6l4.4 -1.6Z"
        fill={chimeColors.star}
      />
      <ShadedPath
        d={BELL_PATH}
        colors={[lightColor, darkColor]}
        fillOpacity={0.9}
        stroke={lightColor}
        strokeWidth={1}
      />
      <Stroke d="M-15 -11Q-13 -21 -4 -23" color={artColors.light} width={3} opacity={0.85} />
      <Stroke d="M-20 0q5 -5 10 0t10 0t10 0t10 0" color={lightColor} width={1.5} />
      <Circle cy={13} r={3.2} fill={lightColor} />
      <ShadedPath d="M-6 22H6Q6 42 13 57L1 61Q-6 44 -6 22Z" colors={[lightColor, darkColor]} />
    </>
  );
}

/** Its head points up. */
export function FireflyShape() {
  return (
    <>
      <Glow y={5} radius={58} color={chimeColors.firefly} opacity={0.7} />
      <Ellipse cy={6} rx={6.5} ry={10} fill={chimeColors.firefly} />
      <Ellipse cy={8} rx={3.5} ry={6} fill={artColors.light} />
      <Path d={WINGS_PATH} fill={artColors.light} fillOpacity={0.6} />
      <Stroke d="M-1 -15q-2 -6 -7 -7M1 -15q2 -6 7 -7" color={chimeColors.moon} width={1} />
      <Ellipse cy={-6} rx={5} ry={6} fill={chimeColors.fireflyBody} />
      <Circle cy={-12.5} r={3.8} fill={chimeColors.fireflyHead} />
    </>
  );
}

/** Sound waves above the origin. */
export function SoundArcsShape() {
  return (
    <>
      <Stroke d="M-8 -29Q0 -33 8 -29" color={chimeColors.sound} width={2.6} />
      <Stroke d="M-12 -37Q0 -43 12 -37" color={chimeColors.sound} width={2.3} opacity={0.75} />
      <Stroke d="M-16 -45Q0 -53 16 -45" color={chimeColors.sound} width={2} opacity={0.5} />
    </>
  );
}
