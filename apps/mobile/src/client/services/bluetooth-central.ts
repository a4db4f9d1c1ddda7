import type { Permission } from './permission';
import type { Unsubscribe } from './subscription';

export type BluetoothState =
  'unknown' | 'poweredOn' | 'poweredOff' | 'unauthorized' | 'unsupported';

/** Both Bluetooth interfaces reject with a CodedError that has one of these codes. */
export type BluetoothErrorCode =
  | 'poweredOff'
  | 'unauthorized'
  | 'unsupported'
  | 'locationServicesOff'
  | 'scanFailed'
  | 'advertisingUnsupported'
  | 'advertisingFailed'
  | 'connectFailed'
  | 'disconnected'
  | 'cancelled'
  | 'timeout';

export interface Advertisement {
  /** The platform's handle for `connect`. It can change while `advertisementId` stays. */
  deviceId: string;
  /** 6 random bytes as 8 base64url characters. */
  advertisementId: string;
  rssi: number;
}

/** An open connection, in either role. Frames arrive in order, or the link closes. */
export interface BluetoothLink {
  /** The limit for frames sent from this end. The peer's limit can differ. */
  maxFrameBytes: number;
  /**
   * Await each call: that is the flow control. It does not mean that the peer has the frame. After
   * a rejection with a BluetoothErrorCode the link is closed.
   */
  sendFrame(frame: Uint8Array): Promise<void>;
  onFrame(listener: (frame: Uint8Array) => void): Unsubscribe;
  /** Called once, whichever side closed the link. */
  onClose(listener: () => void): Unsubscribe;
  /**
   * As a central: disconnects, and frames still in the radio's queue are lost. As a peripheral:
   * only ignores the link from now on, because iOS gives a peripheral no way to disconnect.
   */
  close(): void;
}

export interface PendingLink {
  /** Resolves after the MTU exchange, service discovery and the subscription request. */
  link: Promise<BluetoothLink>;
  /** Rejects a pending `link` with the code `cancelled`. Has no effect on an open link. */
  cancel(): void;
}

/** The permission covers scanning, connecting and advertising. */
export interface BluetoothCentral extends Permission {
  /** Reports the current state too. Call it only once permission is granted: iOS would prompt. */
  onStateChange(listener: (state: BluetoothState) => void): Unsubscribe;
  /** Reports every advertisement, repeats included. After `onError` the scan has ended. */
  startScan(
    onAdvertisement: (advertisement: Advertisement) => void,
    onError: (error: Error) => void,
  ): Unsubscribe;
  /** At most one link per `deviceId`. Times out after 8 s, as when the peer no longer advertises. */
  connect(deviceId: string): PendingLink;
}
