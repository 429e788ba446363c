import { displayNameSchema } from '@recycling/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Field } from '@/components/Field';
import { MutationDialog } from '@/components/MutationDialog';
import { useField } from '@/hooks/useField';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useApiMutation } from '@/hooks/useApiMutation';
import { isNameTaken } from '@/rules/members';
import { accountQuery } from '@/services/accounts';
import { renameUser } from '@/services/profile';

export function RenameDialog({ current, onClose }: { current: string; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { data: account } = useApiQuery(accountQuery);
  const isFree = (name: string): boolean => !account || !isNameTaken(account, name);
  const renaming = useApiMutation(renameUser);
  const explain = (typed: string): string => t(isFree(typed) ? 'settings.nameInvalid' : 'household.nameTaken');
  const name = useField(displayNameSchema.refine(isFree), explain, current);
  const save = (): void => name.submit((value) => renaming.run(value, onClose));
  return (
    <MutationDialog
      title={t('settings.rename')}
      message={t('settings.renameHint')}
      confirmLabel={t('settings.save')}
      write={renaming}
      onConfirm={save}
      onDismiss={onClose}
    >
      <Field {...name.props} label={t('settings.name')} icon="person-outline" onSubmitEditing={save} />
    </MutationDialog>
  );
}
