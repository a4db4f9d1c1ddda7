import type { SharedField } from '@wellmet/core';
import { StyleSheet } from 'react-native';
import { spacing } from '../../../theme';
import { AppText } from '../../ui/elements/AppText';
import { ListRow } from '../../ui/elements/ListRow';

interface SharedFieldsRowProps {
  includedFields: readonly SharedField[];
  omittedFields?: readonly SharedField[];
  isNameShortened?: boolean;
  onPress(): void;
}

/** Repeated labels are counted: "Email (2)". */
function listLabels(fields: readonly SharedField[]): string[] {
  const countsByLabel = new Map<string, number>();
  for (const field of fields) {
    const label = field.kind === 'photo' ? 'Photo (file only)' : field.label;
    countsByLabel.set(label, (countsByLabel.get(label) ?? 0) + 1);
  }
  return [...countsByLabel].map(([label, count]) => (count === 1 ? label : `${label} (${count})`));
}

/** Says what a code, link or pass holds and what did not fit. */
export function SharedFieldsRow({
  includedFields,
  omittedFields = [],
  isNameShortened,
  onPress,
}: SharedFieldsRowProps) {
  const omittedLabels = [...(isNameShortened ? ['End of name'] : []), ...listLabels(omittedFields)];
  return (
    <ListRow
      title="What you share"
      subtitle={['Name', ...listLabels(includedFields)].join(', ')}
      hasChevron
      onPress={onPress}
    >
      {omittedLabels.length > 0 && (
        <AppText variant="small" tone="warning" style={styles.omitted}>
          Didn’t fit: {omittedLabels.join(', ')}
        </AppText>
      )}
    </ListRow>
  );
}

const styles = StyleSheet.create({ omitted: { marginTop: spacing.xs } });
