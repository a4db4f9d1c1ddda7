import { createSampleConnections } from '../../sample-data/sample-connections';
import { TEST_LOGINS } from '../../emulators/test-logins';
import type { PreviewPhone } from '../preview-host';
import { BillingControls } from './BillingControls';
import { BluetoothControls } from './BluetoothControls';
import { LocationControls } from './LocationControls';
import { NotificationControls } from './NotificationControls';
import { PermissionControl, SelectControl } from './SelectControl';
import { TiltControls } from './TiltControls';

export function PhoneControls({ phone }: { phone: PreviewPhone }) {
  const { fakes } = phone;
  const loginIds = new Set([
    fakes.platformSignIn.login?.id ?? '',
    ...TEST_LOGINS.map(({ id }) => id),
  ]);

  function addSampleConnections(count: number) {
    return phone.restartApp({
      records: { connections: createSampleConnections(count, fakes.clock.getNowMs()) },
    });
  }

  function scanText() {
    const text = window.prompt('Text of the QR code to show to the open camera');
    if (text) fakes.qrScanner.mountedProps.forEach(({ onScan }) => onScan(text));
  }

  return (
    <>
      <fieldset>
        <legend>Phone</legend>
        <SelectControl
          label="Test login"
          options={[...loginIds]}
          onChange={(loginId) =>
            Object.assign(fakes.platformSignIn, {
              login: TEST_LOGINS.find(({ id }) => id === loginId),
            })
          }
        />
        <SelectControl
          label="Network"
          options={['online', 'offline', 'hanging']}
          onChange={fakes.networkStatus.setMode}
        />
        <SelectControl
          label="App"
          options={['active', 'background']}
          onChange={fakes.appLifecycle.setState}
        />
        <PermissionControl label="Camera" phone={phone} fake={fakes.cameraPermission} />
        <button onClick={scanText}>Scan text…</button>
        <button onClick={() => phone.restartApp()}>Restart app</button>
        <button onClick={() => addSampleConnections(50)}>Add 50 people</button>
        <button onClick={() => addSampleConnections(5_000)}>Add 5,000 people</button>
      </fieldset>
      <BluetoothControls phone={phone} />
      <BillingControls phone={phone} />
      <NotificationControls phone={phone} />
      <LocationControls phone={phone} />
      <TiltControls phone={phone} />
    </>
  );
}
