// SCAFFOLD
import type { Geolocation } from '../client/services/geolocation';

export function createGeolocation(): Geolocation {
  return {} as Geolocation;
}
