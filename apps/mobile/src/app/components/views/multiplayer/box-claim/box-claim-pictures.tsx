import { G } from 'react-native-svg';
import { artColors } from '../../../../theme/arcade-colors';
import { boxClaimColors, playerColors } from '../../../../theme/two-player-colors';
import { Backdrop, SCREEN_CANVAS, TILE_CANVAS } from '../../arcade/art/Backdrop';
import { Figure } from '../../arcade/art/Figure';
import { Glow } from '../../arcade/art/Glow';
import { Stroke } from '../../arcade/art/Stroke';
import { createCirclePath, createDotsPath } from '../../arcade/art/svg-paths';
import { PlayerTileShape } from './PlayerTile';

function createGraphPaperPath(cellSize: number): string {
  const { width, height } = SCREEN_CANVAS;
  return Array.from(
    { length: height / cellSize },
    (_, index) => `M0 ${index * cellSize}H${width}M${index * cellSize} 0V${height}`,
  ).join('');
}

const MINOR_GRID_PATH = createGraphPaperPath(10);
const MAJOR_GRID_PATH = createGraphPaperPath(50);
const COMPASS_PATH = [70, 110, 150]
  .map(
    (radius) =>
      createCirclePath(radius, { x: 400, y: 60 }) + createCirclePath(radius, { x: 0, y: 760 }),
  )
  .join('');

const TILE_DOTS_PATH = createDotsPath(
  [0, 48, 96].flatMap((y) => [0, 48, 96, 144].map((x) => ({ x, y }))),
);
const TILE_PLAYERS = [
  { player: 'host', linesPath: 'M0 48V0H48V48M48 96H96M96 0V48', boxCenter: { x: 24, y: 24 } },
  { player: 'guest', linesPath: 'M0 48H96V96M48 48V96M96 96H144', boxCenter: { x: 72, y: 72 } },
] as const;

export function BoxClaimBackdrop() {
  const { background, draftingLine } = boxClaimColors;
  return (
    <Backdrop colors={background}>
      <Glow x={200} y={400} radius={380} color={draftingLine} opacity={0.22} />
      <Stroke d={MINOR_GRID_PATH} color={draftingLine} width={0.6} opacity={0.08} />
      <Stroke d={MAJOR_GRID_PATH} color={draftingLine} width={1} opacity={0.12} />
      <Stroke
        d={COMPASS_PATH}
        color={draftingLine}
        width={1.2}
        opacity={0.3}
        strokeDasharray="8 6"
      />
    </Backdrop>
  );
}

export function BoxClaimTileArt() {
  return (
    <Backdrop canvas={TILE_CANVAS} colors={boxClaimColors.background}>
      <Glow x={100} y={100} radius={110} color={playerColors.guest.solid} opacity={0.2} />
      <Stroke d={MINOR_GRID_PATH} color={boxClaimColors.draftingLine} width={0.5} opacity={0.1} />
      <G transform="translate(28 34)">
        {TILE_PLAYERS.map(({ player, linesPath, boxCenter }) => (
          <G key={player}>
            <Stroke d={linesPath} color={playerColors[player].solid} width={11} opacity={0.18} />
            <Stroke d={linesPath} color={playerColors[player].solid} width={4.5} />
            <Figure {...boxCenter} radius={16}>
              <PlayerTileShape player={player} />
            </Figure>
          </G>
        ))}
        <Stroke
          d="M96 48H144"
          color={artColors.light}
          width={2.5}
          opacity={0.6}
          strokeDasharray="2 6"
        />
        <Stroke d={TILE_DOTS_PATH} color={artColors.light} width={10} />
      </G>
    </Backdrop>
  );
}
