import { displayNameSchema } from '@recycling/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Field } from '@/components/Field';
import { WriteDialog } from '@/components/WriteDialog';
import { useField } from '@/hooks/useField';
import { useRead } from '@/hooks/useRead';
import { useWrite } from '@/hooks/useWrite';
import { isNameTaken } from '@/rules/members';
import { accountQuery } from '@/services/accountService';
import { renameUser } from '@/services/profileService';

export function RenameDialog({ current, onClose }: { current: string; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { data: account } = useRead(accountQuery);
  const isFree = (name: string): boolean => !account || !isNameTaken(account, name);
  const renaming = useWrite(renameUser);
  const explain = (typed: string): string => t(isFree(typed) ? 'settings.nameInvalid' : 'household.nameTaken');
  const name = useField(displayNameSchema.refine(isFree), explain, current);
  const save = (): void => name.submit((value) => renaming.run(value, onClose));
  return (
    <WriteDialog
      title={t('settings.rename')}
      message={isFree(current) ? t('settings.renameHint') : t('household.namesake', { name: current })}
      confirmLabel={t('settings.save')}
      write={renaming}
      onConfirm={save}
      onDismiss={onClose}
    >
      <Field {...name.props} label={t('settings.name')} icon="person-outline" onSubmitEditing={save} />
    </WriteDialog>
  );
}
