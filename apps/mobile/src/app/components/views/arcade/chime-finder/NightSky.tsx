import type { ChimeNight, FieldPoint } from '@wellmet/core';
import { Gesture } from 'react-native-gesture-handler';
import type { SharedValue } from 'react-native-reanimated';
import { BoardTouchArea, useTouchConverter } from '../frame/BoardTouchArea';
import { ChimeSprite, FireflySprite, SoundArcsSprite, SparkSprite } from './chime-sprites';

const SPARK_LAGS_SECONDS = [0.16, 0.26, 0.36, 0.46];

interface NightSkyProps {
  night: ChimeNight;
  liveNight: SharedValue<ChimeNight>;
  /** Receives the position of the user's finger, or null. */
  touch: SharedValue<FieldPoint | null>;
  isAidEnabled: boolean;
}

export function NightSky({ night, liveNight, touch, isAidEnabled }: NightSkyProps) {
  const convertTouch = useTouchConverter();
  const touchGesture = Gesture.Pan()
    .withTestId('night-sky')
    .minDistance(0)
    .onBegin((event) => touch.set(convertTouch(event)))
    .onUpdate((event) => touch.set(convertTouch(event)))
    .onFinalize(() => touch.set(null));

  return (
    <>
      {night.chimes.map((chime, index) => (
        <ChimeSprite
          key={index}
          liveNight={liveNight}
          chime={chime}
          index={index}
          isFound={index < night.foundCount}
        />
      ))}
      {SPARK_LAGS_SECONDS.map((lagSeconds) => (
        <SparkSprite key={lagSeconds} liveNight={liveNight} lagSeconds={lagSeconds} />
      ))}
      {isAidEnabled && <SoundArcsSprite liveNight={liveNight} />}
      <FireflySprite liveNight={liveNight} />
      <BoardTouchArea gesture={touchGesture} label="Night sky" />
    </>
  );
}
