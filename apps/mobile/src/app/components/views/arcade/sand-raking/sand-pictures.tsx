import { memo } from 'react';
import { sandColors } from '../../../../theme/sand-raking-colors';
import { Backdrop, TILE_CANVAS } from '../art/Backdrop';
import { Figure } from '../art/Figure';
import { FrondShape } from '../art/FrondShape';
import { Glow } from '../art/Glow';
import { StoneShape } from '../art/StoneShape';
import { Stroke } from '../art/Stroke';
import { createCirclePath } from '../art/svg-paths';
import { FurrowShape } from './Furrow';
import { MapleLeafShape, MossShape, SandGrains } from './sand-shapes';

const PLANK_OFFSETS = [40, 120, 200, 280, 360];
const SEAMS_PATH = PLANK_OFFSETS.map((x) => `M${x} 0V800`).join('');
const WOOD_GRAIN_PATH = PLANK_OFFSETS.map(
  (x) => `M${x + 22} 0q9 130 0 270t3 530M${x - 26} 0q-8 200 2 390t-4 410`,
).join('');
const BAMBOO_COLORS = [sandColors.bamboo, sandColors.deckSeam];

export const SandBackdrop = memo(function SandBackdrop() {
  return (
    <Backdrop colors={sandColors.deck}>
      <Stroke d={WOOD_GRAIN_PATH} color={sandColors.deckSeam} width={1} opacity={0.35} />
      <Stroke d={SEAMS_PATH} color={sandColors.deckSeam} width={2} opacity={0.7} />
      <Glow x={120} y={330} radius={380} color={sandColors.lanternLight} opacity={0.25} />
      <Figure x={410} y={110} radius={110} angleDegrees={-110}>
        <FrondShape colors={BAMBOO_COLORS} bladeWidth={5} />
      </Figure>
      <Figure x={-10} y={690} radius={110} angleDegrees={60}>
        <FrondShape colors={BAMBOO_COLORS} bladeWidth={5} />
      </Figure>
    </Backdrop>
  );
});

export function SandTileArt() {
  const stone = { x: 122, y: 76 };
  return (
    <Backdrop canvas={TILE_CANVAS} colors={sandColors.sand}>
      <FurrowShape path="M-20 108Q30 84 80 118T220 122" />
      <FurrowShape path="M-20 148Q30 124 70 156T220 162" />
      <FurrowShape path={createCirclePath(48, stone)} />
      <SandGrains />
      <Figure {...stone} radius={31}>
        <MossShape />
      </Figure>
      <Figure {...stone} radius={27}>
        <StoneShape seed={4} />
      </Figure>
      <Figure x={32} y={44} radius={20} angleDegrees={-25}>
        <MapleLeafShape colors={sandColors.leaves[0]} />
      </Figure>
    </Backdrop>
  );
}
