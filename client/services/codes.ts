import {
  calls,
  type Category,
  type CodeStatus,
  type DisposalCode,
  disposalCodeSchema,
  hasErrorCode,
  isOutcomeUnknown,
} from '@recycling/contract';

import { send } from '@/api/http';
import { useTrip } from '@/store/trip';

import { cachedQuery, type PagedQuery, pagedQuery, type Query } from './cachedQuery';
import {
  codeKey,
  dropOpenCodes,
  historyKey,
  knownCode,
  cacheCode,
  newestOf,
  openCodes,
  openCodesKey,
} from './codeCache';
import { queryClient } from './queryClient';

const isLost = (error: unknown): boolean => hasErrorCode(error, 'not_found') || hasErrorCode(error, 'app_too_old');

function setInDoubt(id: string, isInDoubt: boolean): void {
  const { inDoubt } = useTrip.getState();
  if (inDoubt.includes(id) === isInDoubt) return;
  useTrip.setState({ inDoubt: isInDoubt ? [...inDoubt, id] : inDoubt.filter((other) => other !== id) });
}

function acceptAnswer(code: DisposalCode): DisposalCode {
  setInDoubt(code.id, false);
  return cacheCode(code);
}

async function readCode(id: string): Promise<DisposalCode> {
  try {
    return acceptAnswer(await send(calls.readCode, { params: { id } }));
  } catch (error) {
    if (isLost(error)) dropOpenCodes([id]);
    throw error;
  }
}

/** A code that has left the active list is asked after, which is how a missed or late confirmation is found. */
async function readOpenCodes(): Promise<DisposalCode[]> {
  const { items } = await send(calls.listCodes, { query: { status: 'active' } });
  items.forEach(acceptAnswer);
  const gone = openCodes().filter((code) => !code.receipt && !items.some(({ id }) => id === code.id));
  await Promise.all(
    gone.map(({ id }) =>
      readCode(id).catch((error: unknown) => {
        if (!isLost(error)) throw error;
      }),
    ),
  );
  return openCodes();
}

export const openCodesQuery = cachedQuery(openCodesKey, disposalCodeSchema.array(), readOpenCodes);

export function codeQuery(id: string): Query<DisposalCode> {
  return {
    queryKey: codeKey(id),
    queryFn: () => readCode(id),
    initialData: () => knownCode(id),
    initialDataUpdatedAt: 0,
    staleTime: 2000,
  };
}

export function historyQuery(status: CodeStatus | undefined): PagedQuery<DisposalCode> {
  return pagedQuery([...historyKey, status ?? 'all'], calls.listCodes.reply, async (cursor) => {
    const page = await send(calls.listCodes, { query: { status, cursor } });
    return { ...page, items: page.items.map(newestOf) };
  });
}

export async function issueCode(category: Category, idempotencyKey: string): Promise<DisposalCode> {
  try {
    const code = cacheCode(await send(calls.issueCode, { body: { category }, idempotencyKey }));
    // The key was that of an earlier try, whose code has ended since.
    return code.status === 'active' ? code : await issueCode(category, `after-${code.id}`);
  } catch (error) {
    if (hasErrorCode(error, 'code_limit')) await queryClient.invalidateQueries({ queryKey: openCodesKey });
    throw error;
  }
}

/** Answers with the code as it ended, which is used or expired if that happened first. */
export async function cancelCode(id: string): Promise<DisposalCode> {
  try {
    return acceptAnswer(await send(calls.cancelCode, { params: { id } }));
  } catch (error) {
    if (hasErrorCode(error, 'code_used') || hasErrorCode(error, 'code_expired')) return await readCode(id);
    if (isOutcomeUnknown(error)) {
      setInDoubt(id, true);
      queryClient.invalidateQueries({ queryKey: openCodesKey });
    }
    throw error;
  } finally {
    queryClient.invalidateQueries({ queryKey: historyKey });
  }
}
