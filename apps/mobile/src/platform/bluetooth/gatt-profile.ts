/** Released apps find each other by these UUIDs, so they never change. */
export const SERVICE_UUID = '7e1c0001-52b4-4c0e-9d3a-6f84b1a9c25d';
/** Central to peripheral, as writes without response. */
export const WRITE_UUID = '7e1c0002-52b4-4c0e-9d3a-6f84b1a9c25d';
/** Peripheral to central, as notifications. */
export const NOTIFY_UUID = '7e1c0003-52b4-4c0e-9d3a-6f84b1a9c25d';

/** 6 bytes as base64url. */
export const ADVERTISEMENT_ID_PATTERN = /^[\w-]{8}$/;

const ATT_HEADER_BYTES = 3;
const MAX_ATTRIBUTE_BYTES = 512;

export function getMaxFrameBytes(mtu: number): number {
  return Math.min(mtu - ATT_HEADER_BYTES, MAX_ATTRIBUTE_BYTES);
}
