import { useStore } from 'zustand';
import { useAsyncAction } from '../../../hooks/use-async-action';
import { useConfirm } from '../../../providers/ConfirmProvider';
import { useAccount } from '../../../providers/contexts';
import { describeBluetoothPermission } from './bluetooth-permission-text';

/** `turnOn` explains the Bluetooth permission before the system asks for it. */
export function useDiscoverable() {
  const { nearby, services } = useAccount();
  const requestConfirmation = useConfirm();
  const isOn = useStore(nearby.discoverable.store, (state) => state.status === 'on');

  function explainPermission() {
    return requestConfirmation({
      title: 'Find people nearby',
      message: `${describeBluetoothPermission()} Only someone who scans your code gets your card.`,
      confirmLabel: 'Continue',
      cancelLabel: 'Not now',
    });
  }

  async function offerSettings() {
    const isConfirmed = await requestConfirmation({
      title: 'Allow access in Settings',
      message: describeBluetoothPermission(),
      confirmLabel: 'Open Settings',
      cancelLabel: 'Not now',
    });
    if (isConfirmed) await services.linking.openAppSettings();
  }

  const turnOn = useAsyncAction(async () => {
    const permission = await services.bluetoothCentral.getPermission();
    if (permission === 'blocked') return offerSettings();
    if (permission === 'undetermined' && !(await explainPermission())) return;
    await nearby.discoverable.turnOn();
  });

  return { isOn, turnOn: turnOn.run, turnOff: nearby.discoverable.turnOff };
}
