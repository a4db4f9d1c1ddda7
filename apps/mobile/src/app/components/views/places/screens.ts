import { PlaceCodeScreen } from './PlaceCodeScreen';
import { PlaceDetailScreen } from './PlaceDetailScreen';
import { PlaceEditorScreen } from './PlaceEditorScreen';
import { ScannedPlaceScreen } from './ScannedPlaceScreen';
import { SharePlaceScreen } from './SharePlaceScreen';
import { TagPlaceScreen } from './TagPlaceScreen';

export const PLACES_SCREENS = {
  TagPlace: TagPlaceScreen,
  PlaceDetail: PlaceDetailScreen,
  PlaceEditor: PlaceEditorScreen,
  SharePlace: SharePlaceScreen,
  PlaceCode: PlaceCodeScreen,
  ScannedPlace: ScannedPlaceScreen,
};
