import { useState } from 'react';

import { type Draft, setInDraftStore, useDraftStore } from '../api/drafts';
import { useStaff } from './useStaff';

export interface DraftHandle<Row, Values> {
  name: string;
  /** What was there when the component mounted. */
  restored: Draft<Row, Values> | undefined;
  /** Undefined means that the form has no changes. */
  save(draft: Draft<Row, Values> | undefined): void;
  discard(): void;
}

/** The unsaved form of an area. Another user who signs in at this tab does not see it. */
export function useDraft<Row, Values>(area: string): DraftHandle<Row, Values> {
  const name = `${useStaff()?.email} ${area}`;
  const [restored] = useState(() => useDraftStore.getState().drafts[name] as Draft<Row, Values> | undefined);
  return {
    name,
    restored,
    save: (draft) => setInDraftStore('drafts', name, draft),
    discard() {
      setInDraftStore('drafts', name, undefined);
      setInDraftStore('keys', name, undefined);
    },
  };
}
