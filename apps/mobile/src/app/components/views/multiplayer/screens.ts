import { GameMatchScreen } from './GameMatchScreen';
import { GamePairingScreen } from './GamePairingScreen';

export const MULTIPLAYER_SCREENS = {
  GamePairing: GamePairingScreen,
  GameMatch: GameMatchScreen,
};
