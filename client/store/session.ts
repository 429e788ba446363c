import * as z from 'zod';
import { create } from 'zustand';

import { keep, readKept } from '@/device/keptValue';
import { vault } from '@/device/vault';

const sessionSchema = z.object({ token: z.string(), userId: z.string() }).nullable();
type Session = z.infer<typeof sessionSchema>;

export const useSession = create<{ session: Session }>(() => ({
  session: readKept(vault, 'session', sessionSchema) ?? null,
}));

export function setSession(session: Session): void {
  keep(vault, 'session', session);
  useSession.setState({ session });
}
