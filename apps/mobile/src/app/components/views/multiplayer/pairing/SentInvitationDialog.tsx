import { ActivityIndicator } from 'react-native';
import {
  isInvitationPending,
  type SentInvitation,
} from '../../../../../client/multiplayer/outgoing-invitation';
import { colors } from '../../../../theme';
import { Button } from '../../../ui/buttons/Button';
import { Avatar } from '../../../ui/elements/Avatar';
import { Dialog } from '../../../ui/modals/Dialog';
import { TWO_PLAYER_GAMES } from '../game-descriptions';
import { getShortName } from '../short-name';

interface SentInvitationDialogProps {
  invitation: SentInvitation;
  onRetry(): void;
  onClose(): void;
}

export function SentInvitationDialog({ invitation, onRetry, onClose }: SentInvitationDialogProps) {
  const { opponent, status } = invitation;

  function renderControls() {
    if (isInvitationPending(invitation)) {
      return (
        <>
          <ActivityIndicator color={colors.text} />
          <Button label="Cancel invitation" variant="plain" onPress={onClose} />
        </>
      );
    }
    if (status !== 'unreachable') return <Button label="OK" onPress={onClose} />;
    return (
      <>
        <Button label="Try again" onPress={onRetry} />
        <Button label="Close" variant="plain" onPress={onClose} />
      </>
    );
  }

  return (
    <Dialog
      {...describeInvitation(invitation)}
      illustration={
        <Avatar person={opponent} dataUri={opponent.thumbnailDataUri} size={72} hasRing />
      }
      onClose={onClose}
    >
      {renderControls()}
    </Dialog>
  );
}

function describeInvitation({ gameId, opponent, status }: SentInvitation) {
  const name = getShortName(opponent);
  const gameTitle = TWO_PLAYER_GAMES[gameId].title;
  const descriptions = {
    connecting: { title: `Inviting ${name}`, message: 'Keep your phones close together.' },
    waiting: { title: `Waiting for ${name}`, message: 'They have your invitation.' },
    declined: { title: `${name} said not now`, message: 'Try someone else nearby.' },
    unanswered: {
      title: `${name} didn’t answer`,
      message: 'Say hello, or try someone else nearby.',
    },
    needsPro: {
      title: `${name} needs Pro to play`,
      message: `${gameTitle} needs Pro on both phones. If they get it now, they’ll invite you back.`,
    },
    busy: {
      title: `${name} can’t play right now`,
      message: 'They can invite you when they’re ready.',
    },
    unreachable: {
      title: `Couldn’t reach ${name}`,
      message: 'Move closer, and check that they have Wellmet open with Discoverable on.',
    },
  };
  return descriptions[status];
}
