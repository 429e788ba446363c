import { recordsOfHousehold, recordsOfUser } from '../models/accountExport';
import { privacyPage } from '../pages/privacyPage';
import { exportLimits } from '../rules/rateLimits';
import { isoTime } from '../rules/time';
import { checkRateLimits, consumeRateLimits } from './shared/rateLimits';
import type { Controller } from './shared/controller';

export const readPrivacy: Controller<'readPrivacy'> = async ({ settings }, { query, language }) => ({
  type: 'text/html',
  content: [Buffer.from(privacyPage(query.language ?? language, settings))],
});

const withIsoTimes = (name: string, value: unknown): unknown =>
  typeof value === 'number' && /^at$|At$/.test(name) ? isoTime(value) : value;

export const exportAccount: Controller<'exportAccount'> = async (
  { database, clock, settings },
  { caller: { user } },
) => {
  const rateLimits = exportLimits(user.id, settings.rateLimitFactor);
  const refusal = await checkRateLimits(database.read, rateLimits, clock());
  if (refusal) throw refusal;
  await database.write((tx) => consumeRateLimits(tx, rateLimits, clock()));

  const records = await database.report(async (db) => ({
    exportedAt: clock(),
    user: { ...user, ...(await recordsOfUser(db, user)) },
    household: (user.householdId && (await recordsOfHousehold(db, user.householdId))) ?? null,
  }));
  return JSON.parse(JSON.stringify(records, withIsoTimes));
};
