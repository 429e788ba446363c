import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MutationDialog } from '@/components/MutationDialog';
import { Notice } from '@/components/Notice';
import { useApiMutation } from '@/hooks/useApiMutation';
import { signOutOthers } from '@/services/profile';

export function SignOutOthersDialog({
  hasHousehold,
  onClose,
}: {
  hasHousehold: boolean;
  onClose: () => void;
}): ReactElement {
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
      {hasHousehold && <Notice tone="info" text={t('settings.signOutOthersCodes')} />}
    </MutationDialog>
  );
}
