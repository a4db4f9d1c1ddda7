import type { Radio } from './radio';
import { createRadioDevice, type ConnectFault } from './radio-device';
import { createSimulatedCentral } from './simulated-central';
import { createSimulatedPeripheral } from './simulated-peripheral';

/** One phone on `radio`: the two Bluetooth services, and the controls for its faults. */
export function createSimulatedBluetooth(radio: Radio) {
  const createDeviceId = () => `device-${radio.createId()}`;
  const device = createRadioDevice(createDeviceId());
  radio.devices.push(device);

  function dropLinks() {
    [...device.connections].forEach((connection) => connection.disconnect());
  }

  return {
    central: createSimulatedCentral(radio, device),
    peripheral: createSimulatedPeripheral(device),

    getDeviceId: () => device.deviceId,
    /** Undefined unless the phone advertises. */
    getAdvertisementId: () => device.advertisementId,
    /** Counts the links of both roles. */
    getLinkCount: () => device.connections.size,

    /** The distance between two phones is the larger of their values. The default is 1 m. */
    setDistanceMeters(distanceMeters: number) {
      device.distanceMeters = distanceMeters;
    },
    setInRange(isInRange: boolean) {
      device.isInRange = isInRange;
      if (!isInRange) dropLinks();
    },
    setPoweredOn(isPoweredOn: boolean) {
      device.isPoweredOn = isPoweredOn;
      if (!isPoweredOn) {
        device.advertisementId = undefined;
        dropLinks();
      }
      device.changes.emit();
    },
    /** The links of a stalled phone stay open. Their frames are delivered once it resumes. */
    setStalled(isStalled: boolean) {
      device.isStalled = isStalled;
      device.changes.emit();
    },
    setAdvertisingSupported(isSupported: boolean) {
      device.isAdvertisingSupported = isSupported;
    },
    /** As on Android 11 and older, a scan does not start without location services. */
    setLocationServicesOn(areOn: boolean) {
      device.areLocationServicesOn = areOn;
    },
    /** Changes the Bluetooth address. A connect to the previous `deviceId` times out. */
    rotateDeviceId() {
      device.deviceId = createDeviceId();
    },
    failNextConnects(fault: ConnectFault, connectCount = 1) {
      device.connectFaults.push(...Array.from({ length: connectCount }, () => fault));
    },
    /** Drops one link: the one that carries this phone's `frameCount`th frame, sent or received. */
    dropLinkAfterFrames(frameCount: number) {
      device.framesUntilDrop = frameCount;
    },
    dropLinks,
    /** Releases what the system releases for a killed app: scans, advertising and links. */
    killApp() {
      device.advertisementId = undefined;
      device.appKills.emit();
      dropLinks();
    },
  };
}

export type SimulatedBluetooth = ReturnType<typeof createSimulatedBluetooth>;
