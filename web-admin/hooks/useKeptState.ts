import { useEffect, useState } from 'react';
import { useLocation } from 'react-router';

// In memory, so that no address or code lands in a URL or in the browser's history.
const keptValues = new Map<string, unknown>();

/** State of a page, such as its search, that is there again when the user comes Back to it. */
export function useKeptState<Value>(name: string, initial: Value): [Value, (value: Value) => void] {
  const { key, pathname } = useLocation();
  const id = `${key} ${pathname} ${name}`;
  const [value, setValue] = useState(keptValues.has(id) ? (keptValues.get(id) as Value) : initial);
  useEffect(() => void keptValues.set(id, value), [id, value]);
  return [value, setValue];
}
