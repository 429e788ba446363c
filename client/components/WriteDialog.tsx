import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from './ConfirmDialog';
import { NeedsConnection } from './NeedsConnection';

/** Asks before a change that needs the server. */
export function WriteDialog({
  children,
  ...dialog
}: Omit<ComponentProps<typeof ConfirmDialog>, 'dismissLabel'>): ReactElement {
  const { t } = useTranslation();
  // After a lost reply, "Cancel" would claim that nothing has happened.
  const mayBeDone = dialog.write?.failure?.isRefusal === false;
  return (
    <ConfirmDialog {...dialog} dismissLabel={t(mayBeDone ? 'map.close' : 'settings.cancel')}>
      {children}
      <NeedsConnection />
    </ConfirmDialog>
  );
}
