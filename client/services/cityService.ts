import { calls } from '@recycling/contract';

import { send } from '@/api/http';

import { cachedQuery } from './cachedQuery';

const minuteMs = 60_000;

export const cityQuery = {
  ...cachedQuery(['city', 'place'], calls.readCity.reply, () => send(calls.readCity, {})),
  staleTime: 60 * minuteMs,
};

export const binsQuery = {
  ...cachedQuery(['city', 'bins'], calls.listBins.reply, () => send(calls.listBins, {})),
  staleTime: minuteMs,
};

export const guideQuery = {
  ...cachedQuery(['city', 'guide'], calls.listGuide.reply, () => send(calls.listGuide, {})),
  staleTime: 60 * minuteMs,
};
