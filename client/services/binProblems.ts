import { calls } from '@recycling/contract';

import { send } from '@/api/http';
import { cacheStorage } from '@/device/cacheStorage';

import { createOutbox } from './outbox';
import { storageKey } from './queryClient';

/** The ids of broken bins that have not been reported to the server yet. */
export const binProblemOutbox = createOutbox(
  cacheStorage,
  () => storageKey(['household', 'binProblems']),
  (id) => send(calls.reportBinProblem, { params: { id } }),
);
