import { Fragment, type ReactElement } from 'react';

import { useApiQuery } from '@/hooks/useApiQuery';
import { AccountLoadingScreen } from '@/screens/accounts/AccountLoadingScreen';
import { NamesakePrompt } from '@/screens/households/NamesakePrompt';
import { HouseholdSetupScreen } from '@/screens/households/HouseholdSetupScreen';
import { SignInScreen } from '@/screens/accounts/SignInScreen';
import { accountQuery } from '@/services/accounts';
import { useSession } from '@/store/session';

import { HouseholdNavigator } from './afterSignIn';

function SignedIn(): ReactElement {
  const account = useApiQuery(accountQuery);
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
