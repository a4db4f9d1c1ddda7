export * from './chime-finder';
export { isLevelComplete, type EndlessGame, type LevelProgress } from './endless-game';
export {
  GAME_FIELD,
  getFieldDirection,
  getFieldDistance,
  getPointOnCircle,
  type FieldCircle,
  type FieldPoint,
} from './game-field';
export * from './game-random';
export {
  canLiftFromJar,
  getPebbleColorIndex,
  getTopRunLength,
  isJarSorted,
  type PebbleJar,
  type PebbleMove,
} from './pebble-jars';
export * from './pebble-solver';
export * from './pebble-sorting';
export * from './pond-physics';
export * from './pond-rings';
export * from './sand-raking';
export {
  getOpenTileSides,
  getWaterDistances,
  streamPuzzleSchema,
  TILE_SIDE_COUNT,
  type StreamPuzzle,
  type StreamTile,
} from './stream-grid';
export * from './tilt';
export * from './turning-streams';
