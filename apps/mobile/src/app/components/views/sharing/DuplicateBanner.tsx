import type { Connection } from '@wellmet/core';
import Ban from 'lucide-react-native/icons/ban';
import UserRoundCheck from 'lucide-react-native/icons/user-round-check';
import { Banner } from '../../ui/elements/Banner';

interface DuplicateBannerProps {
  connection: Connection;
  isMeetupLogged: boolean;
  /** The user says that the card belongs to another person. */
  onReject(): void;
}

export function DuplicateBanner({ connection, isMeetupLogged, onReject }: DuplicateBannerProps) {
  const { displayName } = connection.cardSnapshot;
  const action = { label: 'It’s someone else', onPress: onReject };

  if (connection.blocked) {
    return (
      <Banner
        tone="warning"
        icon={Ban}
        title={`You blocked ${displayName}`}
        message="This card matches theirs. They stay blocked if you update it."
        action={action}
      />
    );
  }
  return (
    <Banner
      icon={UserRoundCheck}
      title={`You already know ${displayName}`}
      message={
        isMeetupLogged
          ? 'Updating adds any new details and logs today’s meetup.'
          : 'Updating adds any new details and replaces nothing.'
      }
      action={action}
    />
  );
}
