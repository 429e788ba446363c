import { type ApiError } from '@recycling/contract';
import { adminCalls } from '@recycling/contract/admin';

import { send } from './http';
import { useSession } from './session';

export async function revokeTokens(): Promise<void> {
  for (const token of useSession.getState().tokensToEnd) {
    const hasEnded = await send(adminCalls.signOutStaff, {}, token).then(
      () => true,
      ({ code }: ApiError) => code === 'unauthorized',
    );
    if (hasEnded)
      useSession.setState(({ tokensToEnd }) => ({ tokensToEnd: tokensToEnd.filter((each) => each !== token) }));
  }
}

/** The browser is signed out at once. The server is told now, or else on reconnecting or at the next visit. */
export function signOut(): void {
  useSession.setState(({ token, tokensToEnd }) => ({
    token: null,
    tokensToEnd: token ? [...tokensToEnd, token] : tokensToEnd,
  }));
  void revokeTokens();
}
