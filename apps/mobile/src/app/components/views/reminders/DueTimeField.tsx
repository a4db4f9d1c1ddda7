import { getReminderPresetMs, truncateToMinute } from '@wellmet/core';
import { startOfDay } from 'date-fns/startOfDay';
import { useState } from 'react';
import { useNowMs } from '../../../hooks/use-now-ms';
import { SegmentedControl } from '../../ui/controls/SegmentedControl';
import { DateTimeField } from '../../ui/inputs/DateTimeField';
import { FieldFrame } from '../../ui/inputs/FieldFrame';
import { formatWeekdayAndTime } from './format-reminder-time';

const PRESET_OPTIONS = [
  { value: 'tomorrow', label: 'Tomorrow' },
  { value: 'nextWeek', label: 'Next week' },
] as const;
const OPTIONS = [...PRESET_OPTIONS, { value: 'custom', label: 'Custom' }] as const;

interface DueTimeFieldProps {
  dueMs: number;
  error?: string;
  onChange(dueMs: number): void;
}

export function DueTimeField({ dueMs, error, onChange }: DueTimeFieldProps) {
  const nowMs = useNowMs();
  const [hasChosenCustom, setHasChosenCustom] = useState(false);
  const matchingPreset = PRESET_OPTIONS.find(
    ({ value }) => getReminderPresetMs(value, nowMs) === dueMs,
  );
  const preset = hasChosenCustom ? undefined : matchingPreset?.value;

  function selectOption(option: (typeof OPTIONS)[number]['value']) {
    setHasChosenCustom(option === 'custom');
    if (option !== 'custom') onChange(getReminderPresetMs(option, nowMs));
  }

  function selectCustomTime(date: Date) {
    setHasChosenCustom(true);
    onChange(truncateToMinute(date.getTime()));
  }

  return (
    <>
      <FieldFrame label="When" hint={preset && formatWeekdayAndTime(dueMs)}>
        <SegmentedControl options={OPTIONS} value={preset ?? 'custom'} onChange={selectOption} />
      </FieldFrame>
      {!preset && (
        <DateTimeField
          label="Reminder"
          isLabelHidden
          hasTime
          value={new Date(dueMs)}
          minimumDate={startOfDay(Math.min(nowMs, dueMs))}
          error={error}
          onChange={selectCustomTime}
        />
      )}
    </>
  );
}
