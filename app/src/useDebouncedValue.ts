import { useEffect, useState } from 'react';

/** Returns `value` once it has not changed for `delayMilliseconds`, and the earlier one until then. */
export function useDebouncedValue<TValue>(value: TValue, delayMilliseconds: number): TValue {
  const [debouncedValue, setDebouncedValue] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedValue(value), delayMilliseconds);
    return () => clearTimeout(timer);
  }, [value, delayMilliseconds]);
  return debouncedValue;
}
