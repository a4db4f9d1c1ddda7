// SCAFFOLD
import { Screen } from '../../ui/layout/Screen';

export function BlockedPeopleScreen() {
  return <Screen title="BlockedPeople">{null}</Screen>;
}
