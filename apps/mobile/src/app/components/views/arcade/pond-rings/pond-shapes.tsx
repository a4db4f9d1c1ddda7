import { G, Path } from 'react-native-svg';
import { artColors } from '../../../../theme/arcade-colors';
import { pondColors } from '../../../../theme/pond-rings-colors';
import { ShadedPath } from '../art/ShadedPath';
import { Stroke } from '../art/Stroke';
import { createCirclePath } from '../art/svg-paths';

const PAD_PATH =
  'M0 -10C2 -24 1 -47 14 -48C30 -48 44 -32 48 -16Q53 2 47 19Q41 37 24 45Q6 53 -13 49Q-33 44 -43 28Q-53 11 -49 -9C-46 -28 -32 -46 -17 -47C-5 -47 -3 -24 0 -10Z';
const PAD_VEINS_PATH =
  'M0 -6V40M0 -6Q14 12 27 33M0 -6Q-14 12 -28 31M0 -6Q22 -2 41 10M0 -6Q-22 -2 -42 8M0 -6Q18 -20 36 -22M0 -6Q-18 -20 -36 -22';
const LEAF_PATH =
  'M0 -56C22 -36 36 -10 28 14C23 30 10 38 0 42C-12 36 -26 28 -29 10C-32 -14 -16 -34 0 -56Z';
const LEAF_VEINS_PATH =
  'M0 -40V42Q0 52 6 58M0 26L18 10M0 26L-18 9M0 6L17 -12M0 6L-17 -11M0 -13L10 -27M0 -13L-9 -26';
const KOI_BODY_PATH =
  'M0 -52C12 -52 15 -32 13 -16C11 4 6 20 5 36L1 36C-4 20 -12 4 -13 -16C-14 -32 -11 -52 0 -52Z';
const KOI_FINS_PATH =
  'M11 -30Q30 -26 29 -10Q18 -12 11 -20ZM-11 -30Q-30 -26 -29 -10Q-18 -12 -11 -20ZM3 30Q20 44 19 60Q9 56 4 47Q-2 57 -12 59Q-11 42 3 30Z';
const KOI_PATCHES_PATH =
  'M0 -48C8 -48 10 -38 6 -34C0 -30 -8 -34 -7 -41Q-6 -48 0 -48ZM13 -22C4 -28 -9 -22 -8 -12C-6 -4 4 -8 11 -3Q14 -13 13 -22ZM-9 3Q2 0 6 10Q4 22 -2 22Z';

export function LilyPadShape({ angleDegrees }: { angleDegrees: number }) {
  return (
    <>
      <Path
        d={PAD_PATH}
        transform={`translate(6 10) rotate(${angleDegrees})`}
        fill={artColors.shadow}
        fillOpacity={0.25}
      />
      <Stroke
        d={createCirclePath(57)}
        color={pondColors.ripple}
        width={1.2}
        opacity={0.22}
        strokeDasharray="90 22 40 27"
      />
      <G transform={`rotate(${angleDegrees})`}>
        <ShadedPath d={PAD_PATH} colors={pondColors.pad} />
        <Stroke d={PAD_VEINS_PATH} color={pondColors.padVein} width={1.2} opacity={0.3} />
      </G>
      <Stroke d="M-24 -20h0.1M-31 -10h0.1" color={pondColors.ripple} width={4.5} opacity={0.45} />
    </>
  );
}

export function GoldenLeafShape() {
  return (
    <>
      <Stroke d={LEAF_PATH} color={pondColors.ripple} width={14} opacity={0.12} />
      <ShadedPath d={LEAF_PATH} colors={pondColors.leaf} />
      <Stroke d={LEAF_VEINS_PATH} color={pondColors.leafVein} width={3} opacity={0.8} />
    </>
  );
}

/** Its head points up. */
export function KoiShape() {
  return (
    <>
      <Path d={KOI_FINS_PATH} fill={pondColors.koi[0]} fillOpacity={0.5} />
      <ShadedPath d={KOI_BODY_PATH} colors={pondColors.koi} />
      <Path d={KOI_PATCHES_PATH} fill={pondColors.koiPatch} />
    </>
  );
}
