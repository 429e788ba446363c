import { flagRules } from '@recycling/contract/admin';

import { groupBy, sumOf } from './collections';
import { minuteMs } from './time';

export interface FirstBag {
  householdId: string;
  binId: string;
  at: number;
}

export interface LightBag extends FirstBag {
  day: string;
  grams: number;
}

export interface BinDay {
  binId: string;
  day: string;
  bags: number;
  grams: number;
}

/** If more households than this have had nothing but light bags at a bin, its scale has broken. */
const maxAtWorkingScale = 2;

/** Those of one bin's light bags that its scale does not explain. */
function unexplained(light: LightBag[], days: BinDay[]): (LightBag & { usualGrams: number })[] {
  const lightOn = groupBy(light, ({ day }) => day);
  const weighed = days
    .map(({ day, bags, grams }) => {
      const own = lightOn.get(day) ?? [];
      return { day, bags: bags - own.length, grams: grams - sumOf(own, 'grams') };
    })
    .filter(({ bags, grams }) => bags > 0 && grams >= flagRules.lightGrams);
  const lastSound = weighed.at(-1)?.day;
  if (lastSound === undefined) return [];

  const since = new Set(light.filter(({ day }) => day > lastSound).map(({ householdId }) => householdId));
  const usualGrams = Math.round(sumOf(weighed, 'grams') / sumOf(weighed, 'bags'));
  return light
    .filter(({ day }) => day <= lastSound || since.size <= maxAtWorkingScale)
    .map((bag) => ({ ...bag, usualGrams }));
}

type LightBagHousehold = FirstBag & { bags: number; heaviestGrams: number; usualGrams: number };

/** Households with several nearly weightless bags, each with its latest. Worst first. `days` must be sorted. */
export function findLightBagHouseholds(light: LightBag[], days: BinDay[]): LightBagHousehold[] {
  const daysOf = groupBy(days, ({ binId }) => binId);
  const suspect = [...groupBy(light, ({ binId }) => binId)]
    .flatMap(([binId, bags]) => unexplained(bags, daysOf.get(binId) ?? []))
    .sort((first, second) => second.at - first.at);
  return [...groupBy(suspect, ({ householdId }) => householdId).values()]
    .filter((bags) => bags.length >= flagRules.lightBags)
    .map((bags) => ({ ...bags[0], bags: bags.length, heaviestGrams: Math.max(...bags.map(({ grams }) => grams)) }))
    .sort((first, second) => second.bags - first.bags);
}

interface FirstBagCluster {
  binId: string;
  since: number;
  at: number;
  householdIds: string[];
}

/** Runs of first bags at one bin, from `bags` in order of bin and time. Runs that overlap are one. Largest first. */
export function findFirstBagClusters(bags: FirstBag[]): FirstBagCluster[] {
  const found: FirstBagCluster[] = [];
  let nextUnclaimed = 0;
  for (const [last, { binId, at }] of bags.entries()) {
    const first = last - flagRules.crowdHouseholds + 1;
    const opener = bags[first];
    if (opener?.binId !== binId || at - opener.at > flagRules.crowdMinutes * minuteMs) continue;
    if (first >= nextUnclaimed) found.push({ binId, since: opener.at, at, householdIds: [] });
    const crowd = found.at(-1) as FirstBagCluster;
    crowd.at = at;
    crowd.householdIds.push(...bags.slice(Math.max(first, nextUnclaimed), last + 1).map((bag) => bag.householdId));
    nextUnclaimed = last + 1;
  }
  return found.sort((first, second) => second.householdIds.length - first.householdIds.length);
}
