import type { Household } from '@recycling/contract';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MutationDialog } from '@/components/MutationDialog';
import { showToast } from '@/device/toast';
import { useApiMutation } from '@/hooks/useApiMutation';
import {
  deleteHousehold,
  handOverHousehold,
  leaveHousehold,
  regenerateJoinCode,
  removeMember,
} from '@/services/households';

import { HeirChoice } from './HeirChoice';

export type Member = Household['members'][number];

interface Props {
  household: Household;
  onClose: () => void;
}

/**
 * Closes a dialog once the household shows its change, even if the response was lost. `outcome` is the toast's text.
 */
function useCloseOn(outcome: string | undefined, onClose: () => void): void {
  useEffect(() => {
    if (outcome === undefined) return;
    showToast(outcome);
    onClose();
  }, [outcome, onClose]);
}

export function RegenerateDialog({ household, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const regeneration = useApiMutation(regenerateJoinCode);
  const [joinCode] = useState(household.joinCode);
  useCloseOn(
    household.joinCode === joinCode ? undefined : t('household.regenerated', { code: household.joinCode }),
    onClose,
  );
  return (
    <MutationDialog
      title={t('household.regenerateQuestion')}
      message={t('household.regenerateWarning', { code: joinCode })}
      confirmLabel={t('household.regenerate')}
      write={regeneration}
      onConfirm={() => regeneration.run({ id: household.id, joinCode })}
      onDismiss={onClose}
    />
  );
}

export function RemoveDialog({ household, member, onClose }: Props & { member: Member }): ReactElement {
  const { t } = useTranslation();
  const removal = useApiMutation(removeMember);
  const isMember = household.members.some(({ id }) => id === member.id);
  useCloseOn(isMember ? undefined : t('household.removed', { name: member.displayName }), onClose);
  return (
    <MutationDialog
      isDestructive
      title={t('household.removeQuestion', { name: member.displayName })}
      message={t('household.removeWarning')}
      confirmLabel={t('household.remove')}
      write={removal}
      onConfirm={() => removal.run({ id: household.id, userId: member.id })}
      onDismiss={onClose}
    />
  );
}

export function HandOverDialog({ household, others, onClose }: Props & { others: Member[] }): ReactElement {
  const { t } = useTranslation();
  const handOver = useApiMutation(handOverHousehold);
  const [chosenId, setChosenId] = useState<string>();
  const heir = others.find(({ id }) => id === chosenId);
  const newOwner = others.find(({ id }) => id === household.ownerId);
  useCloseOn(newOwner && t('household.handedOver', { name: newOwner.displayName }), onClose);
  return (
    <MutationDialog
      title={t('household.handOverQuestion')}
      message={t('household.handOverWarning')}
      confirmLabel={heir ? t('household.handOverTo', { name: heir.displayName }) : t('household.chooseHeir')}
      write={handOver}
      onConfirm={heir && (() => handOver.run({ id: household.id, userId: heir.id }))}
      onDismiss={onClose}
    >
      <HeirChoice
        options={others.map(({ id, displayName }) => ({ value: id, label: displayName }))}
        chosen={chosenId}
        onChoose={setChosenId}
      />
    </MutationDialog>
  );
}

const exits: Record<'leave' | 'delete', typeof leaveHousehold> = {
  leave: leaveHousehold,
  delete: ({ id }) => deleteHousehold(id),
};

type ExitProps = Props & { exit: keyof typeof exits; userId: string };

export function ExitDialog({ household: { id, name }, exit, userId, onClose }: ExitProps): ReactElement {
  const { t } = useTranslation();
  const exiting = useApiMutation(exits[exit]);
  return (
    <MutationDialog
      isDestructive
      title={t(`household.${exit}Question`, { name })}
      message={t(`household.${exit}Warning`)}
      confirmLabel={t(`household.${exit}`)}
      write={exiting}
      onConfirm={() => exiting.run({ id, userId })}
      onDismiss={onClose}
    />
  );
}
