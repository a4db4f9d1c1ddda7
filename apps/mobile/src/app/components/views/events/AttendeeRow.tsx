import { deriveThemeId, toJpegDataUri, type RoomAttendee } from '@wellmet/core';
import Check from 'lucide-react-native/icons/check';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useMemo } from 'react';
import { colors, sizes } from '../../../theme';
import { Avatar } from '../../ui/elements/Avatar';
import { Badge } from '../../ui/elements/Badge';
import { ListRow } from '../../ui/elements/ListRow';

export function AttendeeRow({ attendee, onPress }: { attendee: RoomAttendee; onPress(): void }) {
  const { userId, displayName, photo, connection } = attendee;
  const dataUri = useMemo(() => photo && toJpegDataUri(photo), [photo]);
  const themeId = connection?.cardSnapshot.themeId ?? deriveThemeId(userId);

  return (
    <ListRow
      aria-label={connection ? `${displayName}, already met` : displayName}
      leading={<Avatar person={{ displayName, themeId }} dataUri={dataUri} />}
      title={displayName}
      maxLineCount={2}
      trailing={
        connection ? (
          <Badge icon={Check} label="Met" tone="success" />
        ) : (
          <Ellipsis size={sizes.icon} color={colors.textMuted} />
        )
      }
      onPress={onPress}
    />
  );
}
