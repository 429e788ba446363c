import {
  type CallInput,
  type calls,
  type Category,
  isToken,
  type LastScan,
  type ScanResult,
} from '@recycling/contract';

import type { Context } from '../lib/context';
import type { Publish, Queries } from '../database/database';
import { clearProblems } from '../models/binProblems';
import { closeCode, findCodeByToken, saveLastScan, spendCode } from '../models/codes';
import { findDisposal } from '../models/disposals';
import { lockHouseholdOfToken } from '../models/households';
import { logScan } from '../models/scans';
import { ApiError } from '../lib/apiError';
import { splitCategories } from '../rules/categoryList';
import { plausibleWeight, isAheadOfClock, isRepeatedRead, judgeScan, type Scan, scanTime } from '../rules/scan';
import { isoTime } from '../rules/time';
import { newId } from '../lib/secrets';
import { noteScanFrom, requireOwnBin } from './bins';
import { scanServiceCode } from './serviceCodes';
import type { Callers } from './shared/callers';
import type { Controller } from './shared/controller';
import { creditBag } from './shared/credit';

interface ScanRequest {
  caller: Callers['bin'];
  body: CallInput<typeof calls.confirmDisposal>['body'];
}

interface Verdict {
  result: ScanResult;
  category: Category;
  /** This is a retry of a request that has already been credited. */
  sameScan?: boolean;
}

/** Sends the scan's result to the household, and stores it for phones that fetch it later. */
async function publishScan(
  tx: Queries,
  { householdId, codeId }: { householdId: string; codeId: string },
  lastScan: LastScan,
  publish: Publish,
): Promise<void> {
  const { result, binId, binName, at } = lastScan;
  const passedAt = result === 'ok' ? Date.parse(at) : null;
  await saveLastScan(tx, { id: codeId, lastScan: JSON.stringify(lastScan), passedAt });
  const scan = { codeId, binId, binName };
  if (result === 'ok') publish({ kind: 'event', householdId, name: 'codeChecked', argument: scan });
  else publish({ kind: 'event', householdId, name: 'codeRejected', argument: { ...scan, result } });
}

/**
 * Validates, logs and applies a scan. An unknown token is returned rather than thrown, so that its log row is
 * committed.
 */
async function processScan(
  context: Context,
  tx: Queries,
  kind: Scan['kind'],
  { caller: bin, body }: ScanRequest,
  publish: Publish,
): Promise<Verdict | undefined> {
  const { token, category: named, secondsAgo, scanId = null } = body;
  const household = isToken(token) ? await lockHouseholdOfToken(tx, { token }) : undefined;
  // Read under the lock, in case another scan or a cancellation came first.
  const code = household && (await findCodeByToken(tx, { token, binId: bin.id }));
  const now = context.clock();
  const weightGrams = plausibleWeight(body.weightGrams);
  const logged = { id: newId(), at: now, binId: bin.id, kind, weightGrams };
  const scan = { kind, arrivedAt: now, accepted: splitCategories(bin.categories), named, secondsAgo };
  await noteScanFrom(tx, bin, now);
  if (!household || !code) {
    const test = await scanServiceCode(tx, bin.id, token, scan);
    if (!test) await logScan(tx, { result: 'unknown_token', codeId: null, bagAt: null, ...logged });
    return test;
  }

  const { id: codeId, category } = code;
  const result = judgeScan(code, scan);
  const at = scanTime(code, scan);
  await logScan(tx, { result, codeId, bagAt: kind === 'disposal' ? at : null, ...logged });

  if (result === 'ok' && kind === 'disposal') {
    await spendCode(tx, { id: codeId });
    await creditBag(context, tx, household, { codeId, category, bin, weightGrams, scanId, at }, publish);
    if (bin.hasProblems) await clearProblems(tx, bin.id, at, now);
    return { result, category };
  }

  const bag = result === 'already_used' ? await findDisposal(tx, { codeId }) : undefined;
  if (bag?.binId === bin.id) {
    const sameScan = scanId !== null && scanId === bag.scanId;
    // A retry or a repeated read by the scanner: the household need not be notified.
    if (sameScan || isRepeatedRead(bag.verifiedAt, at)) return { result, category, sameScan };
  }
  // A bin has been told that it expired, so neither a late report nor a clock that is set back may revive the code.
  if (result === 'expired' && !isAheadOfClock(code, now)) await closeCode(tx, { id: codeId, status: 'expired' });
  const lastScan = { kind, result, binId: bin.id, binName: bin.name, at: isoTime(at) };
  await publishScan(tx, { householdId: household.id, codeId }, lastScan, publish);
  return { result, category };
}

async function receiveScan(context: Context, kind: Scan['kind'], request: ScanRequest): Promise<Verdict> {
  requireOwnBin(request.caller, request.body.binId);
  const verdict = await context.database.write((tx, publish) => processScan(context, tx, kind, request, publish));
  if (!verdict) throw new ApiError('unknown_token', 'No code has this token.');
  return verdict;
}

export const checkCode: Controller<'checkCode'> = async (context, request) => {
  const { result, category } = await receiveScan(context, 'check', request);
  return { result, category };
};

export const confirmDisposal: Controller<'confirmDisposal'> = async (context, request) => {
  const { result, sameScan } = await receiveScan(context, 'disposal', request);
  return sameScan ? { result, sameScan } : { result };
};
