import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import { browserStorage } from './storage';

/** A form that was left unsaved. */
export interface Draft<Row = unknown, Values = unknown> {
  /** As it was when the form was opened. Undefined for a new one. */
  record?: Row;
  values: Values;
}

interface DraftStore {
  /** The `Idempotency-Key` of each write whose outcome is not known. */
  keys: Record<string, string | undefined>;
  drafts: Record<string, Draft | undefined>;
}

/** It lasts as long as the tab, so it outlives Back, a reload and an ended sign-in. */
export const useDraftStore = create<DraftStore>()(
  persist((): DraftStore => ({ keys: {}, drafts: {} }), {
    name: 'recycling-admin-unfinished',
    storage: browserStorage('sessionStorage'),
  }),
);

/** Undefined deletes the entry. */
export function setInDraftStore<Kind extends keyof DraftStore>(
  kind: Kind,
  name: string,
  value: DraftStore[Kind][string],
): void {
  useDraftStore.setState((kept) => ({ [kind]: { ...kept[kind], [name]: value } }));
}

// randomUUID is missing on plain http.
export const randomKey = (): string => crypto.getRandomValues(new Uint32Array(4)).join('-');
