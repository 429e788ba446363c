import type { Account } from '@recycling/contract';
import { type ReactNode, useState } from 'react';

import { isNameTaken } from '@/rules/members';

import { RenameDialog } from '../settings/RenameDialog';

/** Asks a member who shares a name for another: on joining or at a start, and so never over a QR code. */
export function NamesakePrompt({ account }: { account: Account }): ReactNode {
  const { id, displayName } = account.user;
  const [isAsking, setIsAsking] = useState(
    () => account.household?.ownerId !== id && isNameTaken(account, displayName),
  );
  return isAsking && <RenameDialog current={displayName} onClose={() => setIsAsking(false)} />;
}
