import { useState } from 'react';

import { type Draft, keepUnfinished, useUnfinished } from '../api/unfinished';
import { useStaff } from './useStaff';

interface KeptDraft<Row, Values> {
  name: string;
  /** What was there when the component mounted. */
  left: Draft<Row, Values> | undefined;
  keep(draft: Draft<Row, Values>): void;
  discard(): void;
}

/** The unsaved form of an area. Whoever else signs in at this tab does not see it. */
export function useDraft<Row, Values>(area: string): KeptDraft<Row, Values> {
  const name = `${useStaff()?.email} ${area}`;
  const [left] = useState(() => useUnfinished.getState().drafts[name] as Draft<Row, Values> | undefined);
  return {
    name,
    left,
    keep: (draft) => keepUnfinished('drafts', name, draft),
    discard() {
      keepUnfinished('drafts', name, undefined);
      keepUnfinished('keys', name, undefined);
    },
  };
}
