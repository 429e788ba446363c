import type { Account } from '@recycling/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { QueryBoundary } from '@/components/QueryBoundary';
import { Screen } from '@/components/Screen';
import type { ApiQuery } from '@/hooks/useApiQuery';
import { signOut } from '@/services/accounts';

/** Shown between sign-in and Home, so that Home never appears before the balance is known. */
export function AccountLoadingScreen({ account }: { account: ApiQuery<Account> }): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <QueryBoundary read={account}>{() => null}</QueryBoundary>
      {account.failure && <Button look="link" label={t('settings.signOut')} onPress={signOut} />}
    </Screen>
  );
}
