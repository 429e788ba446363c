import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { WriteDialog } from '@/components/WriteDialog';
import { useWrite } from '@/hooks/useWrite';
import { signOutOthers } from '@/services/profileService';

export function SignOutOthersDialog({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const signingOut = useWrite<void, void>(signOutOthers);
  return (
    <WriteDialog
      title={t('settings.signOutOthersQuestion')}
      message={t('settings.signOutOthersWarning')}
      confirmLabel={t('settings.signOutOthersConfirm')}
      write={signingOut}
      onConfirm={() => signingOut.run(undefined, onClose)}
      onDismiss={onClose}
    />
  );
}
