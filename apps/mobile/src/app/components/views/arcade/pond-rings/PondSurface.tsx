import {
  addPondRipple,
  GAME_FIELD,
  isPadBloomed,
  MAX_RIPPLE_COUNT,
  type FieldPoint,
  type Pond,
} from '@wellmet/core';
import { Gesture } from 'react-native-gesture-handler';
import type { SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { pondColors } from '../../../../theme/pond-rings-colors';
import { Sprite } from '../art/Sprite';
import { StoneShape } from '../art/StoneShape';
import { Stroke } from '../art/Stroke';
import { createCirclePath } from '../art/svg-paths';
import { BoardTouchArea, useTouchConverter } from '../frame/BoardTouchArea';
import { playHaptic } from '../frame/game-haptics';
import type { GameSounds } from '../frame/use-game-sounds';
import { DriftingLeafSprite, KoiSprite, LilyPadSprite, RippleSprite } from './pond-sprites';

const KOI_COUNT = 3;
/** By band of the pond, from the top. */
const DROP_SOUNDS = ['dropHigh', 'dropMiddle', 'dropLow'] as const;

interface PondSurfaceProps {
  pond: Pond;
  livePond: SharedValue<Pond>;
  lotusColors: readonly string[];
  sounds: GameSounds;
}

export function PondSurface({ pond, livePond, lotusColors, sounds }: PondSurfaceProps) {
  const convertTouch = useTouchConverter();

  const playDrop = ({ y }: FieldPoint) => {
    sounds.playEffect(
      DROP_SOUNDS[Math.floor((y / GAME_FIELD.height) * DROP_SOUNDS.length)] ?? 'dropMiddle',
    );
    playHaptic('soft');
  };

  const tapGesture = Gesture.Tap()
    .withTestId('pond')
    .onBegin((event) => {
      const point = convertTouch(event);
      livePond.set(addPondRipple(livePond.get(), point));
      scheduleOnRN(playDrop, point);
    });

  return (
    <>
      {Array.from({ length: KOI_COUNT }, (_, index) => (
        <KoiSprite key={index} livePond={livePond} index={index} />
      ))}
      {Array.from({ length: MAX_RIPPLE_COUNT }, (_, index) => (
        <RippleSprite key={index} livePond={livePond} index={index} />
      ))}
      {pond.rocks.map((rock, index) => (
        <Sprite key={index} {...rock}>
          <Stroke
            d={createCirclePath(58)}
            color={pondColors.ripple}
            width={2}
            opacity={0.25}
            strokeDasharray="70 21"
          />
          <StoneShape seed={rock.x + rock.y} />
        </Sprite>
      ))}
      {pond.pads.map((pad, index) => (
        <LilyPadSprite
          key={index}
          livePond={livePond}
          index={index}
          pad={pad}
          lotusColors={lotusColors}
          isBloomed={isPadBloomed(pond.leaves, index)}
        />
      ))}
      {pond.leaves.map((leaf, index) => (
        <DriftingLeafSprite key={index} livePond={livePond} index={index} leaf={leaf} />
      ))}
      <BoardTouchArea gesture={tapGesture} label="Pond" />
    </>
  );
}
