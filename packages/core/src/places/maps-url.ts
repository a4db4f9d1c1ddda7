import type { LatLng } from './distance';
import { roundCoordinate } from './place-payload';

/** A URL that opens the platform's maps app on a pin, with `name` only as the pin's label. */
export function getMapsUrl(
  { name, lat, lng }: LatLng & { name: string },
  platform: 'ios' | 'android',
): string {
  const position = `${roundCoordinate(lat)},${roundCoordinate(lng)}`;
  // encodeURIComponent throws on an unpaired surrogate.
  const label = name.replace(/[\p{Cc}\p{Cs}]/gu, ' ');
  if (platform === 'ios') {
    return `https://maps.apple.com/?ll=${position}&q=${encodeURIComponent(label)}`;
  }
  // Parentheses delimit the label, and a maps app may decode the query before it looks for them.
  const bracketedLabel = label.replace(/\(/g, '[').replace(/\)/g, ']');
  return `geo:${position}?q=${position}(${encodeURIComponent(bracketedLabel)})`;
}
