import { type Account, displayNameSchema } from '@recycling/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Field } from '@/components/Field';
import { MutationDialog } from '@/components/MutationDialog';
import { useField } from '@/hooks/useField';
import { useApiMutation } from '@/hooks/useApiMutation';
import { isNameTaken } from '@/rules/members';
import { renameUser } from '@/services/profile';

export function RenameDialog({ account, onClose }: { account: Account; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const isFree = (name: string): boolean => !isNameTaken(account, name);
  const renaming = useApiMutation(renameUser);
  const explain = (typed: string): string => t(isFree(typed) ? 'settings.nameInvalid' : 'household.nameTaken');
  const name = useField(displayNameSchema.refine(isFree), explain, account.user.displayName);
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
