import { type Locale, matchLocale } from '@recycling/contract';
import { QueryClient } from '@tanstack/react-query';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import { browserStorage } from './storage';

interface Session {
  token: string | null;
  language: Locale;
  /** The address whose passcode is awaited, so that a reload while the user reads the mail loses nothing. */
  passcodeStep: { email: string; since: number } | null;
  /** Tokens that are signed out here, but stay valid until the server can be reached. */
  tokensToEnd: string[];
}

// Never paused while offline: a save must fail where the user sees it, not fire later.
export const queryClient = new QueryClient({
  defaultOptions: { queries: { retry: false, networkMode: 'always' }, mutations: { networkMode: 'always' } },
});

const key = 'recycling-admin';

export const useSession = create<Session>()(
  persist(
    (): Session => ({
      token: null,
      passcodeStep: null,
      tokensToEnd: [],
      language: matchLocale(...navigator.languages),
    }),
    { name: key, storage: browserStorage('localStorage') },
  ),
);

useSession.subscribe((session, before) => session.token !== before.token && queryClient.clear());
// Signing in or out in one tab does so in the others.
addEventListener('storage', (event) => event.key === key && void useSession.persist.rehydrate());
