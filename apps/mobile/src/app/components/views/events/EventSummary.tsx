import type { EventRecord, EventStatus } from '@wellmet/core';
import { StyleSheet, View } from 'react-native';
import { stopEvent } from '../../../../client/events/edit-event';
import { useAsyncAction } from '../../../hooks/use-async-action';
import { useConfirm } from '../../../providers/ConfirmProvider';
import { useAccount } from '../../../providers/contexts';
import { MAX_PINNED_FONT_SCALE, spacing } from '../../../theme';
import { Button } from '../../ui/buttons/Button';
import { AppText } from '../../ui/elements/AppText';
import { describeEventTime } from './describe-event';
import { useIsInRoom } from './use-room';

interface EventSummaryProps {
  event: EventRecord;
  status: EventStatus;
  nowMs: number;
}

export function EventSummary({ event, status, nowMs }: EventSummaryProps) {
  const account = useAccount();
  const requestConfirmation = useConfirm();
  const isInRoom = useIsInRoom(event.roomId);

  const stop = useAsyncAction(async () => {
    const roomText = isInRoom ? ', and you’ll leave its live room' : '';
    const isConfirmed = await requestConfirmation({
      title: `Stop ${event.name}?`,
      message: `People you meet from now on won’t get its tag${roomText}. The directory stays.`,
      confirmLabel: 'Stop event',
    });
    if (isConfirmed) await stopEvent(account, event.id);
  });

  return (
    <View style={styles.summary}>
      <View style={styles.text}>
        <AppText
          role="heading"
          variant="subheading"
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
        >
          {event.name}
        </AppText>
        <AppText
          variant="small"
          tone={status === 'running' ? 'success' : 'muted'}
          maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
        >
          {describeEventTime(event, status, nowMs)}
        </AppText>
      </View>
      {(status === 'running' || status === 'paused') && (
        <Button
          variant="secondary"
          label="Stop"
          accessibilityLabel="Stop event"
          onPress={stop.run}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1, paddingLeft: spacing.xs },
});
