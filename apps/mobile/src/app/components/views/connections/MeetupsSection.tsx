import { hasMeetingDate, type Connection } from '@wellmet/core';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Download from 'lucide-react-native/icons/download';
import Handshake from 'lucide-react-native/icons/handshake';
import Plus from 'lucide-react-native/icons/plus';
import { useMemo, useState } from 'react';
import { formatDate, formatDay } from '../../../formatting/dates';
import { useNowMs } from '../../../hooks/use-now-ms';
import { useRecords } from '../../../hooks/use-records';
import { Button } from '../../ui/buttons/Button';
import { ListRow } from '../../ui/elements/ListRow';
import { RowGroup } from '../../ui/elements/RowGroup';
import { Section } from '../../ui/layout/Section';
import { MeetupDialog } from './MeetupDialog';

const INITIAL_MEETUP_COUNT = 3;
const MEETUP_PAGE_SIZE = 20;

export function MeetupsSection({ connection }: { connection: Connection }) {
  const nowMs = useNowMs();
  const events = useRecords('events');
  const allMeetups = useRecords('meetups');
  const [shownCount, setShownCount] = useState(INITIAL_MEETUP_COUNT);
  const [dialog, setDialog] = useState<{ meetupId?: string }>();
  const meetups = useMemo(
    () =>
      allMeetups
        .filter((meetup) => meetup.connectionId === connection.id)
        .sort((first, second) => Date.parse(second.date) - Date.parse(first.date)),
    [allMeetups, connection.id],
  );

  function appendEventName(text: string, eventId: string | undefined): string {
    return [text, events.find(({ id }) => id === eventId)?.name].filter(Boolean).join(' · ');
  }

  return (
    <Section
      title="Meetups"
      action={{ label: 'Log meetup', icon: Plus, onPress: () => setDialog({}) }}
    >
      <RowGroup>
        {meetups.slice(0, shownCount).map(({ id, date, note, eventId }) => (
          <ListRow
            key={id}
            icon={CalendarCheck}
            title={formatDay(date, nowMs)}
            subtitle={appendEventName(note || 'Met up', eventId)}
            accessibilityHint="Edits this meetup"
            maxLineCount={3}
            hasChevron
            onPress={() => setDialog({ meetupId: id })}
          />
        ))}
        {meetups.length > shownCount && (
          <Button
            variant="plain"
            label="Show earlier meetups"
            onPress={() => setShownCount(shownCount + MEETUP_PAGE_SIZE)}
          />
        )}
        <ListRow
          icon={hasMeetingDate(connection) ? Handshake : Download}
          title={hasMeetingDate(connection) ? 'First met' : 'Imported'}
          subtitle={appendEventName(formatDate(connection.metAt), connection.eventId)}
        />
      </RowGroup>
      {dialog && (
        <MeetupDialog
          connectionId={connection.id}
          meetupId={dialog.meetupId}
          onClose={() => setDialog(undefined)}
        />
      )}
    </Section>
  );
}
