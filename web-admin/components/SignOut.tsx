import { adminCalls } from '@recycling/contract/admin';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MdLogout } from 'react-icons/md';

import { ask } from '../api/http';
import { useSession } from '../api/session';
import { useStaff } from '../hooks/useStaff';

/** The browser forgets the token even if the server cannot be told. */
function signOut(): void {
  ask(adminCalls.signOutStaff, {}).catch(() => undefined);
  useSession.setState({ token: null });
}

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
