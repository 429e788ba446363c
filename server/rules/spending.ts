import { bagsMissing, spendingFactor } from '@recycling/contract';

import { ApiError } from '../lib/apiError';

interface Earnings {
  points: number;
  lifetimePoints: number;
  bagPoints: number;
}

/** Partners pay for rewards, so a household may spend at most `spendingFactor` times what its bags have earned. */
export function spendablePoints({ points, lifetimePoints, bagPoints }: Earnings): {
  spendable: number;
  overspent: number;
} {
  const left = spendingFactor * bagPoints - (lifetimePoints - points);
  return { spendable: Math.max(left, 0), overspent: Math.max(-left, 0) };
}

export function requireSpendable(household: Earnings, cost: number): void {
  if (household.points < cost) {
    throw new ApiError('insufficient_points', `This costs ${cost} points, and the household has ${household.points}.`);
  }
  const missing = bagsMissing(cost, spendablePoints(household));
  if (missing > 0) {
    throw new ApiError(
      'bags_needed',
      `A household may spend twice what its bags have earned. Bags missing: ${missing}.`,
    );
  }
}
