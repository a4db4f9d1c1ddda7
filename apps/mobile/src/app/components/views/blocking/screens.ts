import { BlockedPeopleScreen } from './BlockedPeopleScreen';

export const BLOCKING_SCREENS = {
  BlockedPeople: BlockedPeopleScreen,
};
