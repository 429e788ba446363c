import type { IncomingMessage } from 'node:http';

import { type Access, type Call, calls } from '@recycling/contract';
import type { Request } from 'express';
import { RateLimiterMemory, type RateLimiterRes } from 'rate-limiter-flexible';

import type { Context } from '../context';
import {
  type Callers,
  identifyBin,
  identifyMember,
  identifyOperator,
  identifyStaff,
  identifyUser,
} from '../controllers/shared/callers';
import { Refusal } from '../refusal';
import { binPostsPerMinute, staffWritesPerMinute, userWritesPerMinute } from '../rules/allowances';
import { networkOf } from '../rules/network';
import { minuteMs } from '../rules/time';

interface Admitted {
  caller: Partial<Callers[Access]>;
  /** Calls of one lane take turns. */
  lane: string;
}

/** Finds who makes a call and counts it against their limit, or refuses them. */
export type Gate = (call: Call, request: Request) => Promise<Admitted>;

export function bearerOf({ headers }: IncomingMessage): string {
  return /^bearer +(\S+)$/i.exec(headers.authorization ?? '')?.[1] ?? '';
}

/** In memory, since it guards this server's time. The limits that guard passcodes and points are in the database. */
function perMinute(most: number, what: string): (key: string) => Promise<unknown> {
  const counts = new RateLimiterMemory({ points: most, duration: minuteMs / 1000 });
  return (key) =>
    counts.consume(key).catch(({ msBeforeNext }: RateLimiterRes) => {
      throw new Refusal('rate_limited', `The limit is ${most} ${what}.`, Math.min(msBeforeNext, minuteMs));
    });
}

/** They only erase, and a thief who has used up the limit must not keep the owner from them. */
const uncounted: Call[] = [calls.signOut, calls.signOutOthers, calls.deleteAccount];

export function createGate(context: Context): Gate {
  const factor = context.settings.rateLimitFactor;
  const countBinPost = perMinute(binPostsPerMinute(factor), 'posts a minute for each bin');
  const countUserWrite = perMinute(userWritesPerMinute(factor), 'writing calls a minute for each user');
  const countStaffWrite = perMinute(staffWritesPerMinute(factor), 'writing calls a minute for each of the staff');

  return async (call, request) => {
    const token = bearerOf(request);
    const isCounted = call.method !== 'get' && !uncounted.includes(call);
    switch (call.access) {
      case 'anyone': {
        const network = networkOf(request.ip);
        return { caller: { network }, lane: `${call.path} ${network}` };
      }
      case 'user':
      case 'member': {
        const caller = await (call.access === 'user' ? identifyUser : identifyMember)(context, token);
        if (isCounted) await countUserWrite(caller.user.id);
        return { caller, lane: `user ${caller.user.id}` };
      }
      case 'staff':
      case 'operator': {
        const caller = await (call.access === 'staff' ? identifyStaff : identifyOperator)(context, token);
        if (isCounted) await countStaffWrite(caller.email);
        return { caller, lane: `staff ${caller.email}` };
      }
      case 'bin': {
        const caller = await identifyBin(context, token);
        // Apart, so that a queue that is being emptied shuts no flap.
        const lane = `${call === calls.confirmDisposal ? 'confirmations' : 'bin'} ${caller.id}`;
        await countBinPost(lane);
        return { caller, lane };
      }
    }
  };
}
