import { toPlaceCategory, type PlaceCategory } from '@wellmet/core';
import BriefcaseBusiness from 'lucide-react-native/icons/briefcase-business';
import Coffee from 'lucide-react-native/icons/coffee';
import Landmark from 'lucide-react-native/icons/landmark';
import MapPin from 'lucide-react-native/icons/map-pin';
import Martini from 'lucide-react-native/icons/martini';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import Trees from 'lucide-react-native/icons/trees';
import Utensils from 'lucide-react-native/icons/utensils';
import type { Icon } from '../../ui/elements/icon';

interface CategoryStyle {
  label: string;
  icon: Icon;
  /** The card theme of the place's icon and screens. */
  themeId: string;
}

const CATEGORY_STYLES: Record<PlaceCategory, CategoryStyle> = {
  cafe: { label: 'Café', icon: Coffee, themeId: 'coral' },
  food: { label: 'Food', icon: Utensils, themeId: 'afterglow' },
  drinks: { label: 'Drinks', icon: Martini, themeId: 'orchid' },
  outdoors: { label: 'Outdoors', icon: Trees, themeId: 'fern' },
  culture: { label: 'Culture', icon: Landmark, themeId: 'iris' },
  shop: { label: 'Shop', icon: ShoppingBag, themeId: 'lagoon' },
  work: { label: 'Work', icon: BriefcaseBusiness, themeId: 'tide' },
  other: { label: 'Other', icon: MapPin, themeId: 'cobalt' },
};

export function getCategoryStyle(category: string): CategoryStyle {
  return CATEGORY_STYLES[toPlaceCategory(category)];
}
