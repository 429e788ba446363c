import type { DisposalCode } from '@recycling/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ApiMutation } from '@/hooks/useApiMutation';
import { passedScanOf } from '@/rules/codePhase';

import { ConfirmDialog } from '../ConfirmDialog';
import { Notice } from '../Notice';

interface Props {
  code: DisposalCode;
  cancel: ApiMutation<string, DisposalCode>;
  /** Is given the code as it ended, or nothing if the user kept it. */
  onClose: (ended?: DisposalCode) => void;
}

export function CancelCodeDialog({ code, cancel, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const scan = passedScanOf(code);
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
    >
      {scan && <Notice tone="warning" text={t('codes.cancelAfterRead', { bin: scan.binName })} />}
    </ConfirmDialog>
  );
}
