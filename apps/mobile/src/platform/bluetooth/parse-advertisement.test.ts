import { expect, it } from 'vitest';
import { SERVICE_UUID } from './gatt-profile';
import { parseAdvertisement } from './parse-advertisement';

const IPHONE_RESULT = { id: 'device-1', rssi: -60, localName: 'Ab-_09xZ', serviceData: null };

it("reads an iPhone's id from localName", () => {
  expect(parseAdvertisement(IPHONE_RESULT)).toEqual({
    deviceId: 'device-1',
    advertisementId: 'Ab-_09xZ',
    rssi: -60,
  });
});

it("prefers an Android phone's service data to its localName", () => {
  const serviceData = { [SERVICE_UUID]: 'Ab+/09xZ' };
  const advertisement = parseAdvertisement({
    ...IPHONE_RESULT,
    localName: 'Pixel_10',
    serviceData,
  });
  expect(advertisement?.advertisementId).toBe('Ab-_09xZ');
});

it.each([
  ['no id', { localName: null }],
  ['a device name in place of an id', { localName: "Ada's iPhone" }],
  ['5 bytes of service data', { serviceData: { [SERVICE_UUID]: 'AQIDBAU=' } }],
  ['no RSSI', { rssi: null }],
  ['the reserved RSSI 127', { rssi: 127 }],
])('ignores a result with %s', (_description, fields) => {
  expect(parseAdvertisement({ ...IPHONE_RESULT, ...fields })).toBeUndefined();
});
