import Bluetooth from 'lucide-react-native/icons/bluetooth';
import BluetoothOff from 'lucide-react-native/icons/bluetooth-off';
import EyeOff from 'lucide-react-native/icons/eye-off';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useStore } from 'zustand';
import { useAsyncAction } from '../../../hooks/use-async-action';
import { useAccount } from '../../../providers/contexts';
import type { ButtonAction } from '../../ui/buttons/Button';
import type { Icon } from '../../ui/elements/icon';
import { describeBluetoothPermission } from './bluetooth-permission-text';

export interface BluetoothProblem {
  icon: Icon;
  title: string;
  message: string;
  action?: ButtonAction;
}

/** Why this phone cannot use Bluetooth at all. A permission never requested is not a problem yet. */
function useRadioProblem(): BluetoothProblem | undefined {
  const { nearby, services } = useAccount();
  const { permission, bluetoothState } = useStore(nearby.radio.store);

  if (permission === 'denied' || permission === 'blocked' || bluetoothState === 'unauthorized') {
    return {
      icon: BluetoothOff,
      title: 'Bluetooth access is off',
      message: describeBluetoothPermission(),
      action: { label: 'Open Settings', onPress: services.linking.openAppSettings },
    };
  }
  if (bluetoothState === 'poweredOff') {
    return {
      icon: BluetoothOff,
      title: 'Bluetooth is off',
      message: 'Turn it on in your phone’s settings to reach people nearby.',
    };
  }
  if (bluetoothState === 'unsupported') {
    return {
      icon: BluetoothOff,
      title: 'This phone can’t swap over Bluetooth',
      message: 'Share your Invite or Contact code instead.',
    };
  }
  return undefined;
}

/** Why this phone cannot find others. */
export function useScanProblem(): BluetoothProblem | undefined {
  const { scan } = useAccount().nearby.discovery;
  const radioProblem = useRadioProblem();
  const failure = useStore(scan.store, (state) => state.failure);
  const action = { label: 'Try again', onPress: scan.retry };

  if (radioProblem || !failure) return radioProblem;
  if (failure === 'locationServicesOff') {
    return {
      icon: MapPinOff,
      title: 'Turn on Location to find people',
      message:
        'This version of Android needs it for Bluetooth. Finding people doesn’t read where you are.',
      action,
    };
  }
  return {
    icon: Bluetooth,
    title: 'Can’t look for people right now',
    message: 'If this keeps happening, turn Bluetooth off and on.',
    action,
  };
}

/** Why others cannot find this phone. */
export function useAdvertisingProblem(): BluetoothProblem | undefined {
  const { discoverable } = useAccount().nearby;
  const radioProblem = useRadioProblem();
  const advertising = useStore(discoverable.store, (state) => state.advertising);

  if (advertising === 'unsupported') {
    return {
      icon: EyeOff,
      title: 'Others can’t see this phone',
      message: 'You can still swap cards: tap their bubble and scan their code.',
    };
  }
  if (advertising === 'failed') {
    return {
      icon: EyeOff,
      title: 'Others can’t see you right now',
      message: 'If this keeps happening, turn Bluetooth off and on.',
      action: { label: 'Try again', onPress: discoverable.restartAdvertising },
    };
  }
  return radioProblem;
}

/** For a screen that needs Bluetooth without discoverable mode, which otherwise asks for it. */
export function useUnrequestedPermissionProblem(): BluetoothProblem | undefined {
  const { radio } = useAccount().nearby;
  const permission = useStore(radio.store, (state) => state.permission);
  const requestPermission = useAsyncAction(radio.requestBluetoothPermission);

  if (permission !== 'undetermined') return undefined;
  return {
    icon: Bluetooth,
    title: 'Swap over Bluetooth',
    message: `${describeBluetoothPermission()} It works with no signal.`,
    action: { label: 'Continue', onPress: requestPermission.run },
  };
}
