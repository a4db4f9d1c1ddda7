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
    description: 'Timely nudges, once or on repeat.',
  },
  events: {
    icon: CalendarRange,
    title: 'Event Mode',
    description: 'Tag who you meet. See who’s there.',
  },
  insights: {
    icon: ChartNoAxesColumn,
    title: 'Insights',
    description: 'Your activity, and who’s due a hello.',
  },
  recommendations: {
    icon: ThumbsUp,
    title: 'Recommendations',
    description: 'Vouch for people you’ve met.',
  },
  placeSharing: {
    icon: MapPin,
    title: 'Place sharing',
    description: 'Pass your favorite spots to a friend.',
  },
  games: {
    icon: Gamepad2,
    title: 'Three more games',
    description: 'Play head to head, or steer by ear.',
  },
};
