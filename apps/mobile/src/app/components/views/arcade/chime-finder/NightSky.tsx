import type { ChimeNight, FieldPoint } from '@wellmet/core';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import type { SharedValue } from 'react-native-reanimated';
import { useBoardScale } from '../frame/GameBoard';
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
  const scale = useBoardScale();
  const touchGesture = Gesture.Pan()
    .withTestId('night-sky')
    .minDistance(0)
    .onBegin(({ x, y }) => touch.set({ x: x / scale, y: y / scale }))
    .onUpdate(({ x, y }) => touch.set({ x: x / scale, y: y / scale }))
    .onFinalize(() => touch.set(null));

  return (
    <GestureDetector gesture={touchGesture}>
      <View accessible role="img" aria-label="Night sky" style={StyleSheet.absoluteFill}>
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
      </View>
    </GestureDetector>
  );
}
