import { useState } from 'react';

/** Returns `value`, or the last non-null one, so that an overlay keeps its text while it closes. */
export function useLastDefined<Value>(value: Value | null): Value | null {
  const [lastValue, setLastValue] = useState(value);
  if (value !== null && value !== lastValue) setLastValue(value);
  return value ?? lastValue;
}
