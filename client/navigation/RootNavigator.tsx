import { Fragment, type ReactElement } from 'react';

import { useRead } from '@/hooks/useRead';
import { AccountLoadingScreen } from '@/screens/AccountLoadingScreen';
import { NamesakePrompt } from '@/screens/household/NamesakePrompt';
import { HouseholdSetupScreen } from '@/screens/HouseholdSetupScreen';
import { SignInScreen } from '@/screens/SignInScreen';
import { accountQuery } from '@/services/accountService';
import { useSession } from '@/store/session';

import { HouseholdNavigator } from './afterSignIn';

function SignedIn(): ReactElement {
  const account = useRead(accountQuery);
  if (!account.data) return <AccountLoadingScreen account={account} />;
  const { household } = account.data;
  if (!household) return <HouseholdSetupScreen />;
  return (
    <Fragment key={household.id}>
      <HouseholdNavigator />
      <NamesakePrompt account={account.data} />
    </Fragment>
  );
}

/** The keys start every screen afresh for another user or household. */
export function RootNavigator(): ReactElement {
  const { session } = useSession();
  return session ? <SignedIn key={session.token} /> : <SignInScreen />;
}
