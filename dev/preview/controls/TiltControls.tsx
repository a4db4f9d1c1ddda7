import { useState } from 'react';
import { HANDHELD_PITCH_DEGREES } from '../../fakes/fake-motion-sensor';
import type { PreviewPhone } from '../preview-host';

const NEUTRAL_TILT = { rollDegrees: 0, pitchDegrees: HANDHELD_PITCH_DEGREES };
const RANGE_DEGREES = 25;
const AXES = [
  { name: 'rollDegrees', label: 'Left to right' },
  { name: 'pitchDegrees', label: 'Up to down' },
] as const;

export function TiltControls({ phone }: { phone: PreviewPhone }) {
  const [tilt, setTilt] = useState(NEUTRAL_TILT);

  function applyTilt(nextTilt: typeof NEUTRAL_TILT) {
    setTilt(nextTilt);
    Object.assign(phone.fakes.motionSensor, nextTilt);
  }

  return (
    <fieldset>
      <legend>Tilt</legend>
      {AXES.map(({ name, label }) => (
        <label key={name}>
          {label}{' '}
          <input
            type="range"
            min={NEUTRAL_TILT[name] - RANGE_DEGREES}
            max={NEUTRAL_TILT[name] + RANGE_DEGREES}
            value={tilt[name]}
            onChange={(event) => applyTilt({ ...tilt, [name]: event.target.valueAsNumber })}
          />
        </label>
      ))}
      <button onClick={() => applyTilt(NEUTRAL_TILT)}>Reset tilt</button>
    </fieldset>
  );
}
