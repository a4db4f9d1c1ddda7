import type { PreviewPhone } from '../preview-host';
import { PermissionControl, SelectControl } from './SelectControl';

export function BluetoothControls({ phone }: { phone: PreviewPhone }) {
  const { bluetooth } = phone.fakes;

  return (
    <fieldset>
      <legend>Bluetooth</legend>
      <SelectControl
        label="Bluetooth power"
        options={['on', 'off']}
        onChange={(power) => bluetooth.setPoweredOn(power === 'on')}
      />
      <PermissionControl label="Bluetooth permission" phone={phone} fake={bluetooth.central} />
      <SelectControl
        label="Distance"
        options={['1 m', '5 m', '20 m', 'out of range']}
        onChange={(distance) => {
          const isInRange = distance !== 'out of range';
          bluetooth.setInRange(isInRange);
          if (isInRange) bluetooth.setDistanceMeters(Number.parseInt(distance, 10));
        }}
      />
      <button onClick={bluetooth.dropLinks}>Drop links</button>
    </fieldset>
  );
}
