import type { DisposalCode, LastScan, Receipt } from '@recycling/contract';

import { phaseOf } from '@/rules/codePhase';
import { useScans } from '@/store/scans';
import { serverNow } from '@/store/serverClock';
import { isSetAside, useTrip } from '@/store/trip';

import type { Pages } from './cachedQuery';
import { isOwnHousehold, queryClient, type ScopedKey } from './queryClient';

/** The open codes, oldest first: those that are active or await a bin's word, and those whose end is still news. */
export const openCodesKey: ScopedKey = ['household', 'openCodes'];
export const historyKey: ScopedKey = ['household', 'history'];
export const codeKey = (id: string): ScopedKey => ['household', 'code', id];

export const openCodes = (): DisposalCode[] => queryClient.getQueryData(openCodesKey) ?? [];

export const oldestFirst = (a: DisposalCode, b: DisposalCode): number =>
  Date.parse(a.createdAt) - Date.parse(b.createdAt) || (a.id < b.id ? -1 : 1);

export function knownCode(id: string): DisposalCode | undefined {
  const hasId = (code: DisposalCode): boolean => code.id === id;
  return (
    queryClient.getQueryData<DisposalCode>(codeKey(id)) ??
    openCodes().find(hasId) ??
    useTrip.getState().codes.find(hasId) ??
    queryClient
      .getQueriesData<Pages<DisposalCode>>({ queryKey: historyKey })
      .flatMap(([, history]) => history?.pages.flatMap((page) => page.items) ?? [])
      .find(hasId)
  );
}

/** A code only moves on: scanned, ended, counted. So a reply that a hub event has overtaken cannot bring a QR back. */
const progressOf = ({ receipt, status, lastScan }: DisposalCode): number =>
  receipt ? 3 : status !== 'active' ? 2 : lastScan ? 1 : 0;

export function newestOf(code: DisposalCode): DisposalCode {
  const known = queryClient.getQueryData<DisposalCode>(codeKey(code.id));
  return known && progressOf(known) > progressOf(code) ? known : code;
}

function staysOpen(code: DisposalCode, wasOpen: boolean): boolean {
  if (code.receipt) return wasOpen && useScans.getState().shownCodeId !== code.id;
  return code.status === 'active' || isSetAside(code.id) || phaseOf(code, false, serverNow()) === 'unknown';
}

/** Puts what the server said of a code on every screen that shows it. */
export function cacheCode(told: DisposalCode): DisposalCode {
  if (!isOwnHousehold(told.householdId)) return told;
  const code = newestOf(told);
  const { id } = code;
  queryClient.setQueryData(codeKey(id), code);
  queryClient.setQueryData<DisposalCode[]>(openCodesKey, (codes) => {
    const others = codes?.filter((open) => open.id !== id);
    return staysOpen(code, others?.length !== codes?.length) ? [...(others ?? []), code].sort(oldestFirst) : others;
  });
  const { codes: trip } = useTrip.getState();
  if (trip.some((bag) => bag.id === id)) useTrip.setState({ codes: trip.map((bag) => (bag.id === id ? code : bag)) });
  return code;
}

export function cacheReceipt(receipt: Receipt): void {
  const { codeId, usedAt, binId } = receipt;
  const code = knownCode(codeId);
  if (code) cacheCode({ ...code, status: 'used', usedAt, binId, lastScan: null, receipt });
}

/** The hub leaves out a scan's kind and time, which the next read of the code brings. */
export function cacheScan(codeId: string, scan: Pick<LastScan, 'result' | 'binId' | 'binName'>): void {
  const code = knownCode(codeId);
  if (code) cacheCode({ ...code, lastScan: { ...scan, kind: 'check', at: new Date(serverNow()).toISOString() } });
}

/** Stops following codes whose end the user has seen. */
export function dropOpenCodes(ids: string[]): void {
  if (ids.length === 0) return;
  queryClient.setQueryData<DisposalCode[]>(openCodesKey, (codes) => codes?.filter(({ id }) => !ids.includes(id)));
  clearSetAside(ids);
}

export function clearSetAside(ids: string[]): void {
  if (!ids.some(isSetAside)) return;
  const kept = Object.entries(useTrip.getState().setAsideAt).filter(([id]) => !ids.includes(id));
  useTrip.setState({ setAsideAt: Object.fromEntries(kept) });
}
