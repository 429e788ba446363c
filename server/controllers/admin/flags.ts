import { type Flag, flagRules } from '@recycling/contract/admin';

import type { Settings } from '../../config/settings';
import type { Queries } from '../../database/database';
import {
  binsAmong,
  binsOfDeletedHouseholds,
  binsWithOldKeyTried,
  crowdedFirstBags,
  daysOfLightBins,
  householdsAmong,
  householdsNearLimit,
  lightBagsIn,
} from '../../models/admin/flags';
import { listBagTimes } from '../../models/disposals';
import { orNotFound } from '../../lib/apiError';
import { scaledWeeklyLimit } from '../../rules/codeLimits';
import { findFirstBagClusters, findLightBagHouseholds } from '../../rules/flags';
import { toCityDay, lastPeriod, periodOfDay } from '../../rules/periods';
import { dayMs, isoTime } from '../../rules/time';
import { householdSummaryView } from './views';

const maxNamed = 20;

function byId<Row extends { id: string }>(rows: Row[]): (id: string) => Row {
  const index = new Map(rows.map((row) => [row.id, row]));
  return (id) => orNotFound(index.get(id), 'record');
}

/** Suspicious activity, latest first. `db` must be one snapshot. */
export async function findFlags(db: Queries, settings: Settings, now: number): Promise<Flag[]> {
  const timeZone = settings.cityTimeZone;
  const week = lastPeriod(flagRules.days * dayMs, now);
  const days = { from: toCityDay(week.start, timeZone), to: toCityDay(week.end, timeZone) };
  // From a midnight, so that the bags and their bins' totals cover the same time.
  const period = { start: periodOfDay(days.from, timeZone).start, end: periodOfDay(days.to, timeZone).end };

  const light = (await lightBagsIn(db, period)).map((bag) => ({ ...bag, day: toCityDay(bag.at, timeZone) }));
  const withLightBags = findLightBagHouseholds(light, await daysOfLightBins(db, period, days)).slice(
    0,
    flagRules.mostOfAKind,
  );
  const clusters = findFirstBagClusters(await crowdedFirstBags(db, period)).slice(0, flagRules.mostOfAKind);
  const deleted = await binsOfDeletedHouseholds(db, days);
  const atLimit = [];
  for (const { id, at } of await householdsNearLimit(db, week)) {
    const start = at - flagRules.days * dayMs + 1;
    const bags = (await listBagTimes(db, { householdId: id, start, end: week.end })).length;
    // Zero means that all of its bags have been taken back.
    if (bags > 0) atLimit.push({ householdId: id, at, bags });
  }

  const named = clusters.flatMap(({ householdIds }) => householdIds.slice(0, maxNamed));
  const householdIds = [...named, ...[...withLightBags, ...atLimit].map(({ householdId }) => householdId)];
  const household = byId((await householdsAmong(db, householdIds)).map(householdSummaryView));
  const binIds = [...withLightBags, ...clusters, ...deleted].map(({ binId }) => binId);
  const bin = byId(await binsAmong(db, binIds));

  const flags: Flag[] = [
    ...withLightBags.map(({ householdId, binId, at, bags, heaviestGrams, usualGrams }): Flag => {
      const evidence = { household: household(householdId), bin: bin(binId), bags, heaviestGrams, usualGrams };
      return { kind: 'light_bags', id: `light ${householdId}`, at: isoTime(at), ...evidence };
    }),
    ...atLimit.map(({ householdId, at, bags }): Flag => {
      const evidence = { household: household(householdId), bags, limit: scaledWeeklyLimit(settings) };
      return { kind: 'weekly_limit', id: `limit ${householdId}`, at: isoTime(at), ...evidence };
    }),
    ...clusters.map(({ binId, since, at, householdIds: ids }): Flag => {
      const evidence = {
        bin: bin(binId),
        since: isoTime(since),
        count: ids.length,
        households: ids.slice(0, maxNamed).map(household),
      };
      return { kind: 'new_households', id: `new ${ids[0]}`, at: isoTime(at), ...evidence };
    }),
    ...deleted.map(({ binId, day, bags }): Flag => {
      const at = isoTime(periodOfDay(day, timeZone).start);
      return { kind: 'deleted_households', id: `deleted ${binId}`, at, bin: bin(binId), bags };
    }),
    ...(await binsWithOldKeyTried(db, week)).map(({ at, ...triedBin }): Flag => ({
      kind: 'replaced_key',
      id: `key ${triedBin.id}`,
      at: isoTime(at),
      bin: triedBin,
    })),
  ];
  return flags.sort((first, second) => second.at.localeCompare(first.at));
}
