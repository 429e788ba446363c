import { calls, type Category, type DisposalCode } from '@recycling/contract';

import { auditLedger } from '../controllers/audit';
import type { Database } from '../database/database';
import type { Resident, StandInBin } from './people';

/** A bag that `bin` reports after its code was cancelled. */
export async function cancelledBag(resident: Resident, bin: StandInBin, category?: Category): Promise<DisposalCode> {
  const code = await resident.issue(category);
  await resident.call(calls.cancelCode, { params: code });
  await bin.confirm(code.token, { weightGrams: 1200 });
  return code;
}

export async function weighedBag(
  resident: Resident,
  bin: StandInBin,
  weightGrams: number,
  category?: Category,
): Promise<DisposalCode> {
  const code = await resident.issue(category);
  const { body } = await bin.confirm(code.token, { weightGrams });
  if (body.result !== 'ok') throw new Error(`The bin was told ${JSON.stringify(body)}`);
  return code;
}

export async function brokenInvariants(database: Database): Promise<string[]> {
  return (await auditLedger(database))
    .filter(({ offenders }) => offenders.length > 0)
    .map(({ invariant }) => invariant);
}
