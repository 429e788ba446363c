import { type ComponentType, createElement, type ReactElement, useEffect } from 'react';
import { create } from 'zustand';

import { Spinner } from './Spinner';

/**
 * A component that the web build fetches when it is first shown. Keep these few and large: Expo moves whatever two of
 * them share into a file that the sign-in screen waits for. It does not use Suspense, because React keeps a fallback on
 * the screen for at least 300 ms, and every cold start would wait for that.
 */
export function lazyComponent<Props extends object>(load: () => Promise<ComponentType<Props>>): ComponentType<Props> {
  const useLoaded = create<{ component?: ComponentType<Props>; error?: unknown }>(() => ({}));
  return function LazyComponent(props: Props): ReactElement {
    const { component, error } = useLoaded();
    useEffect(() => {
      load().then(
        (loaded) => useLoaded.setState({ component: loaded }),
        (failure: unknown) => useLoaded.setState({ error: failure }),
      );
    }, []);
    if (error) throw error;
    return component ? createElement(component, props) : <Spinner />;
  };
}
