import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from './ConfirmDialog';
import { NeedsConnection } from './NeedsConnection';

/** A confirmation dialog for a change that needs the server. */
export function MutationDialog({
  children,
  ...dialog
}: Omit<ComponentProps<typeof ConfirmDialog>, 'dismissLabel'>): ReactElement {
  const { t } = useTranslation();
  return (
    <ConfirmDialog {...dialog} dismissLabel={t('settings.cancel')}>
      {children}
      <NeedsConnection />
    </ConfirmDialog>
  );
}
