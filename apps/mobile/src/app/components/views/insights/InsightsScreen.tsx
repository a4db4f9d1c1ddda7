import { computeInsights } from '@wellmet/core';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ARE_NUDGES_ENABLED } from '../../../../client/reminders/nudge-settings';
import { useNowMs } from '../../../hooks/use-now-ms';
import { useLocalValue, useRecords } from '../../../hooks/use-records';
import { spacing } from '../../../theme';
import { RowList } from '../../ui/layout/RowList';
import { Screen } from '../../ui/layout/Screen';
import { MeetupDialog } from '../connections/MeetupDialog';
import { useVisibleConnections } from '../connections/use-visible-connections';
import { NotificationWarning } from '../reminders/NotificationWarning';
import { useOpenReminders } from '../reminders/use-open-reminders';
import { ActivityCard } from './ActivityCard';
import { FollowUpHeader } from './FollowUpHeader';
import { FollowUpRow } from './FollowUpRow';
import { TopTagsCard } from './TopTagsCard';

export function InsightsScreen() {
  const connections = useVisibleConnections();
  const meetups = useRecords('meetups');
  const nowMs = useNowMs();
  const areNudgesEnabled = useLocalValue(ARE_NUDGES_ENABLED);
  const remindedIds = new Set(useOpenReminders().map(({ connection }) => connection.id));
  const [isShowingMuted, setIsShowingMuted] = useState(false);
  const [meetupConnectionId, setMeetupConnectionId] = useState<string>();
  const { heatmapWeeks, topTags, followUps, mutedFollowUps } = useMemo(
    () => computeInsights(connections, meetups, nowMs),
    [connections, meetups, nowMs],
  );
  if (isShowingMuted && mutedFollowUps.length === 0) setIsShowingMuted(false);

  return (
    <Screen title="Insights" isScrollable={false}>
      <RowList
        data={isShowingMuted ? mutedFollowUps : followUps}
        keyExtractor={({ id }) => id}
        ListHeaderComponent={
          <View style={styles.header}>
            <ActivityCard weeks={heatmapWeeks} nowMs={nowMs} />
            <TopTagsCard topTags={topTags} />
            <FollowUpHeader
              followUpCount={followUps.length}
              mutedCount={mutedFollowUps.length}
              isShowingMuted={isShowingMuted}
              onToggleMuted={() => setIsShowingMuted(!isShowingMuted)}
            />
            {areNudgesEnabled && <NotificationWarning topic="nudges" />}
          </View>
        }
        renderItem={({ item: connection }) => (
          <FollowUpRow
            connection={connection}
            hasReminder={remindedIds.has(connection.id)}
            nowMs={nowMs}
            onLogMeetup={setMeetupConnectionId}
          />
        )}
      />
      {meetupConnectionId !== undefined && (
        <MeetupDialog
          connectionId={meetupConnectionId}
          onClose={() => setMeetupConnectionId(undefined)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { gap: spacing.md, paddingBottom: spacing.md } });
