import type { ComponentType } from 'react';

export interface DateTimeInputProps {
  accessibilityLabel: string;
  mode: 'date' | 'time';
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  /** `value` with only the part that `mode` names replaced. */
  onChange(value: Date): void;
  /** Android only: the system dialog has closed. */
  onClose(): void;
}

/** The system picker, open while mounted: inline on iOS, a dialog on Android. */
export type DateTimeInput = ComponentType<DateTimeInputProps>;
