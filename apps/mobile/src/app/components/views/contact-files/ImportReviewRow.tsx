import { formatCardRole, type Connection, type ContactFileError } from '@wellmet/core';
import EyeOff from 'lucide-react-native/icons/eye-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import UserX from 'lucide-react-native/icons/user-x';
import { useRecord } from '../../../hooks/use-records';
import { Avatar } from '../../ui/elements/Avatar';
import { ListRow } from '../../ui/elements/ListRow';

export type ImportReviewItem =
  | { type: 'new'; connection: Connection }
  | { type: 'updated'; connectionId: string }
  | { type: 'error'; error: ContactFileError }
  | { type: 'ignoredFields'; names: string[] };

export function ImportReviewRow({ item }: { item: ImportReviewItem }) {
  switch (item.type) {
    case 'new': {
      const card = item.connection.cardSnapshot;
      const subtitle = formatCardRole(card) || (card.emails?.[0] ?? card.phones?.[0]);
      return <PersonRow connection={item.connection} subtitle={subtitle} />;
    }
    case 'updated':
      return <UpdatedPersonRow connectionId={item.connectionId} />;
    case 'error':
      return item.error.scope === 'contact' ? (
        <ListRow icon={UserX} title="Skipped" subtitle={item.error.message} />
      ) : (
        <ListRow icon={TriangleAlert} title="Detail left out" subtitle={item.error.message} />
      );
    case 'ignoredFields':
      return <ListRow icon={EyeOff} title="Fields not imported" subtitle={item.names.join(', ')} />;
  }
}

function UpdatedPersonRow({ connectionId }: { connectionId: string }) {
  const connection = useRecord('connections', connectionId);
  return connection && <PersonRow connection={connection} subtitle="Gets missing details" />;
}

function PersonRow({ connection, subtitle }: { connection: Connection; subtitle?: string }) {
  const card = connection.cardSnapshot;
  return (
    <ListRow
      leading={<Avatar person={card} />}
      title={card.displayName}
      subtitle={subtitle === card.displayName ? undefined : subtitle}
      maxLineCount={1}
    />
  );
}
