import { REPORT_REASONS, type ReportReason } from '@wellmet/core';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { View } from 'react-native';
import { colors } from '../../../theme';
import { ListRow } from '../../ui/elements/ListRow';
import { RowGroup } from '../../ui/elements/RowGroup';
import { FieldFrame } from '../../ui/inputs/FieldFrame';

const REASON_LABELS: Record<ReportReason, string> = {
  spam: 'Spam',
  harassment: 'Harassment',
  fake: 'Fake profile',
  other: 'Something else',
};

interface ReasonPickerProps {
  selectedReason: ReportReason | undefined;
  error?: string;
  onSelect(reason: ReportReason): void;
}

export function ReasonPicker({ selectedReason, error, onSelect }: ReasonPickerProps) {
  return (
    <FieldFrame label="Reason" error={error}>
      <View role="radiogroup" aria-label="Reason">
        <RowGroup>
          {REPORT_REASONS.map((reason) => (
            <ListRow
              key={reason}
              role="radio"
              aria-checked={reason === selectedReason}
              title={REASON_LABELS[reason]}
              trailing={
                reason === selectedReason ? (
                  <CircleCheck color={colors.text} />
                ) : (
                  <Circle color={error ? colors.textError : colors.textMuted} />
                )
              }
              onPress={() => onSelect(reason)}
            />
          ))}
        </RowGroup>
      </View>
    </FieldFrame>
  );
}
