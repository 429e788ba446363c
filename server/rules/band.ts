import type { Band } from '@recycling/contract';

import { dayMs } from './time';

export const bandWindowMs = 28 * dayMs;

/** With fewer households than this, real percentiles would reveal a neighbour's figures. */
const minHouseholds = 10;
const smallCityThresholds = { p33: 2, p66: 5 };

/** How many households made each number of disposals, in rising order of disposals. */
export type Histogram = { disposals: number; households: number }[];

export interface CitySummary {
  households: number;
  avgDisposals: number;
  p33: number;
  p66: number;
}

function disposalsAtRank(histogram: Histogram, rank: number): number {
  let passed = 0;
  return histogram.find(({ households }) => (passed += households) > rank)?.disposals ?? 0;
}

/** Interpolates between the two nearest households, as a spreadsheet's PERCENTILE does. */
function percentile(histogram: Histogram, households: number, percent: number): number {
  const rank = (Math.max(households - 1, 0) * percent) / 100;
  const below = disposalsAtRank(histogram, Math.floor(rank));
  return below + (disposalsAtRank(histogram, Math.ceil(rank)) - below) * (rank % 1);
}

export function summariseCity(histogram: Histogram): CitySummary {
  const households = histogram.reduce((sum, bar) => sum + bar.households, 0);
  const disposals = histogram.reduce((sum, bar) => sum + bar.households * bar.disposals, 0);
  return {
    households,
    avgDisposals: households === 0 ? 0 : disposals / households,
    p33: percentile(histogram, households, 33),
    p66: percentile(histogram, households, 66),
  };
}

export function pickBand(disposals: number, city: CitySummary | undefined): Band {
  const { p33, p66 } = city && city.households >= minHouseholds ? city : smallCityThresholds;
  if (disposals < p33) return 'getting_started';
  return disposals > p66 ? 'leading' : 'on_par';
}
