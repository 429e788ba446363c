import { create } from 'zustand';

/** The code on the code screen. No toast or banner may cover it. */
export const useShownCode = create<{ id?: string }>(() => ({}));
