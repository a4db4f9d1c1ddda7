import { formatCardRole, type Connection } from '@wellmet/core';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import { Avatar } from '../../ui/elements/Avatar';
import { ListRow } from '../../ui/elements/ListRow';
import { RowGroup } from '../../ui/elements/RowGroup';
import { FieldFrame } from '../../ui/inputs/FieldFrame';

interface PersonFieldProps {
  label: string;
  hint?: string;
  connection: Connection | undefined;
  onPress(): void;
}

/** A form field that shows the chosen connection and opens a picker. */
export function PersonField({ label, hint, connection, onPress }: PersonFieldProps) {
  const card = connection?.cardSnapshot;
  const title = card?.displayName ?? 'Pick a person';
  return (
    <FieldFrame label={label} hint={hint}>
      <RowGroup>
        <ListRow
          aria-label={`${label}: ${title}`}
          title={title}
          subtitle={card && formatCardRole(card)}
          icon={UserRoundPlus}
          leading={card && <Avatar person={card} />}
          maxLineCount={1}
          hasChevron
          onPress={onPress}
        />
      </RowGroup>
    </FieldFrame>
  );
}
