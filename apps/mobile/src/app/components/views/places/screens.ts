import { ScannedPlaceScreen } from './ScannedPlaceScreen';

export const PLACES_SCREENS = {
  ScannedPlace: ScannedPlaceScreen,
};
