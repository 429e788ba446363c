import type { Household } from '@recycling/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@/components/ConfirmDialog';
import { useInvitation } from '@/hooks/useInvitation';

/** Explains why an invitation does nothing for someone who has a household. */
export function InvitationDialog({ household: { name, joinCode } }: { household: Household }): ReactNode {
  const { t } = useTranslation();
  const { code, dismiss } = useInvitation();
  if (code === '') return null;
  return (
    <ConfirmDialog
      title={t('household.invited.title', { name })}
      message={code === joinCode ? t('household.invited.own') : t('household.invited.other', { code })}
      dismissLabel={t('map.close')}
      onDismiss={dismiss}
    />
  );
}
