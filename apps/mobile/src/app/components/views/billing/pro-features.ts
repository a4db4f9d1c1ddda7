import type { ProFeature } from '@wellmet/core';
import BellRing from 'lucide-react-native/icons/bell-ring';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column';
import Gamepad2 from 'lucide-react-native/icons/gamepad-2';
import MapPin from 'lucide-react-native/icons/map-pin';
import Sparkles from 'lucide-react-native/icons/sparkles';
import ThumbsUp from 'lucide-react-native/icons/thumbs-up';
import type { Icon } from '../../ui/elements/icon';

export interface FeatureSummary {
  icon: Icon;
  title: string;
  description: string;
}

/** Heads the Paywall when no feature opened it. */
export const PRO_SUMMARY: FeatureSummary = {
  icon: Sparkles,
  title: 'Make every hello count',
  description: 'Follow up on time, and keep track of every event.',
};

export const PRO_FEATURE_SUMMARIES: Record<ProFeature, FeatureSummary> = {
  reminders: {
    icon: BellRing,
    title: 'Follow-up reminders',
    description: 'Tomorrow, next week or on repeat, with timely nudges.',
  },
  events: {
    icon: CalendarRange,
    title: 'Event Mode',
    description: 'Tag everyone you meet, and see who else is in the room.',
  },
  insights: {
    icon: ChartNoAxesColumn,
    title: 'Insights',
    description: 'Six months at a glance, and who is due for a hello.',
  },
  recommendations: {
    icon: ThumbsUp,
    title: 'Recommendations',
    description: 'Vouch for someone you met, and pass their card along.',
  },
  placeSharing: {
    icon: MapPin,
    title: 'Place sharing',
    description: 'Give a connection your favorite spots with a code.',
  },
  games: {
    icon: Gamepad2,
    title: 'Three more games',
    description: 'Play someone nearby, or find your way by sound.',
  },
};
