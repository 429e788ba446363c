import { type ComponentType, lazy, type ReactElement, Suspense } from 'react';

import { Spinner } from './Spinner';

/**
 * A component that the web build fetches when it is first shown. Keep these few and large: Expo moves whatever two of
 * them share into a file that the sign-in screen waits for.
 */
export function lazyComponent<Props extends object>(load: () => Promise<ComponentType<Props>>): ComponentType<Props> {
  const Loaded = lazy(async () => ({ default: await load() }));
  return function LazyComponent(props: Props): ReactElement {
    return (
      <Suspense fallback={<Spinner />}>
        <Loaded {...props} />
      </Suspense>
    );
  };
}
