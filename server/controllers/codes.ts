import type { calls, Category, DisposalCode } from '@recycling/contract';

import type { Queries } from '../database/database';
import type { UserRow } from '../database/tables';
import type { Context } from '../lib/context';
import { listBadges } from '../models/badges';
import { addCode, closeCode, findCode, pageOfCodes, recentCodes, saveMarks } from '../models/codes';
import { changeHousehold } from '../models/households';
import { orNotFound, ApiError } from '../lib/apiError';
import { codeExpiresAt } from '../rules/codeExpiry';
import { checkCodeLimits, codeWindowMs } from '../rules/codeLimits';
import { newId, randomToken } from '../lib/secrets';
import type { Controller, HouseholdWrite, RecordController } from './shared/controller';
import { consumeHouseholdLimit } from './shared/mailboxes';
import { householdChanged, requireNotPaused, writeAsMember } from './shared/membership';
import { codeView, pageView } from './shared/views';

async function loadCode(db: Queries, householdId: string, id: string, now: number): Promise<DisposalCode> {
  const row = orNotFound(await findCode(db, { householdId, id }), 'code');
  return codeView(row, row.status === 'used' ? await listBadges(db, { householdId }) : [], now);
}

/** Returns the new codes' ids, in the order of `categories`. */
async function createCodes(
  context: Context,
  { tx, household, publish }: HouseholdWrite,
  { id: createdBy, email }: UserRow,
  categories: Category[],
): Promise<string[]> {
  const householdId = household.id;
  const now = context.clock();
  requireNotPaused(household);
  await consumeHouseholdLimit(context, tx, email, householdId);
  const recent = await recentCodes(tx, { householdId, since: now - codeWindowMs + 1 });
  const { isNearLimit } = checkCodeLimits(recent, categories.length, context.settings, now);
  if (isNearLimit) await changeHousehold(tx, householdId, { nearLimitAt: now });

  const shared = { householdId, createdBy, status: 'active', createdAt: now, expiresAt: codeExpiresAt(now) } as const;
  const codes = categories.map((category) => ({ id: newId(), category, token: randomToken(category), ...shared }));
  for (const code of codes) await addCode(tx, code);
  publish(householdChanged(householdId));
  return codes.map(({ id }) => id);
}

export const issueCode: RecordController<typeof calls.issueCode> = {
  keyScope: () => 'code',
  create: async (context, { caller, body }, write) =>
    (await createCodes(context, write, caller.user, [body.category]))[0] as string,
  load: ({ clock }, { caller }, db, id) => loadCode(db, caller.householdId, id, clock()),
};

export const issueCodes: RecordController<typeof calls.issueCodes, string[]> = {
  keyScope: () => 'codes',
  create: (context, { caller, body }, write) => createCodes(context, write, caller.user, body.categories),
  load: async ({ clock }, { caller }, db, ids) => ({
    items: await Promise.all(ids.map((id) => loadCode(db, caller.householdId, id, clock()))),
  }),
};

export const listCodes: Controller<'listCodes'> = async ({ database, clock }, { caller: { householdId }, query }) => {
  const now = clock();
  const page = await pageOfCodes(database.read, householdId, query, now);
  const badges = await listBadges(database.read, { householdId });
  return pageView(page, (row) => codeView(row, badges, now));
};

export const readCode: Controller<'readCode'> = ({ database, clock }, { caller, params }) =>
  loadCode(database.read, caller.householdId, params.id, clock());

export const markCode: Controller<'markCode'> = (context, { caller, params: { id }, body }) =>
  writeAsMember(context, caller, async (tx, { id: householdId }, publish) => {
    const code = orNotFound(await findCode(tx, { householdId, id }), 'code');
    // Uses the stored status, since a code past its expiry may still be credited, and the mark may arrive late.
    if (code.status === 'active') {
      await saveMarks(tx, id, {
        bagIn: Number(body.bagIn ?? code.bagIn),
        printed: Number(body.printed ?? code.printed),
        passedAt: body.bagIn === false ? null : code.passedAt,
      });
      publish(householdChanged(householdId));
    }
    return loadCode(tx, householdId, id, context.clock());
  });

export const cancelCode: Controller<'cancelCode'> = (context, { caller, params }) =>
  writeAsMember(context, caller, async (tx, household, publish) => {
    const code = await loadCode(tx, household.id, params.id, context.clock());
    if (code.status === 'used') throw new ApiError('code_used', 'A bin has confirmed this code already.');
    if (code.status === 'expired') throw new ApiError('code_expired', 'This code has expired.');
    if (code.status === 'active') {
      if (code.bagIn) throw new ApiError('bag_is_in', 'A member says that its bag is in a bin. Clear that mark first.');
      await closeCode(tx, { id: code.id, status: 'cancelled' });
      publish(householdChanged(household.id));
    }
    return { ...code, status: 'cancelled' };
  });
