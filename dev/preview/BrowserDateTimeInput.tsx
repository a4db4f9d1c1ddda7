import type { DateTimeInputProps } from '@wellmet/mobile/src/client/services/date-time-input';
import { format } from 'date-fns/format';

export function BrowserDateTimeInput({
  accessibilityLabel,
  mode,
  value,
  onChange,
}: DateTimeInputProps) {
  const parts = { date: format(value, 'yyyy-MM-dd'), time: format(value, 'HH:mm') };

  function handleChange(text: string) {
    const newParts = { ...parts, [mode]: text };
    if (text !== '') onChange(new Date(`${newParts.date}T${newParts.time}`));
  }

  return (
    <input
      aria-label={accessibilityLabel}
      type={mode}
      value={parts[mode]}
      onChange={(event) => handleChange(event.target.value)}
      style={{ colorScheme: 'dark', fontSize: 16, padding: 12, border: 0, borderRadius: 12 }}
    />
  );
}
