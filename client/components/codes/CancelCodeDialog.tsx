import type { DisposalCode } from '@recycling/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Write } from '@/hooks/useWrite';

import { ConfirmDialog } from '../ConfirmDialog';

interface Props {
  code: DisposalCode;
  cancel: Write<string, DisposalCode>;
  /** Is given the code as it ended, or nothing if the user kept it. */
  onClose: (ended?: DisposalCode) => void;
}

export function CancelCodeDialog({ code, cancel, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <ConfirmDialog
      isDestructive
      title={t('codes.cancelQuestion')}
      message={t('codes.cancelWarning', { object: t(`categories.${code.category}.object`) })}
      confirmLabel={t('codes.cancelYes')}
      dismissLabel={t('codes.cancelNo')}
      write={cancel}
      onConfirm={() => cancel.run(code.id, onClose)}
      onDismiss={() => {
        cancel.reset();
        onClose();
      }}
    />
  );
}
