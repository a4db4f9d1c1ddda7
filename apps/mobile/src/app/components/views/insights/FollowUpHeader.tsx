import { FOLLOW_UP_AFTER_DAYS, formatCount } from '@wellmet/core';
import BellOff from 'lucide-react-native/icons/bell-off';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../theme';
import { Chip } from '../../ui/controls/Chip';
import { AppText } from '../../ui/elements/AppText';

interface FollowUpHeaderProps {
  followUpCount: number;
  mutedCount: number;
  isShowingMuted: boolean;
  onToggleMuted(): void;
}

export function FollowUpHeader({
  followUpCount,
  mutedCount,
  isShowingMuted,
  onToggleMuted,
}: FollowUpHeaderProps) {
  return (
    <View style={styles.header}>
      <View style={styles.titleRow}>
        <AppText role="heading" variant="subheading">
          Follow up
        </AppText>
        {(mutedCount > 0 || isShowingMuted) && (
          <Chip
            icon={BellOff}
            label={`${mutedCount} muted`}
            isSelected={isShowingMuted}
            onPress={onToggleMuted}
          />
        )}
      </View>
      <AppText variant="small" tone="muted">
        {isShowingMuted
          ? 'You get no nudges about people you mute.'
          : describeFollowUps(followUpCount)}
      </AppText>
    </View>
  );
}

function describeFollowUps(followUpCount: number): string {
  if (followUpCount === 0)
    return `You’re all caught up. People appear here after ${FOLLOW_UP_AFTER_DAYS} days with no meetup, note or finished reminder.`;
  return `${formatCount(followUpCount, 'person', 'people')} you haven’t been in touch with for ${FOLLOW_UP_AFTER_DAYS} days or more.`;
}

const styles = StyleSheet.create({
  header: { paddingTop: spacing.sm, paddingLeft: spacing.xs },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
