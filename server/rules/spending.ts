import { bagsMissing, spendingFactor } from '@recycling/contract';

import { Refusal } from '../refusal';

interface Earnings {
  points: number;
  lifetimePoints: number;
  bagPoints: number;
}

/** Partners pay for rewards, so other points buy only as much again as bags have earned. */
export function spendingRoom({ points, lifetimePoints, bagPoints }: Earnings): {
  spendable: number;
  overspent: number;
} {
  const left = spendingFactor * bagPoints - (lifetimePoints - points);
  return { spendable: Math.max(left, 0), overspent: Math.max(-left, 0) };
}

export function requireMeans(household: Earnings, cost: number): void {
  if (household.points < cost) {
    throw new Refusal('insufficient_points', `This costs ${cost} points, and the household has ${household.points}.`);
  }
  const missing = bagsMissing(cost, spendingRoom(household));
  if (missing > 0) {
    throw new Refusal(
      'bags_needed',
      `A household may spend twice what its bags have earned. Bags missing: ${missing}.`,
    );
  }
}
