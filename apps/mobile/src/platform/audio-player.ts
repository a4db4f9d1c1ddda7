// SCAFFOLD
import type { AudioPlayer } from '../client/services/audio-player';

export function createAudioPlayer(): AudioPlayer {
  return {} as AudioPlayer;
}
