import { useState } from 'react';

/** Returns the same reference for as long as `value` serializes to the same JSON. */
export function useStableValue<T>(value: T): T {
  const [stableValue, setStableValue] = useState(value);
  if (JSON.stringify(stableValue) !== JSON.stringify(value)) {
    setStableValue(value);
  }
  return stableValue;
}
