import type { Category } from '@recycling/contract';

import { joinCategories, splitCategories } from './categoryList';

interface BagCount {
  disposalCount: number;
  categoriesSeen: string;
}

export function countBag({ disposalCount, categoriesSeen }: BagCount, category: Category): BagCount {
  return {
    disposalCount: disposalCount + 1,
    categoriesSeen: joinCategories([...splitCategories(categoriesSeen), category]),
  };
}

interface BadgeProgress {
  disposals: number;
  categories: number;
  streak: number;
}

export function badgeProgress(household: BagCount & { bestStreakWeeks: number }): BadgeProgress {
  const { disposalCount, categoriesSeen, bestStreakWeeks } = household;
  return { disposals: disposalCount, categories: splitCategories(categoriesSeen).length, streak: bestStreakWeeks };
}

/** A rule looks like `disposals>=10`. One in any other format is never met. */
export function parseBadgeRule(rule: string): { measure: keyof BadgeProgress; least: number } | undefined {
  const [, measure, least] = /^(disposals|categories|streak) *>= *(\d+)$/.exec(rule) ?? [];
  return measure === undefined ? undefined : { measure: measure as keyof BadgeProgress, least: Number(least) };
}

export function meetsBadgeRule(rule: string, progress: BadgeProgress): boolean {
  const goal = parseBadgeRule(rule);
  return goal !== undefined && progress[goal.measure] >= goal.least;
}
