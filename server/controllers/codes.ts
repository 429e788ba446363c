import type { DisposalCode } from '@recycling/contract';

import type { Queries } from '../database/database';
import { listBadges } from '../models/badges';
import { addCode, closeCode, findCode, pageOfCodes, recentCodes } from '../models/codes';
import { changeHousehold } from '../models/households';
import { orNotFound, ApiError } from '../lib/apiError';
import { codeExpiresAt } from '../rules/codeExpiry';
import { checkCodeLimits, codeWindowMs } from '../rules/codeLimits';
import { newId, randomToken } from '../lib/secrets';
import type { Controller } from './shared/controller';
import { createOnce } from './shared/idempotency';
import { householdChanged, requireNotPaused, writeAsMember } from './shared/membership';
import { codeView, pageView } from './shared/views';

async function loadCode(db: Queries, householdId: string, id: string, now: number): Promise<DisposalCode> {
  const row = orNotFound(await findCode(db, { householdId, id }), 'code');
  return codeView(row, row.status === 'used' ? await listBadges(db, { householdId }) : [], now);
}

export const issueCode: Controller<'issueCode'> = (context, request) =>
  writeAsMember(context, request.caller, async (tx, household, publish) => {
    const householdId = household.id;
    const now = context.clock();
    const codeId = await createOnce(tx, request, 'code', now, async () => {
      requireNotPaused(household);
      const recent = await recentCodes(tx, { householdId, since: now - codeWindowMs + 1 });
      if (checkCodeLimits(recent, context.settings, now).isNearLimit)
        await changeHousehold(tx, householdId, { nearLimitAt: now });

      const id = newId();
      await addCode(tx, {
        id,
        householdId,
        createdBy: request.caller.user.id,
        category: request.body.category,
        token: randomToken(request.body.category),
        status: 'active',
        createdAt: now,
        expiresAt: codeExpiresAt(now),
      });
      publish(householdChanged(householdId));
      return id;
    });
    return loadCode(tx, householdId, codeId, now);
  });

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
