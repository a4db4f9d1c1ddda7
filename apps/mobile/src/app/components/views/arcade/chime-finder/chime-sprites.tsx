import {
  getChimeProximity,
  getFieldDirection,
  type ChimeNight,
  type FieldCircle,
} from '@wellmet/core';
import {
  interpolate,
  useAnimatedStyle,
  useReducedMotion,
  type SharedValue,
} from 'react-native-reanimated';
import { chimeColors } from '../../../../theme/chime-finder-colors';
import { Glow } from '../art/Glow';
import { Sprite } from '../art/Sprite';
import { Stroke } from '../art/Stroke';
import { createCirclePath } from '../art/svg-paths';
import { useTransitionProgress } from '../art/use-transition-progress';
import { useBoardScale } from '../frame/GameBoard';
import { ChimeShape, FireflyShape, SoundArcsShape } from './chime-shapes';

interface NightSpriteProps {
  liveNight: SharedValue<ChimeNight>;
}

/** Hidden until the firefly's light falls on it. It sends out a ring when found, then sways. */
export function ChimeSprite({
  liveNight,
  chime,
  index,
  isFound,
}: NightSpriteProps & { chime: FieldCircle; index: number; isFound: boolean }) {
  const swayDegrees = useReducedMotion() ? 0 : 6;
  const ringProgress = useTransitionProgress(isFound, { durationMs: 1_200 });

  const chimeStyle = useAnimatedStyle(() => {
    const night = liveNight.get();
    const litOpacity =
      interpolate(getChimeProximity(night), [0.7, 0.85], [0, 0.25], 'clamp') +
      0.65 * night.captureFraction;
    const hiddenOpacity = index === night.foundCount ? litOpacity : 0;
    return {
      opacity: index < night.foundCount ? 1 : hiddenOpacity,
      transform: [
        { rotate: `${swayDegrees * Math.sin(night.elapsedSeconds * 1.6 + index * 2)}deg` },
      ],
    };
  });
  const ringStyle = useAnimatedStyle(() => ({
    opacity: interpolate(ringProgress.get(), [0, 0.1, 1], [0, 1, 0]),
    transform: [{ scale: 0.3 + 1.2 * ringProgress.get() }],
  }));

  return (
    <>
      <Sprite {...chime} radius={70} style={ringStyle}>
        <Stroke d={createCirclePath(44)} color={chimeColors.sound} width={1} />
        <Stroke
          d={createCirclePath(56)}
          color={chimeColors.firefly}
          width={2.5}
          strokeDasharray="0.1 21.9"
        />
      </Sprite>
      <Sprite
        {...chime}
        radius={chime.radius * 2.1}
        style={[{ transformOrigin: 'top' }, chimeStyle]}
      >
        <ChimeShape variantIndex={index} />
      </Sprite>
    </>
  );
}

export function FireflySprite({ liveNight }: NightSpriteProps) {
  const scale = useBoardScale();
  const flightStyle = useAnimatedStyle(() => {
    const { firefly, velocity } = liveNight.get();
    // The upward bias turns the firefly upright as it comes to rest.
    const headingRadians = Math.atan2(velocity.x, 6 - velocity.y);
    return {
      transform: [
        { translateX: firefly.x * scale },
        { translateY: firefly.y * scale },
        { rotate: `${headingRadians}rad` },
      ],
    };
  });
  return (
    <Sprite radius={48} style={flightStyle}>
      <FireflyShape />
    </Sprite>
  );
}

/** A spark that trails the firefly by `lagSeconds`. */
export function SparkSprite({ liveNight, lagSeconds }: NightSpriteProps & { lagSeconds: number }) {
  const scale = useBoardScale();
  const trailStyle = useAnimatedStyle(() => {
    const { firefly, velocity, elapsedSeconds } = liveNight.get();
    const wobbleRadians = elapsedSeconds * 5 - lagSeconds * 20;
    return {
      opacity: Math.min(1, Math.hypot(velocity.x, velocity.y) / 80) * (1 - lagSeconds),
      transform: [
        { translateX: (firefly.x - velocity.x * lagSeconds + 4 * Math.cos(wobbleRadians)) * scale },
        { translateY: (firefly.y - velocity.y * lagSeconds + 4 * Math.sin(wobbleRadians)) * scale },
      ],
    };
  });
  return (
    <Sprite radius={5} style={trailStyle}>
      <Glow radius={64} color={chimeColors.firefly} opacity={1} />
    </Sprite>
  );
}

/** The visual aid: arcs on the chime's side of the firefly, which pulse faster near it. */
export function SoundArcsSprite({ liveNight }: NightSpriteProps) {
  const scale = useBoardScale();
  const isMotionReduced = useReducedMotion();
  const pulseStyle = useAnimatedStyle(() => {
    const { firefly, chimes, foundCount, pulsePhase, captureFraction } = liveNight.get();
    const chime = chimes[foundCount];
    const direction = getFieldDirection(firefly, chime ?? firefly);
    const pulse = isMotionReduced ? 1 : Math.sin(Math.PI * pulsePhase);
    return {
      opacity: chime ? (0.45 + 0.55 * pulse) * (1 - captureFraction) : 0,
      transform: [
        { translateX: firefly.x * scale },
        { translateY: firefly.y * scale },
        { rotate: `${Math.atan2(direction.x, -direction.y)}rad` },
        { scale: 0.9 + 0.15 * pulse },
      ],
    };
  });
  return (
    <Sprite radius={58} style={pulseStyle}>
      <SoundArcsShape />
    </Sprite>
  );
}
