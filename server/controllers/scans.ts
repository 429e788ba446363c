import type { Category, ScanResult } from '@recycling/contract';

import type { Context } from '../context';
import type { Announce, Queries } from '../database/database';
import type { HouseholdRow, ScanRow } from '../database/tables';
import { closeCode, findCodeByToken } from '../models/codes';
import { findDisposal } from '../models/disposals';
import { lockHouseholdOfToken } from '../models/households';
import { logScan } from '../models/scans';
import { Refusal } from '../refusal';
import { splitCategories } from '../rules/categoryList';
import { believableWeight, isToken, judgeScan } from '../rules/scan';
import { weekOf } from '../rules/weeks';
import { newId } from '../secrets';
import { noteScanFrom, requireOwnBin } from './bins';
import type { Callers } from './shared/callers';
import type { Controller } from './shared/controller';
import { creditDisposal } from './shared/credit';

interface ScanRequest {
  caller: Callers['bin'];
  body: { token: string; binId: string; category?: Category | null; scanId?: string | null };
}

interface Verdict {
  result: ScanResult;
  category: Category;
  sameScan: boolean;
}

interface Accepted {
  household: HouseholdRow;
  codeId: string;
  category: Category;
  now: number;
}

async function isSameScan(tx: Queries, codeId: string, { caller, body }: ScanRequest): Promise<boolean> {
  if (!body.scanId) return false;
  const disposal = await findDisposal(tx, { codeId });
  return disposal?.binId === caller.id && disposal.scanId === body.scanId;
}

/** Judges and logs a scan in one transaction, in which `onAccepted` runs too if the answer is ok. */
async function receiveScan(
  { database, clock }: Context,
  kind: ScanRow['kind'],
  request: ScanRequest,
  onAccepted?: (tx: Queries, accepted: Accepted, announce: Announce) => Promise<void>,
): Promise<Verdict> {
  const { caller: bin, body } = request;
  const { token } = body;
  requireOwnBin(bin, body.binId);

  const verdict = await database.write(async (tx, announce) => {
    const household = isToken(token) ? await lockHouseholdOfToken(tx, { token }) : undefined;
    // Read under the lock, so that a scan or cancel that came first shows.
    const code = household && (await findCodeByToken(tx, { token }));
    const now = clock();
    const result = code ? judgeScan(code, splitCategories(bin.categories), body.category, now) : 'unknown_token';
    await noteScanFrom(tx, bin, now);
    await logScan(tx, { id: newId(), at: now, binId: bin.id, kind, result, codeId: code?.id ?? null });
    // Returned rather than thrown, so that the log keeps its row.
    if (!household || !code || result === 'unknown_token') return undefined;

    const { id: codeId, category } = code;
    const sameScan = result === 'already_used' && (await isSameScan(tx, codeId, request));
    // A bin has now been told so, and setting the clock back must not revive the code.
    if (result === 'expired') await closeCode(tx, { id: codeId, status: 'expired' });

    if (result === 'ok') {
      await onAccepted?.(tx, { household, codeId, category, now }, announce);
    } else if (!sameScan) {
      const argument = { codeId, result, binId: bin.id, binName: bin.name };
      announce({ kind: 'event', householdId: household.id, name: 'codeRejected', argument });
    }
    return { result, category, sameScan };
  });

  if (!verdict) throw new Refusal('unknown_token', 'No code has this token.');
  return verdict;
}

export const checkCode: Controller<'checkCode'> = async (context, request) => {
  const { result, category } = await receiveScan(context, 'check', request);
  return { result, category };
};

export const confirmDisposal: Controller<'confirmDisposal'> = async (context, request) => {
  const { caller: bin, body } = request;
  const { result, sameScan } = await receiveScan(context, 'disposal', request, (tx, accepted, announce) => {
    const { household, codeId, category, now } = accepted;
    const week = weekOf(now, context.settings.cityTimeZone);
    const weightGrams = believableWeight(body.weightGrams);
    const scanId = body.scanId ?? null;
    return creditDisposal(tx, household, { codeId, category, bin, weightGrams, scanId, week, now }, announce);
  });
  return sameScan ? { result, sameScan } : { result };
};
