import type { CardFields, Profile } from '@wellmet/core';
import { StyleSheet, View } from 'react-native';
import { useAsyncAction } from '../../../hooks/use-async-action';
import { useServices } from '../../../providers/contexts';
import { colors, sizes, spacing } from '../../../theme';
import { PressableScale } from '../buttons/PressableScale';
import { AppText } from './AppText';
import { Avatar } from './Avatar';
import { getCardEntries, type CardEntry } from './card-entries';
import { GlassCard } from './GlassCard';
import { IconBadge } from './IconBadge';

const COMPACT_AVATAR_SIZE = 80;
const MAX_FULL_SIZE_NAME_LENGTH = 24;

interface ProfileCardProps {
  card: CardFields & Pick<Profile, 'photoUri'>;
  photoDataUri?: string;
  /** Shows the entries as icons that cannot be pressed. */
  isCompact?: boolean;
  /** Called after another app has opened the entry. */
  onEntryOpen?(entry: CardEntry): void;
}

export function ProfileCard({ card, photoDataUri, isCompact, onEntryOpen }: ProfileCardProps) {
  const entries = getCardEntries(card);
  const avatarSize = isCompact ? COMPACT_AVATAR_SIZE : sizes.avatarLarge;
  const isNameLong = card.displayName.length > MAX_FULL_SIZE_NAME_LENGTH;
  const subtitle = [card.headline, card.company].filter(Boolean).join(' · ');

  return (
    <View>
      <View style={[styles.avatar, { marginBottom: -avatarSize / 2 }]}>
        <Avatar person={card} dataUri={photoDataUri} size={avatarSize} hasRing />
      </View>
      <GlassCard style={{ paddingTop: avatarSize / 2 + spacing.md }}>
        <View style={styles.heading}>
          <AppText
            role="heading"
            variant={isCompact || isNameLong ? 'heading' : 'title'}
            isCentered
            selectable
          >
            {card.displayName}
          </AppText>
          {subtitle ? (
            <AppText variant="small" tone="muted" isCentered selectable>
              {subtitle}
            </AppText>
          ) : null}
        </View>
        {card.message ? (
          <AppText variant="small" isCentered selectable numberOfLines={isCompact ? 2 : undefined}>
            {card.message}
          </AppText>
        ) : null}
        {entries.length > 0 && (
          <View style={isCompact ? styles.entryIcons : styles.entryRows}>
            {entries.map((entry, index) =>
              isCompact ? (
                <IconBadge key={index} icon={entry.icon} size={32} />
              ) : (
                <CardEntryRow key={index} entry={entry} onOpen={onEntryOpen} />
              ),
            )}
          </View>
        )}
      </GlassCard>
    </View>
  );
}

function CardEntryRow({ entry, onOpen }: { entry: CardEntry; onOpen?(entry: CardEntry): void }) {
  const { linking } = useServices();
  const openEntry = useAsyncAction(
    async () => {
      if (!entry.url) return;
      await linking.openUrl(entry.url);
      onOpen?.(entry);
    },
    { default: 'No app on this phone can open that.' },
  );

  return (
    <PressableScale
      role="link"
      aria-label={`${entry.label}: ${entry.text}`}
      disabled={!entry.url}
      onPress={openEntry.run}
      style={styles.entryRow}
    >
      <IconBadge icon={entry.icon} size={36} />
      <View style={styles.entryText}>
        <AppText variant="caption" tone="muted" numberOfLines={1}>
          {entry.label}
        </AppText>
        <AppText variant="smallStrong" numberOfLines={2}>
          {entry.text}
        </AppText>
      </View>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  avatar: { alignSelf: 'center', zIndex: 1 },
  heading: { gap: spacing.xs },
  entryIcons: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: spacing.sm },
  entryRows: {
    paddingTop: spacing.md,
    gap: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  entryRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
  },
  entryText: { flex: 1 },
});
