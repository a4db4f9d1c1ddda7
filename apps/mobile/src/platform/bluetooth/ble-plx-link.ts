import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import type { Device } from 'react-native-ble-plx';
import type { BluetoothLink } from '../../client/services/bluetooth-central';
import type { Clock } from '../../client/services/clock';
import { translateBleError } from './ble-plx-errors';
import type { BlePlxManager } from './ble-plx-manager';
import { getMaxFrameBytes, NOTIFY_UUID, SERVICE_UUID, WRITE_UUID } from './gatt-profile';
import { createLinkEndpoint } from './link-endpoint';

/**
 * Subscribes to `device`, which must be the result of service discovery: on iOS, the result of the
 * connect can precede the MTU exchange. Closing the link unsubscribes; the caller disconnects.
 */
export function createBlePlxLink(
  manager: BlePlxManager,
  clock: Clock,
  device: Device,
): BluetoothLink {
  const { link, receiveFrame } = createLinkEndpoint(clock, {
    maxFrameBytes: getMaxFrameBytes(device.mtu),
    async transmitFrame(frame) {
      try {
        await manager.writeCharacteristicWithoutResponseForDevice(
          device.id,
          SERVICE_UUID,
          WRITE_UUID,
          toBase64(frame),
        );
      } catch (error) {
        throw translateBleError(error, 'disconnected');
      }
    },
  });

  const subscriptions = [
    manager.onDeviceDisconnected(device.id, link.close),
    manager.monitorCharacteristicForDevice(
      device.id,
      SERVICE_UUID,
      NOTIFY_UUID,
      (error, characteristic) => {
        if (error) link.close();
        else receiveFrame(fromBase64(characteristic?.value ?? ''));
      },
    ),
  ];
  link.onClose(() => subscriptions.forEach((subscription) => subscription.remove()));
  return link;
}
