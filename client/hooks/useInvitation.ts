import { useEffect, useState } from 'react';

import { invitation } from '@/device/invitation';

/** `code` is the household code in the invitation link that was last opened, or empty. */
export function useInvitation(): { code: string; dismiss: () => void } {
  const [code, setCode] = useState(invitation.code);
  useEffect(() => invitation.subscribe(setCode), []);
  return {
    code,
    dismiss() {
      invitation.clear();
      setCode('');
    },
  };
}
