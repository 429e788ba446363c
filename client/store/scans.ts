import type { HubArgument } from '@recycling/contract';
import { create } from 'zustand';

export type Refusal = HubArgument<'codeRejected'>;

interface Scans {
  /** The code that Code view has on the screen. */
  shownCodeId: string | null;
  /** The latest refusal by a bin. */
  refusal: Refusal | null;
}

export const useScans = create<Scans>(() => ({ shownCodeId: null, refusal: null }));
