import type { ComponentType } from 'react';
import { ACCOUNT_SCREENS } from '../components/views/account/screens';
import { ARCADE_SCREENS } from '../components/views/arcade/screens';
import { BILLING_SCREENS } from '../components/views/billing/screens';
import { BLOCKING_SCREENS } from '../components/views/blocking/screens';
import { CONNECTIONS_SCREENS } from '../components/views/connections/screens';
import { CONTACT_FILES_SCREENS } from '../components/views/contact-files/screens';
import { EVENTS_SCREENS } from '../components/views/events/screens';
import { EXCHANGE_SCREENS } from '../components/views/exchange/screens';
import { INSIGHTS_SCREENS } from '../components/views/insights/screens';
import { MULTIPLAYER_SCREENS } from '../components/views/multiplayer/screens';
import { PLACES_SCREENS } from '../components/views/places/screens';
import { PROFILE_SCREENS } from '../components/views/profile/screens';
import { RECOMMENDATIONS_SCREENS } from '../components/views/recommendations/screens';
import { REMINDERS_SCREENS } from '../components/views/reminders/screens';
import { REPORTS_SCREENS } from '../components/views/reports/screens';
import { SETTINGS_SCREENS } from '../components/views/settings/screens';
import { SHARING_SCREENS } from '../components/views/sharing/screens';
import { SYNC_SCREENS } from '../components/views/sync/screens';
import type { FeatureParams, ScreenProps } from './route-params';

/** The screens above the tabs. Each feature lists its own in its `screens.ts`. */
export const SCREENS: { [Name in keyof FeatureParams]: ComponentType<ScreenProps<Name>> } = {
  ...ACCOUNT_SCREENS,
  ...ARCADE_SCREENS,
  ...BILLING_SCREENS,
  ...BLOCKING_SCREENS,
  ...CONNECTIONS_SCREENS,
  ...CONTACT_FILES_SCREENS,
  ...EVENTS_SCREENS,
  ...EXCHANGE_SCREENS,
  ...INSIGHTS_SCREENS,
  ...MULTIPLAYER_SCREENS,
  ...PLACES_SCREENS,
  ...PROFILE_SCREENS,
  ...RECOMMENDATIONS_SCREENS,
  ...REMINDERS_SCREENS,
  ...REPORTS_SCREENS,
  ...SETTINGS_SCREENS,
  ...SHARING_SCREENS,
  ...SYNC_SCREENS,
};
