import { displayNameSchema } from '@recycling/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Field } from '@/components/Field';
import { WriteDialog } from '@/components/WriteDialog';
import { useField } from '@/hooks/useField';
import { useWrite } from '@/hooks/useWrite';
import { renameUser } from '@/services/profileService';

export function RenameDialog({ current, onClose }: { current: string; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const renaming = useWrite(renameUser);
  const name = useField(displayNameSchema, t('settings.nameInvalid'), current);
  const save = (): void => name.submit((value) => renaming.run(value, onClose));
  return (
    <WriteDialog
      title={t('settings.rename')}
      message={t('settings.renameHint')}
      confirmLabel={t('settings.save')}
      write={renaming}
      onConfirm={save}
      onDismiss={onClose}
    >
      <Field {...name.props} label={t('settings.name')} icon="person-outline" onSubmitEditing={save} />
    </WriteDialog>
  );
}
