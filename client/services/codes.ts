// The phone keeps the household's recent codes in one cached query. Everything else about them is derived from it.
import {
  calls,
  type Category,
  type CodeStatus,
  type DisposalCode,
  disposalCodeSchema,
  hasErrorCode,
  isOutcomeUnknown,
} from '@recycling/contract';
import * as z from 'zod';

import { send } from '@/api/http';
import { cacheStorage } from '@/device/cacheStorage';
import { readStored, writeStored } from '@/device/storedJson';
import {
  assignCodes,
  type Bag,
  isInReportingTime,
  isReady,
  mergeCode,
  missingCategories,
  oldestFirst,
  stateAt,
  type StoredCode,
  storedCodeSchema,
} from '@/rules/codes';
import { hasSignal, useConnection } from '@/store/connection';
import { serverNow } from '@/store/serverClock';

import { cachedQuery, type PagedQuery, pagedQuery, type Query } from './cachedQuery';
import { createOutbox } from './outbox';
import {
  invalidateQueries,
  isOwnHousehold,
  queryClient,
  readCached,
  refreshHousehold,
  type ScopedKey,
  storageKey,
} from './queryClient';

const codesKey: ScopedKey = ['household', 'codes'];
const historyKey: ScopedKey = ['household', 'history'];
const pageSize = 20;

const codeListSchema = z.object({
  /** Oldest first, each id once. */
  items: z.array(storedCodeSchema),
  /** False until the server's list has been read on this phone. */
  isComplete: z.boolean(),
});
type CodeList = z.infer<typeof codeListSchema>;

export type Mark = 'bagIn' | 'printed';

const unsentMarks = createOutbox(
  cacheStorage,
  () => storageKey(['household', 'marks']),
  async (item) => {
    const [mark = '', id = ''] = item.split(' ');
    acceptReply([await send(calls.markCode, { params: { id }, body: { [mark]: true } })]);
  },
);

const cachedList = (): CodeList => queryClient.getQueryData(codesKey) ?? { items: [], isComplete: false };
const findCached = (id: string): StoredCode | undefined => cachedList().items.find((code) => code.id === id);

/** Merges the server's codes with the cache, and with the marks that have not been sent yet. */
function merge(told: StoredCode[]): StoredCode[] {
  const unsent = unsentMarks.list();
  return told.map((code) => {
    const has = (mark: Mark): boolean => code[mark] || unsent.includes(`${mark} ${code.id}`);
    const marked = { ...code, bagIn: has('bagIn'), printed: has('printed') };
    return mergeCode(findCached(code.id), marked, cachedList().isComplete);
  });
}

function cacheCodes(told: StoredCode[]): void {
  if (!told.every(({ householdId }) => isOwnHousehold(householdId))) return;
  const { items, isComplete } = cachedList();
  const byId = new Map([...items, ...merge(told)].map((code) => [code.id, code]));
  queryClient.setQueryData<CodeList>(codesKey, { items: [...byId.values()].sort(oldestFirst), isComplete });
}

/** After a change to the cache, this also cancels any older fetch, which would undo it. */
function refetchCodes(): void {
  invalidateQueries({ queryKey: codesKey });
  invalidateQueries({ queryKey: historyKey });
}

function acceptReply(codes: StoredCode[]): void {
  cacheCodes(codes);
  refetchCodes();
}

export function updateCachedCode(id: string, change: Partial<StoredCode>): void {
  const known = findCached(id);
  if (known) cacheCodes([{ ...known, ...change }]);
}

export function updateCode(id: string, change: Partial<StoredCode>): void {
  updateCachedCode(id, change);
  refetchCodes();
}

export function markAsSeen(ids: string[]): void {
  if (!ids.some((id) => findCached(id)?.isNews)) return;
  const items = cachedList().items.map((code) => (ids.includes(code.id) ? { ...code, isNews: false } : code));
  queryClient.setQueryData<CodeList>(codesKey, { ...cachedList(), items });
}

/** An operator can credit the bag of a code that is too old to be listed here. The points history reveals those. */
async function readCountedCodes(listed: DisposalCode[]): Promise<DisposalCode[]> {
  const { items } = await send(calls.listPoints, { query: { side: 'earned', limit: pageSize } });
  const ids = items
    .filter(
      ({ reason, delta, refId }) => reason === 'correction' && delta > 0 && !listed.some(({ id }) => id === refId),
    )
    .map(({ refId }) => refId);
  return Promise.all(ids.map((id) => send(calls.readCode, { params: { id } })));
}

/** The newest page, and every older code that a bin may still report or that the city has lately counted. */
async function readRecentCodes(newer: DisposalCode[] = [], cursor?: string): Promise<DisposalCode[]> {
  const { items, nextCursor } = await send(calls.listCodes, { query: { cursor, limit: pageSize } });
  const recent = items.filter((code) => isInReportingTime(code, serverNow()));
  const listed = [...newer, ...(cursor === undefined ? items : recent)];
  if (nextCursor === null && listed.length === newer.length + items.length) return listed;
  if (nextCursor !== null && recent.length === items.length) return readRecentCodes(listed, nextCursor);
  return [...listed, ...(await readCountedCodes(listed))];
}

async function readCodeList(): Promise<CodeList> {
  const items = merge(await readRecentCodes()).sort(oldestFirst);
  // The server is reachable, whatever the phone's network status says.
  unsentMarks.flush();
  return { items, isComplete: true };
}

const releasedTripSchema = z.object({ setAsideAt: z.record(z.string(), z.number()), inDoubt: z.array(z.string()) });

/** 0.1.0 and 0.2.0 stored codes in several lists, and 0.2.0 stored "My bag is in" only on the phone. */
function upgradeStoredCodes(): CodeList | undefined {
  const trip = readStored(cacheStorage, 'trip', releasedTripSchema);
  const open = readCached(['household', 'openCodes'], disposalCodeSchema.array());
  const history = readCached([...historyKey, 'all'], calls.listCodes.reply)?.items ?? [];
  const markedIds = Object.keys(trip?.setAsideAt ?? {});
  for (const id of markedIds) unsentMarks.add(`bagIn ${id}`);

  // Each open code is newer than its copy in the history, and one that is only there is no longer active.
  const ended = history.filter(({ id, status }) => status !== 'active' && !open?.some((code) => code.id === id));
  const items = [...ended, ...(open ?? [])].sort(oldestFirst).map((code) => ({
    ...code,
    bagIn: markedIds.includes(code.id),
    passedAt: code.lastScan?.result === 'ok' ? code.lastScan.at : null,
    mayBeCancelled: trip?.inDoubt.includes(code.id),
    isNews: code.receipt && open?.includes(code),
  }));
  const list = open && { items, isComplete: false };
  if (list) writeStored(cacheStorage, storageKey(codesKey), list);
  for (const key of ['trip', storageKey(['household', 'openCodes']), storageKey(historyKey)]) {
    cacheStorage.removeByPrefix(key);
  }
  return list;
}

export const codesQuery: Query<CodeList> = {
  ...cachedQuery(codesKey, codeListSchema, readCodeList),
  initialData: () => readCached(codesKey, codeListSchema) ?? upgradeStoredCodes(),
};

async function readCode(id: string): Promise<DisposalCode> {
  const code = await send(calls.readCode, { params: { id } });
  const known = findCached(id);
  if (known) cacheCodes([code]);
  // No hub event has brought this receipt, so none has brought the new balance.
  if (known && !known.receipt && code.receipt) refreshHousehold();
  return code;
}

/** For polling one code, and for one that is too old to be on the phone. */
export const codeQuery = (id: string): Query<DisposalCode> => ({
  queryKey: ['household', 'code', id],
  queryFn: () => readCode(id),
  gcTime: 0,
});

export const historyQuery = (status: CodeStatus | undefined): PagedQuery<DisposalCode> => ({
  ...pagedQuery([...historyKey, status ?? 'all'], calls.listCodes.reply, (cursor) =>
    send(calls.listCodes, { query: { status, cursor } }),
  ),
  // Not stored: offline, the history shows the recent codes.
  initialData: undefined,
  meta: undefined,
});

async function issueCodes(categories: Category[], idempotencyKey: string): Promise<DisposalCode[]> {
  const [category, ...more] = categories;
  if (category && more.length === 0) return [await send(calls.issueCode, { body: { category }, idempotencyKey })];
  return (await send(calls.issueCodes, { body: { categories }, idempotencyKey })).items;
}

/**
 * Issues a code for each bag that has none, all or nothing. If the server refuses, returns `fallback` if that has a
 * code for every bag.
 */
export async function completeBags({ bags, fallback }: { bags: Bag[]; fallback: Bag[] }, key: string): Promise<Bag[]> {
  const missing = missingCategories(bags);
  if (missing.length === 0) return bags;
  let issued: DisposalCode[];
  try {
    issued = await issueCodes(missing, key);
  } catch (error) {
    invalidateQueries({ queryKey: codesKey });
    const isRefused = !isOutcomeUnknown(error) || hasErrorCode(error, 'rate_limited');
    if (isRefused && missingCategories(fallback).length === 0) return fallback;
    throw error;
  }
  acceptReply(issued);
  // The idempotency key may belong to an attempt whose response was lost, and whose codes have since been used for
  // other bags.
  const ready = merge(issued).filter((code) => isReady({ ...code, ...stateAt(code, Date.parse(code.createdAt)) }));
  const further = assignCodes(bags, ready);
  return completeBags({ bags: further, fallback }, [issued[0]?.id, ...missingCategories(further)].join('-'));
}

/** Works offline: the mark is stored, and sent when the server can be reached. */
export function setMark(id: string, mark: Mark): void {
  unsentMarks.add(`${mark} ${id}`);
  updateCode(id, { [mark]: true });
}

/** Never queued, since by the time it arrived, another member may have set the mark for a bag that is in. */
export async function clearMark({ id, mark }: { id: string; mark: Mark }): Promise<void> {
  const wasUnsent = unsentMarks.remove(`${mark} ${id}`);
  if (wasUnsent && !hasSignal(useConnection.getState())) return updateCode(id, { [mark]: false });
  // A mark that looks unsent may be on its way, or only its reply may have been lost.
  await unsentMarks.settled();
  acceptReply([await send(calls.markCode, { params: { id }, body: { [mark]: false } })]);
}

/** Returns the code's current state, which is not cancelled if it was used, expired or marked first. */
export async function cancelCode(id: string): Promise<DisposalCode> {
  try {
    const code = await send(calls.cancelCode, { params: { id } });
    acceptReply([code]);
    return code;
  } catch (error) {
    if (hasErrorCode(error, 'code_used', 'code_expired', 'bag_is_in')) return readCode(id);
    if (isOutcomeUnknown(error)) updateCode(id, { mayBeCancelled: true });
    throw error;
  }
}
