import { useIsFocused } from 'expo-router';
import { useState } from 'react';

/** Follows `value` while the screen is focused, and holds the last one while it is not. */
export function useValueWhileFocused<T>(value: T): T {
  const isFocused = useIsFocused();
  const [heldValue, setHeldValue] = useState(value);
  if (isFocused && heldValue !== value) setHeldValue(value);
  return isFocused ? value : heldValue;
}
