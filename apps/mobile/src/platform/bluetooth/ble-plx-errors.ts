import type { BluetoothErrorCode } from '../../client/services/bluetooth-central';
import { BluetoothError } from './bluetooth-error';

/** The values of BleErrorCode that mean the same for every operation. */
const ERROR_CODES = new Map<unknown, BluetoothErrorCode>([
  // OperationCancelled. Android reports a connect timeout so; the adapter reports its own cancels.
  [2, 'timeout'],
  [3, 'timeout'], // OperationTimedOut
  [100, 'unsupported'], // BluetoothUnsupported
  [101, 'unauthorized'], // BluetoothUnauthorized
  [102, 'poweredOff'], // BluetoothPoweredOff
  [104, 'poweredOff'], // BluetoothResetting
  [601, 'locationServicesOff'], // LocationServicesDisabled
]);

/**
 * Any other BleErrorCode only says that the operation failed, and becomes `operationCode`: 200, 201
 * (GATT status 133), 203 and 302 for a connect, 201, 401 and 403 on a link, and 600 for a scan.
 */
export function translateBleError(
  error: unknown,
  operationCode: 'scanFailed' | 'connectFailed' | 'disconnected',
): BluetoothError {
  const errorCode = error instanceof Object && 'errorCode' in error ? error.errorCode : undefined;
  return new BluetoothError(
    ERROR_CODES.get(errorCode) ?? operationCode,
    `ble-plx errorCode ${String(errorCode)}: ${String(error)}`,
    { cause: error },
  );
}
