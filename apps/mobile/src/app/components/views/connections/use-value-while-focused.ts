import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';

/** Follows `value` while the screen is focused, and keeps the last one while it is covered. */
export function useValueWhileFocused<Value extends object>(value: Value): Value {
  const isFocused = useIsFocused();
  const [focusedValue, setFocusedValue] = useState(value);
  if (isFocused && focusedValue !== value) setFocusedValue(value);
  return focusedValue;
}
