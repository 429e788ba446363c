import { useEffect, useState } from 'react';
import { useLocation } from 'react-router';

// In memory, so that no address or code lands in a URL or in the browser's history.
const savedValues = new Map<string, unknown>();

/** State of a page, such as its search, that is there again when the user comes Back to it. */
export function usePageState<Value>(name: string, initial: Value): [Value, (value: Value) => void] {
  const { key, pathname } = useLocation();
  const id = `${key} ${pathname} ${name}`;
  const [value, setValue] = useState(savedValues.has(id) ? (savedValues.get(id) as Value) : initial);
  useEffect(() => void savedValues.set(id, value), [id, value]);
  return [value, setValue];
}
