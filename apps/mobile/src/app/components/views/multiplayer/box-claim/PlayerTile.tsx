import type { PlayerRole } from '@wellmet/core';
import Svg, { Path } from 'react-native-svg';
import { artColors } from '../../../../theme/arcade-colors';
import { boxClaimColors, playerColors } from '../../../../theme/two-player-colors';
import { ShadedPath } from '../../arcade/art/ShadedPath';
import { Stroke } from '../../arcade/art/Stroke';
import { createCirclePath } from '../../arcade/art/svg-paths';

const TILE_PATH = 'M-34 -50H34Q50 -50 50 -34V34Q50 50 34 50H-34Q-50 50 -50 34V-34Q-50 -50 -34 -50Z';

/** The marks tell the players' boxes apart without colour. */
const MARK_PATHS = {
  host: 'M0 -30Q6 -6 30 0Q6 6 0 30Q-6 6 -30 0Q-6 -6 0 -30Z',
  guest: createCirclePath(23) + createCirclePath(13),
};

export function PlayerTileShape({ player }: { player: PlayerRole }) {
  return (
    <>
      <ShadedPath d={TILE_PATH} colors={playerColors[player].gradient} />
      <Stroke
        d="M-41 -14V-31Q-41 -41 -31 -41H-4"
        color={artColors.light}
        width={4}
        opacity={0.55}
      />
      <Path
        d={MARK_PATHS[player]}
        fill={boxClaimColors.tileMark}
        fillOpacity={0.8}
        fillRule="evenodd"
      />
    </>
  );
}

/** What fills a claimed box. `size` is in points. */
export function PlayerTile({ player, size }: { player: PlayerRole; size: number }) {
  return (
    <Svg width={size} height={size} viewBox="-50 -50 100 100">
      <PlayerTileShape player={player} />
    </Svg>
  );
}
