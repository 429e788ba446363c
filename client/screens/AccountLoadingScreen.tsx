import type { Account } from '@recycling/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Loaded } from '@/components/Loaded';
import { Screen } from '@/components/Screen';
import type { Read } from '@/hooks/useRead';
import { signOut } from '@/services/accountService';

/** Stands between sign-in and Home, so that Home never shows a balance that it does not know. */
export function AccountLoadingScreen({ account }: { account: Read<Account> }): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <Loaded read={account}>{() => null}</Loaded>
      {account.failure && <Button look="link" label={t('settings.signOut')} onPress={signOut} />}
    </Screen>
  );
}
