import type { SharedField } from '@wellmet/core';
import { ListRow } from '../../ui/elements/ListRow';
import { listFieldLabels } from './shared-field-labels';

interface SharedFieldsRowProps {
  includedFields: readonly SharedField[];
  onPress(): void;
}

/** Says what a code, link or pass holds. */
export function SharedFieldsRow({ includedFields, onPress }: SharedFieldsRowProps) {
  return (
    <ListRow
      title="What you share"
      subtitle={['Name', ...listFieldLabels(includedFields)].join(', ')}
      hasChevron
      onPress={onPress}
    />
  );
}
