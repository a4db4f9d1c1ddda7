import { liftRake, moveRake, type FieldPoint } from '@wellmet/core';
import { useEffect, useMemo } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { createRakingSound } from '../../../../../client/games/raking-sound';
import { useServices } from '../../../../providers/contexts';
import { useBoardScale } from '../frame/GameBoard';
import type { GameSounds } from '../frame/use-game-sounds';
import type { LiveSandGarden } from './use-sand-garden';

/** For the whole tray, so that a drag can start on its rim. Runs on the JavaScript thread. */
export function useRakeGesture(
  { updateGarden }: LiveSandGarden,
  sounds: GameSounds,
  rimWidth: number,
): PanGesture {
  const { clock } = useServices();
  const scale = useBoardScale();
  const rakingSound = useMemo(() => createRakingSound(clock, sounds), [clock, sounds]);
  useEffect(() => rakingSound.stop, [rakingSound]);

  const dragRake = ({ x, y }: FieldPoint) =>
    updateGarden((garden) =>
      moveRake(garden, { x: x / scale - rimWidth, y: y / scale - rimWidth }),
    );

  return Gesture.Pan()
    .withTestId('rake')
    .runOnJS(true)
    .minDistance(0)
    .maxPointers(1)
    .onBegin((event) => dragRake(event))
    .onUpdate((event) => {
      dragRake(event);
      rakingSound.setSpeed(Math.hypot(event.velocityX, event.velocityY));
    })
    .onFinalize(() => {
      updateGarden(liftRake);
      rakingSound.stop();
    });
}
