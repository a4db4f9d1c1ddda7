import { useStore } from 'zustand';
import { useAsyncAction } from '../../../hooks/use-async-action';
import { useConfirm, type ConfirmOptions } from '../../../providers/ConfirmProvider';
import { useAccount } from '../../../providers/contexts';

const PERMISSION_EXPLANATION: ConfirmOptions = {
  title: 'Find people nearby',
  message:
    'Wellmet uses Bluetooth, so it works with no signal. Only someone who scans your code gets your card.',
  confirmLabel: 'Continue',
  cancelLabel: 'Not now',
};

const SETTINGS_EXPLANATION: ConfirmOptions = {
  title: 'Allow Bluetooth in Settings',
  message: 'Wellmet needs Bluetooth to find people nearby and swap cards.',
  confirmLabel: 'Open Settings',
  cancelLabel: 'Not now',
};

/** `turnOn` explains the Bluetooth permission before the system asks for it. */
export function useDiscoverable() {
  const { nearby, services } = useAccount();
  const requestConfirmation = useConfirm();
  const isOn = useStore(nearby.discoverable.store, (state) => state.status === 'on');

  const turnOn = useAsyncAction(async () => {
    const permission = await services.bluetoothCentral.getPermission();
    if (permission === 'blocked') {
      if (await requestConfirmation(SETTINGS_EXPLANATION)) await services.linking.openAppSettings();
      return;
    }
    if (permission === 'undetermined' && !(await requestConfirmation(PERMISSION_EXPLANATION)))
      return;
    await nearby.discoverable.turnOn();
  });

  return { isOn, turnOn: turnOn.run, turnOff: nearby.discoverable.turnOff };
}
