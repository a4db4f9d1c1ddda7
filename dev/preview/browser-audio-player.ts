// SCAFFOLD
import type { AudioPlayer } from '@wellmet/mobile/src/client/services/audio-player';

export function createBrowserAudioPlayer(fake: AudioPlayer): AudioPlayer {
  return fake;
}
