import { CARD_THEMES, toJpegDataUri, type RoomAttendee } from '@wellmet/core';
import Check from 'lucide-react-native/icons/check';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useMemo } from 'react';
import { colors, sizes } from '../../../theme';
import { Avatar } from '../../ui/elements/Avatar';
import { Badge } from '../../ui/elements/Badge';
import { ListRow } from '../../ui/elements/ListRow';

/** A room does not disclose a stranger's theme, so the avatar's colour derives from the user id. */
function pickThemeId(userId: string): string | undefined {
  const checksum = Array.from(userId).reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return CARD_THEMES[checksum % CARD_THEMES.length]?.id;
}

export function AttendeeRow({ attendee, onPress }: { attendee: RoomAttendee; onPress(): void }) {
  const { userId, displayName, photo, connection } = attendee;
  const dataUri = useMemo(() => photo && toJpegDataUri(photo), [photo]);
  const themeId = connection?.cardSnapshot.themeId ?? pickThemeId(userId);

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
