import type { calls, DisposalCode } from '@recycling/contract';

import type { Queries } from '../database/database';
import { listBadges } from '../models/badges';
import { addCode, closeCode, findCode, pageOfCodes, recentCodes } from '../models/codes';
import { changeHousehold } from '../models/households';
import { orNotFound, ApiError } from '../lib/apiError';
import { codeExpiresAt } from '../rules/codeExpiry';
import { checkCodeLimits, codeWindowMs } from '../rules/codeLimits';
import { newId, randomToken } from '../lib/secrets';
import type { Controller, RecordController } from './shared/controller';
import { householdChanged, requireNotPaused, writeAsMember } from './shared/membership';
import { codeView, pageView } from './shared/views';

async function loadCode(db: Queries, householdId: string, id: string, now: number): Promise<DisposalCode> {
  const row = orNotFound(await findCode(db, { householdId, id }), 'code');
  return codeView(row, row.status === 'used' ? await listBadges(db, { householdId }) : [], now);
}

export const issueCode: RecordController<typeof calls.issueCode> = {
  keyScope: () => 'code',
  async create({ clock, settings }, { caller, body: { category } }, { tx, household, publish }) {
    const householdId = household.id;
    const now = clock();
    requireNotPaused(household);
    const recent = await recentCodes(tx, { householdId, since: now - codeWindowMs + 1 });
    if (checkCodeLimits(recent, settings, now).isNearLimit)
      await changeHousehold(tx, householdId, { nearLimitAt: now });

    const id = newId();
    await addCode(tx, {
      id,
      householdId,
      createdBy: caller.user.id,
      category,
      token: randomToken(category),
      status: 'active',
      createdAt: now,
      expiresAt: codeExpiresAt(now),
    });
    publish(householdChanged(householdId));
    return id;
  },
  load: ({ clock }, { caller }, db, id) => loadCode(db, caller.householdId, id, clock()),
};

export const listCodes: Controller<'listCodes'> = async ({ database, clock }, { caller: { householdId }, query }) => {
  const now = clock();
  const page = await pageOfCodes(database.read, householdId, query, now);
  const badges = await listBadges(database.read, { householdId });
  return pageView(page, (row) => codeView(row, badges, now));
};

export const readCode: Controller<'readCode'> = ({ database, clock }, { caller, params }) =>
  loadCode(database.read, caller.householdId, params.id, clock());

export const cancelCode: Controller<'cancelCode'> = (context, { caller, params }) =>
  writeAsMember(context, caller, async (tx, household, publish) => {
    const code = await loadCode(tx, household.id, params.id, context.clock());
    if (code.status === 'used') throw new ApiError('code_used', 'A bin has confirmed this code already.');
    if (code.status === 'expired') throw new ApiError('code_expired', 'This code has expired.');
    if (code.status === 'active') {
      await closeCode(tx, { id: code.id, status: 'cancelled' });
      publish(householdChanged(household.id));
    }
    return { ...code, status: 'cancelled' };
  });
