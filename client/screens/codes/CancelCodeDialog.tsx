import type { DisposalCode } from '@recycling/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@/components/ConfirmDialog';
import { NeedsConnection } from '@/components/NeedsConnection';
import { Notice } from '@/components/Notice';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useMakerName } from '@/hooks/useCodes';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { Code } from '@/rules/codes';
import { cancelCode } from '@/services/codes';

interface Props {
  code: Code;
  /** Called with the updated code, or with nothing if the user kept it. */
  onClose: (after?: DisposalCode) => void;
}

export function CancelCodeDialog({ code, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const cancel = useApiMutation(cancelCode);
  const isOnline = useIsOnline();
  const name = useMakerName(code);
  const warning = code.passedAt
    ? t('codes.cancelAfterRead')
    : code.printed
      ? t('codes.cancelPrinted')
      : name && t('codes.cancelOthers', { name });
  return (
    <ConfirmDialog
      isDestructive
      title={t('codes.cancelQuestion')}
      message={t('codes.cancelWarning', { object: t(`categories.${code.category}.object`) })}
      confirmLabel={t('codes.cancelYes')}
      dismissLabel={t('codes.cancelNo')}
      write={cancel}
      onConfirm={isOnline ? () => cancel.run(code.id, onClose) : undefined}
      onDismiss={() => onClose()}
    >
      {warning && <Notice tone="warning" text={warning} />}
      <NeedsConnection />
    </ConfirmDialog>
  );
}
