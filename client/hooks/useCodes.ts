import { useIsFocused } from '@react-navigation/native';
import type { CodeStatus, DisposalCode } from '@recycling/contract';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { formatMinutes } from '@/locales/formats';
import { type Code, minutesLeft, stateAt, type StoredCode } from '@/rules/codes';
import { accountQuery } from '@/services/accounts';
import { codesQuery, historyQuery } from '@/services/codes';
import { hasSignal, useConnection } from '@/store/connection';

import { type ApiListQuery, type ApiQuery, useApiInfiniteQuery, useApiQuery } from './useApiQuery';
import { useServerClock } from './useServerClock';

const none: Code[] = [];

/** The codes as they stand now. The result changes only when one of them does. */
function useCurrent(codes: StoredCode[] = none): Code[] {
  const states = useServerClock((now) => JSON.stringify(codes.map((code) => stateAt(code, now))));
  return useMemo(() => {
    const parsed = JSON.parse(states) as Pick<Code, 'status' | 'isWaiting'>[];
    return codes.map((code, index) => ({ ...code, ...parsed[index] }));
  }, [codes, states]);
}

interface HouseholdCodes {
  /** Oldest first. Empty until the first read. */
  codes: Code[];
  read: ApiQuery<unknown>;
  /** The phone is online, and the server answered when last asked. */
  hasSignal: boolean;
}

export function useCodes(): HouseholdCodes {
  const read = useApiQuery(codesQuery);
  return { codes: useCurrent(read.data?.items), read, hasSignal: useConnection(hasSignal) };
}

/** The server's pages or, until they load, the cached codes, which include every Waiting one. */
export function useCodeHistory(filter: CodeStatus | 'waiting' | undefined): ApiListQuery<Code> {
  const { codes, read } = useCodes();
  const isLocal = filter === 'waiting';
  const history = useApiInfiniteQuery({ ...historyQuery(isLocal ? undefined : filter), enabled: !isLocal });
  const pages = isLocal ? undefined : history.data;

  const items = useMemo(() => {
    const recent = new Map(codes.map((code) => [code.id, code]));
    // A code that is not cached is too old for its status to change with time.
    const all: Code[] = pages?.map((code) => recent.get(code.id) ?? code) ?? [...codes].reverse();
    return all.filter((code) => !filter || filter === (code.isWaiting ? 'waiting' : code.status));
  }, [codes, filter, pages]);
  const source = isLocal ? read : history;
  return { ...source, data: items.length > 0 || source.data ? items : undefined };
}

/** "Expires in 71 h 59 min", kept current. */
export function useCountdown(code: Code): string {
  const { t } = useTranslation();
  const minutes = useServerClock((now) => (code.status === 'active' ? minutesLeft(code, now) : 0));
  return t('codes.expiresIn', { time: formatMinutes(minutes) });
}

/** Who made the code, if it was another member. */
export function useMakerName({ createdBy }: DisposalCode): string | undefined {
  const account = useApiQuery({ ...accountQuery, enabled: false }).data;
  if (createdBy === account?.user.id) return undefined;
  return account?.household?.members.find(({ id }) => id === createdBy)?.displayName;
}

/** Whether this screen is focused and the app is in the foreground. */
export function useIsWatched(): boolean {
  const isFocused = useIsFocused();
  return useConnection((connection) => connection.isForeground) && isFocused;
}
