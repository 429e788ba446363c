import type { Account } from '@recycling/contract';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/Notice';
import { MutationDialog } from '@/components/MutationDialog';
import { useApiMutation } from '@/hooks/useApiMutation';
import { deleteAccount } from '@/services/profile';

import { HeirChoice } from '../households/HeirChoice';

const forEveryone = 'everyone';

export function DeleteAccountDialog({ account, onClose }: { account: Account; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const deletion = useApiMutation(deleteAccount);
  const [choice, setChoice] = useState<string>();
  const { user, household } = account;
  const isOwner = household?.ownerId === user.id;
  const others = isOwner ? household.members.filter(({ id }) => id !== user.id) : [];
  // An owner whose chosen heir has left must choose again, even with nobody else there.
  const mustChoose = isOwner && (others.length > 0 || choice !== undefined);
  const deleteHousehold = mustChoose && choice === forEveryone;
  const heir = others.find(({ id }) => id === choice)?.id;
  const isSettled = !mustChoose || deleteHousehold || heir !== undefined;
  const standing = !household ? 'none' : !isOwner ? 'member' : mustChoose ? 'owner' : 'alone';

  const options = [
    ...others.map(({ id, displayName }) => ({ value: id, label: t('household.handOverTo', { name: displayName }) })),
    { value: forEveryone, label: t('settings.deleteForEveryone') },
  ];
  return (
    <MutationDialog
      isDestructive
      title={t('settings.deleteQuestion')}
      message={t(`settings.deleteWarning.${standing}`)}
      confirmLabel={t('settings.delete')}
      write={deletion}
      onConfirm={isSettled ? () => deletion.run({ deleteHousehold, heir }) : undefined}
      onDismiss={onClose}
    >
      {mustChoose && <HeirChoice options={options} chosen={choice} onChoose={setChoice} />}
      {deleteHousehold && <Notice tone="warning" text={t('household.deleteWarning')} />}
    </MutationDialog>
  );
}
