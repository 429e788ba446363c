import { create } from 'zustand';

/** The code that Code view has on the screen. No toast or banner may cover it. */
export const useShownCode = create<{ id?: string }>(() => ({}));
