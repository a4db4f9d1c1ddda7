import {
  createAudioPlayer as createNativePlayer,
  setAudioModeAsync,
  type AudioPlayer as NativePlayer,
} from 'expo-audio';
import type { AudioPlayer, SoundName } from '../client/services/audio-player';
import { SOUND_FILES } from './sound-files';

/** Playback fails during a phone call, for example. The game then continues without sound. */
function ignoreAudioError() {}

function loadPlayer(name: SoundName): NativePlayer {
  // Otherwise iOS deactivates the audio session after each effect, which delays the next one.
  return createNativePlayer(SOUND_FILES[name], { keepAudioSessionActive: true });
}

export function createAudioPlayer(): AudioPlayer {
  /** The audio mode is global, so it ignores the silent switch while any loaded set does. */
  let silentSwitchOverrideCount = 0;

  function applyAudioMode(): Promise<void> {
    return setAudioModeAsync({
      playsInSilentMode: silentSwitchOverrideCount > 0,
      interruptionMode: 'mixWithOthers',
      shouldPlayInBackground: false,
    });
  }

  return {
    loadSounds({ effects, loops = [], ignoresSilentSwitch }) {
      const players = new Map([...effects, ...loops].map((name) => [name, loadPlayer(name)]));
      let isReleased = false;
      if (ignoresSilentSwitch) silentSwitchOverrideCount += 1;
      const audioModePromise = applyAudioMode();
      audioModePromise.catch(ignoreAudioError);

      async function startLoop(player: NativePlayer) {
        player.loop = true;
        player.volume = 0;
        await audioModePromise;
        if (!isReleased) player.play();
      }

      async function restartEffect(player: NativePlayer) {
        await audioModePromise;
        if (!isReleased && player.currentTime > 0) {
          // Android checks the ringer mode only in play(), and a seek alone resumes an ended player.
          player.pause();
          await player.seekTo(0);
        }
        if (!isReleased) player.play();
      }

      for (const name of loops) {
        const player = players.get(name);
        if (player) startLoop(player).catch(ignoreAudioError);
      }

      return {
        playEffect(name) {
          const player = players.get(name);
          if (player) restartEffect(player).catch(ignoreAudioError);
        },
        setLoopVolume(name, volume) {
          const player = players.get(name);
          if (player && !isReleased) player.volume = volume;
        },
        release() {
          if (isReleased) return;
          isReleased = true;
          for (const player of players.values()) {
            // remove() only unregisters the player; release() frees its decoder.
            player.pause();
            player.remove();
            player.release();
          }
          if (!ignoresSilentSwitch) return;
          silentSwitchOverrideCount -= 1;
          applyAudioMode().catch(ignoreAudioError);
        },
      };
    },
  };
}
