import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useIsOnline } from '@/hooks/useIsOnline';
import { clearMark, type Mark } from '@/services/codes';

/** Makes a code ready again. */
export function ClearMarkButton({ id, mark, label }: { id: string; mark: Mark; label: string }): ReactElement {
  const { t } = useTranslation();
  const { run, isPending, failure } = useApiMutation(clearMark);
  const isOnline = useIsOnline();
  return (
    <>
      <Button look="link" icon="arrow-undo" label={label} isBusy={isPending} onPress={() => run({ id, mark })} />
      {failure && <Notice tone="danger" text={isOnline ? failure.text : t('common.offlineNeeded')} />}
    </>
  );
}
