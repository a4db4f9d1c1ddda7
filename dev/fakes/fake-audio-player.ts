// SCAFFOLD
import type { AudioPlayer } from '@wellmet/mobile/src/client/services/audio-player';

export function createFakeAudioPlayer(): AudioPlayer {
  return {} as AudioPlayer;
}
