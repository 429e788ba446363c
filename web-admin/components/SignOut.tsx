import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MdLogout } from 'react-icons/md';

import { signOut } from '../api/signOut';
import { useStaff } from '../hooks/useStaff';

export function SignOut(): ReactElement | null {
  const { t } = useTranslation();
  const staff = useStaff();
  if (!staff) return null;
  return (
    <div className="sign-out">
      <small>{staff.email}</small>
      <button type="button" onClick={signOut}>
        <MdLogout aria-hidden /> {t('common.signOut')}
      </button>
    </div>
  );
}
