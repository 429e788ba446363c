import * as z from 'zod';
import { create } from 'zustand';

import { readStored, writeStored } from '@/device/storedJson';
import { secureStorage } from '@/device/secureStorage';

const sessionSchema = z.object({ token: z.string(), userId: z.string() }).nullable();
type Session = z.infer<typeof sessionSchema>;

/** `wasRevoked` if the server ended the last session, and not the user on this phone. */
export const useSession = create<{ session: Session; wasRevoked?: boolean }>(() => ({
  session: readStored(secureStorage, 'session', sessionSchema) ?? null,
}));

export function setSession(session: Session, { wasRevoked = false } = {}): void {
  writeStored(secureStorage, 'session', session);
  useSession.setState({ session, wasRevoked });
}
