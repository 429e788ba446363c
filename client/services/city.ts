import { calls } from '@recycling/contract';

import { cachedCall } from './cachedQuery';

const minuteMs = 60_000;

export const cityQuery = {
  ...cachedCall(['city', 'place'], calls.readCity, {}),
  staleTime: 60 * minuteMs,
};

export const binsQuery = {
  ...cachedCall(['city', 'bins'], calls.listBins, {}),
  staleTime: minuteMs,
};

export const guideQuery = {
  ...cachedCall(['city', 'guide'], calls.listGuide, {}),
  staleTime: 60 * minuteMs,
};
