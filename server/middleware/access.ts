import type { IncomingMessage } from 'node:http';

import { type Access, calls } from '@recycling/contract';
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
import { binPostsPerMinute } from '../rules/allowances';

/** For each kind of access, what finds the caller or refuses them. */
export type Gates = { [Kind in Access]: (request: Request) => Promise<Callers[Kind]> };

export function bearerOf({ headers }: IncomingMessage): string {
  return /^bearer +(\S+)$/i.exec(headers.authorization ?? '')?.[1] ?? '';
}

export function createGates(context: Context): Gates {
  const most = binPostsPerMinute(context.settings.rateLimitFactor);
  // In memory, since it guards this server's time. The limits that guard passcodes and points are in the database.
  const binPosts = new RateLimiterMemory({ points: most, duration: 60 });

  return {
    anyone: async (request) => ({ networkAddress: request.ip ?? '' }),
    user: (request) => identifyUser(context, bearerOf(request)),
    member: (request) => identifyMember(context, bearerOf(request)),
    staff: (request) => identifyStaff(context, bearerOf(request)),
    operator: (request) => identifyOperator(context, bearerOf(request)),
    async bin(request) {
      const bin = await identifyBin(context, bearerOf(request));
      // Apart, so that a queue that is being emptied shuts no flap.
      const kind = request.path === calls.confirmDisposal.path ? 'confirmations' : 'others';
      await binPosts.consume(`${kind} ${bin.id}`).catch(({ msBeforeNext }: RateLimiterRes) => {
        throw new Refusal('rate_limited', `The limit is ${most} posts a minute for each bin.`, msBeforeNext);
      });
      return bin;
    },
  };
}
