import { Fragment, type ReactElement } from 'react';

import { useApiQuery } from '@/hooks/useApiQuery';
import { AccountLoadingScreen } from '@/screens/accounts/AccountLoadingScreen';
import { HouseholdSetupScreen } from '@/screens/households/HouseholdSetupScreen';
import { InvitationDialog } from '@/screens/households/InvitationDialog';
import { accountQuery } from '@/services/accounts';

import { HouseholdNavigator } from './HouseholdNavigator';

/** The `key` remounts every screen when the household changes. */
export function SignedIn(): ReactElement {
  const account = useApiQuery(accountQuery);
  if (!account.data) return <AccountLoadingScreen account={account} />;
  const { household } = account.data;
  if (!household) return <HouseholdSetupScreen account={account.data} />;
  return (
    <Fragment key={household.id}>
      <HouseholdNavigator />
      <InvitationDialog household={household} />
    </Fragment>
  );
}
