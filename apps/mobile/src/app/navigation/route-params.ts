import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { PlaceStatus } from '@wellmet/core';
import type { AccountParams } from '../components/views/account/route-params';
import type { ArcadeParams } from '../components/views/arcade/route-params';
import type { BillingParams } from '../components/views/billing/route-params';
import type { BlockingParams } from '../components/views/blocking/route-params';
import type { ConnectionsParams } from '../components/views/connections/route-params';
import type { ContactFilesParams } from '../components/views/contact-files/route-params';
import type { EventsParams } from '../components/views/events/route-params';
import type { ExchangeParams } from '../components/views/exchange/route-params';
import type { InsightsParams } from '../components/views/insights/route-params';
import type { MultiplayerParams } from '../components/views/multiplayer/route-params';
import type { PlacesParams } from '../components/views/places/route-params';
import type { ProfileParams } from '../components/views/profile/route-params';
import type { RecommendationsParams } from '../components/views/recommendations/route-params';
import type { RemindersParams } from '../components/views/reminders/route-params';
import type { ReportsParams } from '../components/views/reports/route-params';
import type { SettingsParams } from '../components/views/settings/route-params';
import type { SharingParams } from '../components/views/sharing/route-params';
import type { SyncParams } from '../components/views/sync/route-params';

export type TabParams = {
  Home: undefined;
  Connections: undefined;
  /** Opens the list of `status`, without a search or filter. */
  Places: { status: PlaceStatus } | undefined;
  Arcade: undefined;
  Profile: undefined;
};

export type FeatureParams = AccountParams &
  ArcadeParams &
  BillingParams &
  BlockingParams &
  ConnectionsParams &
  ContactFilesParams &
  EventsParams &
  ExchangeParams &
  InsightsParams &
  MultiplayerParams &
  PlacesParams &
  ProfileParams &
  RecommendationsParams &
  RemindersParams &
  ReportsParams &
  SettingsParams &
  SharingParams &
  SyncParams;

export type RootParams = FeatureParams & {
  ProfileSetup: undefined;
  Tabs: NavigatorScreenParams<TabParams> | undefined;
};

export type ScreenProps<Name extends keyof RootParams> = NativeStackScreenProps<RootParams, Name>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- types useNavigation()
    interface RootParamList extends RootParams {}
  }
}
