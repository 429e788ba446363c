import { calls } from '@recycling/contract';

import { send } from '@/api/http';
import { cacheStorage } from '@/device/cacheStorage';

import { createOutbox } from './outbox';
import { storageKey } from './queryClient';

/** The ids of bins that did not work, until the city has been told. */
export const binProblemOutbox = createOutbox(
  cacheStorage,
  () => storageKey(['household', 'binProblems']),
  (id) => send(calls.reportBinProblem, { params: { id } }),
);
