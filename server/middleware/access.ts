import type { IncomingMessage } from 'node:http';

import { type Access, type Call, calls } from '@recycling/contract';
import type { Request } from 'express';
import { RateLimiterMemory, type RateLimiterRes } from 'rate-limiter-flexible';

import type { Context } from '../lib/context';
import {
  type Callers,
  identifyBin,
  identifyMember,
  identifyOperator,
  identifyStaff,
  identifyUser,
} from '../controllers/shared/callers';
import { ApiError } from '../lib/apiError';
import { binPostsPerMinute, staffWritesPerMinute, userWritesPerMinute } from '../rules/rateLimits';
import { toNetwork } from '../rules/network';
import { minuteMs } from '../rules/time';

interface Authorized {
  caller: Partial<Callers[Access]>;
  /** Calls with the same key share a queue. */
  queueKey: string;
  /** The caller is past their rate limit, so a call with an idempotency key may only get its stored reply. */
  overLimit?: ApiError;
}

/** Authenticates the caller and counts the call against their rate limit. Throws if either fails. */
export type Authorizer = (call: Call, request: Request) => Promise<Authorized>;

export function readBearerToken({ headers }: IncomingMessage): string {
  return /^bearer +(\S+)$/i.exec(headers.authorization ?? '')?.[1] ?? '';
}

/**
 * In memory, since it only protects this server's load. The limits that protect passcodes and points are in the
 * database.
 */
function perMinute(most: number, what: string): (key: string) => Promise<unknown> {
  const counts = new RateLimiterMemory({ points: most, duration: minuteMs / 1000 });
  return (key) =>
    counts.consume(key).catch(({ msBeforeNext }: RateLimiterRes) => {
      throw new ApiError('rate_limited', `The limit is ${most} ${what}.`, Math.min(msBeforeNext, minuteMs));
    });
}

/** These only revoke or erase, and a thief who has used up the rate limit must not keep the owner from them. */
const uncounted: Call[] = [calls.signOut, calls.signOutOthers, calls.deleteAccount];

export function createAuthorizer(context: Context): Authorizer {
  const factor = context.settings.rateLimitFactor;
  const countBinPost = perMinute(binPostsPerMinute(factor), 'posts a minute for each bin');
  const countUserWrite = perMinute(userWritesPerMinute(factor), 'writing calls a minute for each user');
  const countStaffWrite = perMinute(staffWritesPerMinute(factor), 'writing calls a minute for each of the staff');

  return async (call, request) => {
    const token = readBearerToken(request);
    const isCounted = call.method !== 'get' && !uncounted.includes(call);
    async function countWrite(count: typeof countUserWrite, key: string): Promise<ApiError | undefined> {
      try {
        if (isCounted) await count(key);
      } catch (error) {
        if (call.idempotent && request.get('Idempotency-Key')) return error as ApiError;
        throw error;
      }
    }

    switch (call.access) {
      case 'anyone': {
        const network = toNetwork(request.ip);
        return { caller: { network }, queueKey: `${call.path} ${network}` };
      }
      case 'user':
      case 'member': {
        const caller = await (call.access === 'user' ? identifyUser : identifyMember)(context, token);
        return {
          caller,
          queueKey: `user ${caller.user.id}`,
          overLimit: await countWrite(countUserWrite, caller.user.id),
        };
      }
      case 'staff':
      case 'operator': {
        const caller = await (call.access === 'staff' ? identifyStaff : identifyOperator)(context, token);
        return {
          caller,
          queueKey: `staff ${caller.email}`,
          overLimit: await countWrite(countStaffWrite, caller.email),
        };
      }
      case 'bin': {
        const caller = await identifyBin(context, token);
        // A separate queue, so that a backlog of confirmations does not delay the checks that open the flap.
        const queueKey = `${call === calls.confirmDisposal ? 'confirmations' : 'bin'} ${caller.id}`;
        await countBinPost(queueKey);
        return { caller, queueKey };
      }
    }
  };
}
