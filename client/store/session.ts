import * as z from 'zod';
import { create } from 'zustand';

import { readStored, writeStored } from '@/device/storedJson';
import { secureStorage } from '@/device/secureStorage';

const sessionSchema = z.object({ token: z.string(), userId: z.string() }).nullable();
type Session = z.infer<typeof sessionSchema>;

export const useSession = create<{ session: Session }>(() => ({
  session: readStored(secureStorage, 'session', sessionSchema) ?? null,
}));

export function setSession(session: Session): void {
  writeStored(secureStorage, 'session', session);
  useSession.setState({ session });
}
