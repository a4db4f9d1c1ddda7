import type { AudioPlayer, SoundName } from '@wellmet/mobile/src/client/services/audio-player';
import { SOUND_FILES } from '@wellmet/mobile/src/platform/sound-files';
import { Asset } from 'expo-asset';

function loadElement(name: SoundName): HTMLAudioElement {
  return new Audio(Asset.fromModule(SOUND_FILES[name]).uri);
}

function playFromStart(element: HTMLAudioElement) {
  element.currentTime = 0;
  // The browser rejects play() before the first click, and when pause() interrupts it.
  element.play().catch(() => {});
}

/** Plays the app's sound files in the browser, and reports each call to `fake` too. */
export function createBrowserAudioPlayer(fake: AudioPlayer): AudioPlayer {
  return {
    loadSounds(soundSet) {
      const fakeSounds = fake.loadSounds(soundSet);
      const elements = new Map<SoundName, HTMLAudioElement>(
        soundSet.effects.map((name) => [name, loadElement(name)]),
      );
      for (const name of soundSet.loops ?? []) {
        const element = Object.assign(loadElement(name), { loop: true, volume: 0 });
        elements.set(name, element);
        playFromStart(element);
      }

      return {
        playEffect(name) {
          fakeSounds.playEffect(name);
          const element = elements.get(name);
          if (element) playFromStart(element);
        },
        setLoopVolume(name, volume) {
          fakeSounds.setLoopVolume(name, volume);
          const element = elements.get(name);
          if (element) element.volume = volume;
        },
        release() {
          fakeSounds.release();
          elements.forEach((element) => element.pause());
          elements.clear();
        },
      };
    },
  };
}
