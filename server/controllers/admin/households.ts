import { codeStatusAt, inLanguage, limits, voucherStatusAt } from '@recycling/contract';
import type { ManagedCode } from '@recycling/contract/admin';

import { pageOfSettledCodes, type ScanOfCode, scansOfCodes, type SettledCode } from '../../models/admin/householdCodes';
import { residentsWith } from '../../models/admin/residents';
import { findHousehold } from '../../models/households';
import { pageOfEntries } from '../../models/pointHistory';
import { pageOfVouchers } from '../../models/vouchers';
import { orNotFound } from '../../lib/apiError';
import { isoTime, isoTimeOrNull } from '../../rules/time';
import { readTitle } from '../../rules/titles';
import type { AdminController } from '../shared/controller';
import { pointEntryView } from '../shared/pointEntryView';
import { householdView, pageView } from '../shared/views';
import { residentView } from './views';

// Staff never see a whole code: a join code admits a member, a token opens a bin, and a voucher code buys goods.
const voucherCodeEnd = 4;
const scansPerCode = 6;

export const readHousehold: AdminController<'readHousehold'> = async (context, { params }) => {
  const { read } = context.database;
  const household = orNotFound(await findHousehold(read, params), 'household');
  const { joinCode: _joinCode, ...view } = await householdView(context, read, household);
  const members = await residentsWith(read, 'householdId', household.id);
  return {
    ...view,
    pausedAt: isoTimeOrNull(household.codesPausedAt),
    startedPaused: Boolean(household.startedPaused),
    members: members.map(residentView),
  };
};

export const listHouseholdPoints: AdminController<'listHouseholdPoints'> = async ({ database }, request) =>
  pageView(await pageOfEntries(database.read, request.params.id, request.query), (row) =>
    pointEntryView(row, request.language),
  );

function bagView(code: SettledCode, status: ManagedCode['status'], scans: ScanOfCode[]): ManagedCode['bag'] {
  if (code.verifiedAt !== null) {
    const state = code.takenBackAt !== null ? 'taken_back' : status === 'used' ? 'confirmed' : 'counted';
    const { binName, weightGrams } = code;
    return { state, countableAt: null, at: isoTime(code.verifiedAt), binName, weightGrams };
  }
  const report = scans.findLast(({ kind }) => kind === 'disposal');
  if (!report) return null;
  const { bagAt, at, binName, weightGrams } = report;
  return {
    state: code.dismissedId === null ? 'uncounted' : 'dismissed',
    countableAt: status === 'active' ? isoTime(code.expiresAt) : null,
    at: isoTime(bagAt ?? at),
    binName,
    weightGrams,
  };
}

export const listHouseholdCodes: AdminController<'listHouseholdCodes'> = async ({ database, clock }, request) => {
  const db = database.read;
  const codes = await pageOfSettledCodes(db, request.params.id, request.query);
  const codeIds = codes.items.map(({ id }) => id);
  const allScans = await scansOfCodes(db, codeIds, scansPerCode);
  return pageView(codes, (code) => {
    const status = codeStatusAt(code.status, code.expiresAt, clock());
    const scans = allScans.filter(({ codeId }) => codeId === code.id);
    return {
      id: code.id,
      category: code.category,
      status,
      createdAt: isoTime(code.createdAt),
      digits: code.token.slice(0, limits.referenceDigits),
      bag: bagView(code, status, scans),
      scans: scans.map(({ id, at, binId, binName, kind, result }) => {
        return { id, at: isoTime(at), binId, binName, kind, result };
      }),
      scanCount: scans[0]?.scanCount ?? 0,
    };
  });
};

export const listHouseholdVouchers: AdminController<'listHouseholdVouchers'> = async ({ database, clock }, request) =>
  pageView(await pageOfVouchers(database.read, request.params.id, request.query, clock()), (row) => ({
    id: row.id,
    title: inLanguage(readTitle(row), request.language),
    partner: row.partner,
    codeEnd: row.code.slice(-voucherCodeEnd),
    status: voucherStatusAt(row.usedAt !== null, row.expiresAt, clock()),
    issuedAt: isoTime(row.issuedAt),
    expiresAt: isoTime(row.expiresAt),
    usedAt: isoTimeOrNull(row.usedAt),
  }));
