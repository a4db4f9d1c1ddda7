import { formatCount } from '@wellmet/core';
import Constants from 'expo-constants';
import { countUnreadableRecords } from '../../../../client/storage/collections';
import { useAccount } from '../../../providers/contexts';
import { AppText } from '../../ui/elements/AppText';
import { Banner } from '../../ui/elements/Banner';
import { RowGroup } from '../../ui/elements/RowGroup';
import { Screen } from '../../ui/layout/Screen';
import { Section } from '../../ui/layout/Section';
import { AccountSettings } from '../account/AccountSettings';
import { PrivacyRow } from '../account/PrivacyRow';
import { SubscriptionSettings } from '../billing/SubscriptionSettings';
import { BlockedPeopleRow } from '../blocking/BlockedPeopleRow';
import { ContactFileSettings } from '../contact-files/ContactFileSettings';
import { NudgeSettings } from '../reminders/NudgeSettings';
import { ReauthenticationCard } from '../sign-in/ReauthenticationCard';
import { SyncSettings } from '../sync/SyncSettings';

export function SettingsScreen() {
  const unreadableCount = countUnreadableRecords(useAccount().records);

  return (
    <Screen title="Settings">
      {unreadableCount > 0 && (
        <Banner
          tone="warning"
          title={`${formatCount(unreadableCount, 'saved item')} couldn’t be opened`}
          message="Nothing was deleted, and everything else works. Check for a Wellmet update."
        />
      )}
      <ReauthenticationCard />
      <SubscriptionSettings />
      <NudgeSettings />
      <SyncSettings />
      <ContactFileSettings />
      <Section title="Privacy and safety">
        <RowGroup>
          <BlockedPeopleRow />
          <PrivacyRow />
        </RowGroup>
      </Section>
      <AccountSettings />
      <AppText variant="caption" tone="muted" isCentered>
        Wellmet {Constants.expoConfig?.version}
      </AppText>
    </Screen>
  );
}
