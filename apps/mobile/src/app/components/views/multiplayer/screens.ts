import { GamePairingScreen } from './GamePairingScreen';

export const MULTIPLAYER_SCREENS = {
  GamePairing: GamePairingScreen,
};
