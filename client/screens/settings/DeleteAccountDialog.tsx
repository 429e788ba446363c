import type { Account } from '@recycling/contract';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chips } from '@/components/Chips';
import { Notice } from '@/components/Notice';
import { WriteDialog } from '@/components/WriteDialog';
import { useWrite } from '@/hooks/useWrite';
import { deleteAccount } from '@/services/profileService';

const forEveryone = 'everyone';

export function DeleteAccountDialog({ account, onClose }: { account: Account; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const deletion = useWrite(deleteAccount);
  const [choice, setChoice] = useState<string>();
  const { user, household } = account;
  const isOwner = household?.ownerId === user.id;
  const others = isOwner ? household.members.filter(({ id }) => id !== user.id) : [];
  const deleteHousehold = others.length > 0 && choice === forEveryone;
  const heir = deleteHousehold ? undefined : (others.find(({ id }) => id === choice) ?? others[0]);
  const standing = !household ? 'none' : !isOwner ? 'member' : others.length > 0 ? 'owner' : 'alone';

  const options = [
    ...others.map(({ id, displayName }) => ({ value: id, label: t('household.handOverTo', { name: displayName }) })),
    { value: forEveryone, label: t('settings.deleteForEveryone') },
  ];
  return (
    <WriteDialog
      isDestructive
      title={t('settings.deleteQuestion')}
      message={t(`settings.deleteWarning.${standing}`)}
      confirmLabel={t('settings.delete')}
      write={deletion}
      onConfirm={() =>
        deletion.run({ deleteHousehold, heir: heir && household ? { id: household.id, userId: heir.id } : undefined })
      }
      onDismiss={onClose}
    >
      {standing === 'owner' && (
        <Chips label={t('household.title')} options={options} value={heir?.id ?? forEveryone} onChange={setChoice} />
      )}
      {deleteHousehold && <Notice tone="warning" text={t('household.deleteWarning')} />}
    </WriteDialog>
  );
}
