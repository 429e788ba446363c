import type { ReactElement } from 'react';

import { SignInScreen } from '@/screens/accounts/SignInScreen';
import { useSession } from '@/store/session';

import { SignedIn } from './afterSignIn';

/** The `key` remounts every screen when the user changes. */
export function RootNavigator(): ReactElement {
  const { session } = useSession();
  return session ? <SignedIn key={session.token} /> : <SignInScreen />;
}
