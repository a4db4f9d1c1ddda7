import { ChimeFinderScreen } from './chime-finder/ChimeFinderScreen';
import { PebbleSortingScreen } from './pebble-sorting/PebbleSortingScreen';
import { PondRingsScreen } from './pond-rings/PondRingsScreen';
import { SandRakingScreen } from './sand-raking/SandRakingScreen';
import { TurningStreamsScreen } from './turning-streams/TurningStreamsScreen';

export const ARCADE_SCREENS = {
  SandRaking: SandRakingScreen,
  PondRings: PondRingsScreen,
  PebbleSorting: PebbleSortingScreen,
  TurningStreams: TurningStreamsScreen,
  ChimeFinder: ChimeFinderScreen,
};
