import { create } from 'zustand';

/** The code that Code view has on the screen. */
export const useScans = create<{ shownCodeId: string | null }>(() => ({ shownCodeId: null }));
