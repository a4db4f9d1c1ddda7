import { useNavigation } from '@react-navigation/native';
import { formatCount, getEveningNoteEntries, type Connection } from '@wellmet/core';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useNowMs } from '../../../hooks/use-now-ms';
import { useRecords } from '../../../hooks/use-records';
import { colors, radii, sizes, spacing } from '../../../theme';
import { PressableScale } from '../../ui/buttons/PressableScale';
import { AppText } from '../../ui/elements/AppText';
import { Avatar } from '../../ui/elements/Avatar';

const MAX_AVATAR_COUNT = 3;
const AVATAR_SIZE = 32;

export function EveningNotesPrompt({ connections }: { connections: readonly Connection[] }) {
  const navigation = useNavigation();
  const meetups = useRecords('meetups');
  const nowMs = useNowMs();
  const entries = useMemo(
    () => getEveningNoteEntries(connections, meetups, nowMs),
    [connections, meetups, nowMs],
  );
  if (entries.length === 0) return null;

  return (
    <PressableScale
      aria-label={`Add notes for ${formatCount(entries.length, 'person', 'people')} you met today`}
      onPress={() => navigation.navigate('EveningNotes')}
      style={styles.prompt}
    >
      <View style={styles.avatars}>
        {entries.slice(0, MAX_AVATAR_COUNT).map(({ connection }) => (
          <View key={connection.id} style={styles.avatar}>
            <Avatar person={connection.cardSnapshot} size={AVATAR_SIZE} />
          </View>
        ))}
      </View>
      <View style={styles.text}>
        <AppText variant="smallStrong" tone="onLight">
          Add notes
        </AppText>
        <AppText variant="caption" tone="onLight">
          {entries.length} met today
        </AppText>
      </View>
      <ChevronRight size={sizes.icon} color={colors.textOnLight} />
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  prompt: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.control,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.input,
    backgroundColor: colors.light,
  },
  avatars: { flexDirection: 'row' },
  avatar: {
    marginLeft: -spacing.sm,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.light,
  },
  text: { flex: 1 },
});
