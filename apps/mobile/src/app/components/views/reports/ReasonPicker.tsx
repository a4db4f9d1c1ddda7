import { REPORT_REASONS, type ReportReason } from '@wellmet/core';
import { RadioGroup } from '../../ui/controls/RadioGroup';
import { FieldFrame } from '../../ui/inputs/FieldFrame';

const REASON_LABELS: Record<ReportReason, string> = {
  spam: 'Spam',
  harassment: 'Harassment',
  fake: 'Fake profile',
  other: 'Something else',
};
const REASON_OPTIONS = REPORT_REASONS.map((value) => ({ value, title: REASON_LABELS[value] }));

interface ReasonPickerProps {
  selectedReason: ReportReason | undefined;
  error?: string;
  onSelect(reason: ReportReason): void;
}

export function ReasonPicker({ selectedReason, error, onSelect }: ReasonPickerProps) {
  return (
    <FieldFrame label="Reason" error={error}>
      <RadioGroup
        label="Reason"
        options={REASON_OPTIONS}
        value={selectedReason}
        onChange={onSelect}
      />
    </FieldFrame>
  );
}
