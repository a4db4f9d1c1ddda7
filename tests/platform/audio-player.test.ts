import { createAudioPlayer } from '@wellmet/mobile/src/platform/audio-player';
import { createAudioPlayer as createNativePlayer, setAudioModeAsync } from 'expo-audio';
import { setImmediate as waitForPromises } from 'node:timers/promises';

jest.mock('expo-audio', () => ({
  setAudioModeAsync: jest.fn(async () => {}),
  createAudioPlayer: jest.fn(() => ({
    currentTime: 0,
    volume: 1,
    play: jest.fn(),
    pause: jest.fn(),
    seekTo: jest.fn(async () => {}),
    remove: jest.fn(),
    release: jest.fn(),
  })),
}));

const getNativePlayer = () => jest.mocked(createNativePlayer).mock.results[0].value;
const getAudioMode = () => jest.mocked(setAudioModeAsync).mock.lastCall[0];

it('respects the silent switch by default', () => {
  createAudioPlayer().loadSounds({ effects: ['tileTurned'] });
  expect(getAudioMode().playsInSilentMode).toBe(false);
});

it('mixes with the audio of other apps', () => {
  createAudioPlayer().loadSounds({ effects: ['tileTurned'] });
  expect(getAudioMode().interruptionMode).toBe('mixWithOthers');
});

it('keeps ignoring the silent switch when a second set loads', () => {
  const audioPlayer = createAudioPlayer();
  audioPlayer.loadSounds({ effects: [], ignoresSilentSwitch: true });
  audioPlayer.loadSounds({ effects: ['invitation'] });
  expect(getAudioMode().playsInSilentMode).toBe(true);
});

it('respects the silent switch again after the overriding set is released', () => {
  createAudioPlayer().loadSounds({ effects: [], ignoresSilentSwitch: true }).release();
  expect(getAudioMode().playsInSilentMode).toBe(false);
});

it('plays nothing when the audio mode cannot be set', async () => {
  jest.mocked(setAudioModeAsync).mockRejectedValueOnce(new Error('session is busy'));
  createAudioPlayer()
    .loadSounds({ effects: ['tileTurned'] })
    .playEffect('tileTurned');
  await waitForPromises();
  expect(getNativePlayer().play).not.toHaveBeenCalled();
});

it('starts a loop at volume 0', async () => {
  createAudioPlayer().loadSounds({ effects: [], loops: ['raking'] });
  await waitForPromises();
  expect(getNativePlayer()).toMatchObject({ loop: true, volume: 0 });
  expect(getNativePlayer().play).toHaveBeenCalledTimes(1);
});

it('rewinds an effect that has played before', async () => {
  const sounds = createAudioPlayer().loadSounds({ effects: ['tileTurned'] });
  getNativePlayer().currentTime = 0.18;
  sounds.playEffect('tileTurned');
  await waitForPromises();
  expect(getNativePlayer().seekTo).toHaveBeenCalledWith(0);
});

it('does not play an effect whose set was released meanwhile', async () => {
  const sounds = createAudioPlayer().loadSounds({ effects: ['tileTurned'] });
  sounds.playEffect('tileTurned');
  sounds.release();
  await waitForPromises();
  expect(getNativePlayer().play).not.toHaveBeenCalled();
});

it('releases each native player once', () => {
  const sounds = createAudioPlayer().loadSounds({ effects: ['tileTurned'] });
  sounds.release();
  sounds.release();
  expect(getNativePlayer().release).toHaveBeenCalledTimes(1);
});
