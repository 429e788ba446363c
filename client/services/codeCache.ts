import type { Account, DisposalCode, Receipt } from '@recycling/contract';

import { useScans } from '@/store/scans';

import type { Pages } from './cachedQuery';
import { accountKey, queryClient, type ScopedKey } from './queryClient';

/** The open codes: those that are active, and those whose receipt this user has yet to see. Oldest first. */
export const openCodesKey: ScopedKey = ['household', 'openCodes'];
export const historyKey: ScopedKey = ['household', 'history'];
export const codeKey = (id: string): ScopedKey => ['household', 'code', id];

export const openCodes = (): DisposalCode[] => queryClient.getQueryData(openCodesKey) ?? [];

export function knownCode(id: string): DisposalCode | undefined {
  const hasId = (code: DisposalCode): boolean => code.id === id;
  return (
    queryClient.getQueryData<DisposalCode>(codeKey(id)) ??
    openCodes().find(hasId) ??
    queryClient
      .getQueriesData<Pages<DisposalCode>>({ queryKey: historyKey })
      .flatMap(([, history]) => history?.pages.flatMap((page) => page.items) ?? [])
      .find(hasId)
  );
}

/** No code turns active again, so a reply that was overtaken by a hub event cannot bring a QR back. */
export function newestOf(code: DisposalCode): DisposalCode {
  const known = queryClient.getQueryData<DisposalCode>(codeKey(code.id));
  return code.status === 'active' && known && known.status !== 'active' ? known : code;
}

function withCode(codes: DisposalCode[], code: DisposalCode): DisposalCode[] {
  const others = codes.filter(({ id }) => id !== code.id);
  const isUnseenReceipt =
    code.status === 'used' && others.length < codes.length && useScans.getState().shownCodeId !== code.id;
  if (code.status !== 'active' && !isUnseenReceipt) return others;
  return [...others, code].sort((a, b) => Date.parse(a.createdAt) - Date.parse(b.createdAt) || (a.id < b.id ? -1 : 1));
}

/** Puts what the server said of a code on every screen that shows it. */
export function cacheCode(told: DisposalCode): DisposalCode {
  // A late reply must not follow the user out of a household.
  if (told.householdId !== queryClient.getQueryData<Account>(accountKey)?.household?.id) return told;
  const code = newestOf(told);
  queryClient.setQueryData(codeKey(code.id), code);
  queryClient.setQueryData<DisposalCode[]>(openCodesKey, (codes) =>
    codes || code.status === 'active' ? withCode(codes ?? [], code) : undefined,
  );
  return code;
}

export function cacheReceipt(receipt: Receipt): void {
  const code = knownCode(receipt.codeId);
  if (code) cacheCode({ ...code, status: 'used', usedAt: receipt.usedAt, binId: receipt.binId, receipt });
}

export function dropOpenCodes(ids: string[]): void {
  if (ids.length === 0) return;
  queryClient.setQueryData<DisposalCode[]>(openCodesKey, (codes) => codes?.filter(({ id }) => !ids.includes(id)));
}
