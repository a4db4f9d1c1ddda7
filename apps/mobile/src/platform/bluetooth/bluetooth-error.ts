import { CodedError } from '@wellmet/core';
import type { BluetoothErrorCode } from '../../client/services/bluetooth-central';

export class BluetoothError extends CodedError<BluetoothErrorCode> {}
