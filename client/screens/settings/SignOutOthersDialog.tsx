import type { Account } from '@recycling/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { MutationDialog } from '@/components/MutationDialog';
import { useApiMutation } from '@/hooks/useApiMutation';
import { signOutOthers } from '@/services/profile';

export function SignOutOthersDialog({ account, onClose }: { account: Account; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const signingOut = useApiMutation<void, void>(signOutOthers);
  return (
    <MutationDialog
      title={t('settings.signOutOthersQuestion')}
      message={t('settings.signOutOthersWarning')}
      confirmLabel={t('settings.signOutOthersConfirm')}
      write={signingOut}
      onConfirm={() => signingOut.run(undefined, onClose)}
      onDismiss={onClose}
    >
      {account.household && <AppText variant="label">{t('settings.signOutOthersCodes')}</AppText>}
    </MutationDialog>
  );
}
