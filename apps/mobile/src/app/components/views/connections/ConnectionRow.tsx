import { formatCardRole, getSearchExcerpts, hasMeetingDate, type Connection } from '@wellmet/core';
import MapPin from 'lucide-react-native/icons/map-pin';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Tag from 'lucide-react-native/icons/tag';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatDay } from '../../../formatting/dates';
import { colors, spacing } from '../../../theme';
import { CheckIndicator } from '../../ui/controls/Checkbox';
import { AppText } from '../../ui/elements/AppText';
import { Avatar } from '../../ui/elements/Avatar';
import { ListRow } from '../../ui/elements/ListRow';
import { ExcerptText } from './ExcerptText';

const EXCERPT_ICONS = { role: undefined, tags: Tag, metPlace: MapPin, notes: NotebookPen };

interface ConnectionRowProps {
  connection: Connection;
  /** Shows the text that matches this search. */
  query: string;
  nowMs: number;
  /** When defined, the row is a checkbox. */
  isSelected?: boolean;
  onPress(connection: Connection): void;
  onLongPress?(connection: Connection): void;
}

export const ConnectionRow = memo(function ConnectionRow({
  connection,
  query,
  nowMs,
  isSelected,
  onPress,
  onLongPress,
}: ConnectionRowProps) {
  const card = connection.cardSnapshot;
  const excerpts = getSearchExcerpts(connection, query);
  const role = excerpts.some(({ field }) => field === 'role') ? '' : formatCardRole(card);
  const meetingDay = hasMeetingDate(connection) && formatDay(connection.metAt, nowMs);
  const meeting = excerpts.some(({ field }) => field !== 'role')
    ? ''
    : [meetingDay, connection.metPlace].filter(Boolean).join(' · ');
  const excerptTexts = excerpts.map(({ segments }) => segments.map(({ text }) => text).join(''));

  return (
    <ListRow
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-label={card.displayName}
      aria-checked={isSelected}
      accessibilityHint={[role, ...excerptTexts, meeting].filter(Boolean).join('. ')}
      title={card.displayName}
      subtitle={role}
      maxLineCount={1}
      leading={<Avatar person={card} />}
      trailing={isSelected !== undefined && <CheckIndicator isChecked={isSelected} />}
      onPress={() => onPress(connection)}
      onLongPress={onLongPress && (() => onLongPress(connection))}
    >
      {excerpts.map(({ field, segments }) => {
        const FieldIcon = EXCERPT_ICONS[field];
        return (
          <View key={field} style={styles.excerpt}>
            {FieldIcon && (
              <View style={styles.excerptIcon}>
                <FieldIcon size={14} color={colors.textMuted} />
              </View>
            )}
            <ExcerptText segments={segments} />
          </View>
        );
      })}
      {meeting ? (
        <AppText variant="caption" tone="muted" numberOfLines={1}>
          {meeting}
        </AppText>
      ) : null}
    </ListRow>
  );
});

const styles = StyleSheet.create({
  excerpt: { flexDirection: 'row', gap: spacing.xs },
  excerptIcon: { paddingTop: 3 },
});
