import type { ReactElement } from 'react';

import { SignInScreen } from '@/screens/accounts/SignInScreen';
import { useSession } from '@/store/session';

import { SignedIn } from './afterSignIn';

/** The key starts every screen afresh for another user. */
export function RootNavigator(): ReactElement {
  const { session } = useSession();
  return session ? <SignedIn key={session.token} /> : <SignInScreen />;
}
