import { type ComponentType, lazy, type ReactElement, Suspense } from 'react';

import { Spinner } from '@/components/Spinner';

/** A screen that the web build fetches when it is first opened. The way to a QR is never lazy. */
export function lazyScreen<Props extends object>(load: () => Promise<ComponentType<Props>>): ComponentType<Props> {
  const Screen = lazy(async () => ({ default: await load() }));
  return function LazyScreen(props: Props): ReactElement {
    return (
      <Suspense fallback={<Spinner />}>
        <Screen {...props} />
      </Suspense>
    );
  };
}
