import { setTimeout as sleep } from 'node:timers/promises';

import { limits } from '@recycling/contract';

import type { Context } from '../../lib/context';
import type { Publish, Queries } from '../../database/database';
import type { Tables } from '../../database/tables';
import { KeyedSemaphore } from '../../lib/keyedSemaphore';
import { addPasscode, erasePasscodes, livePasscodes } from '../../models/passcodes';
import { takeHitBack } from '../../models/rateWindows';
import { notDone, ApiError } from '../../lib/apiError';
import { longGuessPauseMs, wrongPasscodeLimits } from '../../rules/rateLimits';
import { toNetworkBlocks } from '../../rules/network';
import { digest, newId } from '../../lib/secrets';
import { checkRateLimits, refundRateLimits, consumeRateLimits } from './rateLimits';
import type { Callers } from './callers';

interface Attempt {
  caller: Callers['anyone'];
  body: { email: string; passcode: string };
  idempotencyKey?: string;
  replayOnly?: boolean;
}

/** Creates a session. `replaced` is the hash of the token from an earlier attempt whose response was lost. */
type Admit<Admission> = (tx: Queries, replaced: string | undefined, publish: Publish) => Promise<Admission>;

export const wrongPasscode = (): ApiError => new ApiError('invalid_passcode', 'The passcode is wrong or has expired.');

const hashRepeat = ({ body, idempotencyKey = '' }: Attempt): string =>
  digest(body.email, body.passcode, idempotencyKey);

async function findPasscode(db: Queries, attempt: Attempt, now: number): Promise<Tables['passcodes'] | undefined> {
  const { email, passcode } = attempt.body;
  const [first, repeated] = [digest(email, passcode), hashRepeat(attempt)];
  const live = await livePasscodes(db, digest(email), now);
  return live.find(({ passcodeHash, tokenHash }) => passcodeHash === (tokenHash === null ? first : repeated));
}

/** If the passcode is valid, invalidates all of the address's passcodes and creates the session. */
async function spend<Admission extends { token: string }>(
  tx: Queries,
  publish: Publish,
  attempt: Attempt,
  now: number,
  admit: Admit<Admission>,
): Promise<Admission | undefined> {
  const used = await findPasscode(tx, attempt, now);
  const ended = used ? await erasePasscodes(tx, 'emailHash', used.emailHash) : [];
  if (!used || !ended.some(({ id }) => id === used.id)) return undefined;

  if (attempt.replayOnly && used.tokenHash === null) throw notDone();

  // They led to a sign-in, so they no longer count against their network's rate limit.
  for (const { networkKey: key } of ended) if (key !== null && key === used.networkKey) await takeHitBack(tx, { key });
  const admission = await admit(tx, used.tokenHash ?? undefined, publish);
  if (attempt.idempotencyKey !== undefined) {
    const forRepeat = { passcodeHash: hashRepeat(attempt), tokenHash: digest(admission.token), networkKey: null };
    await addPasscode(tx, { ...used, ...forRepeat, id: newId() });
  }
  return admission;
}

const guessesOfNetwork = new KeyedSemaphore(1, 10);
const guessesOfMany = new KeyedSemaphore(1, 1000);

/**
 * Long passcodes have no attempt limit, so guesses at one address are throttled instead. A correct one must wait too,
 * or a guesser would not need to. Networks take turns within their IP block, and blocks with each other, so that an
 * attacker with thousands of neighbouring networks puts only one guess ahead of the owner's.
 */
async function checkThrottled({ caller, body }: Attempt, isRight: () => Promise<boolean>): Promise<boolean> {
  caller.release();
  const places = [];
  try {
    for (const [width, block] of [...toNetworkBlocks(caller.network), 'anywhere'].entries()) {
      places.push(await (width === 0 ? guessesOfNetwork : guessesOfMany).enter(`${body.email} ${width} ${block}`));
    }
    return (await isRight()) || (await sleep(longGuessPauseMs, false));
  } finally {
    for (const leave of places) leave();
  }
}

/** Consumes a correct passcode and runs `admit` in the same transaction. A wrong one is counted, then rejected. */
export async function withPasscode<Admission extends { token: string }>(
  { database, clock, settings }: Context,
  attempt: Attempt,
  admit: Admit<Admission>,
): Promise<Admission> {
  const { email, passcode } = attempt.body;
  const isLong = passcode.length >= limits.longPasscodeDigits;
  const rateLimits = isLong ? [] : wrongPasscodeLimits(email, attempt.caller.network, settings.rateLimitFactor);

  if (isLong) {
    const isRight = async (): Promise<boolean> => !!(await findPasscode(database.read, attempt, clock()));
    if (!(await checkThrottled(attempt, isRight))) throw wrongPasscode();
  }
  const refusal = await checkRateLimits(database.read, rateLimits, clock());
  if (refusal) throw refusal;

  const admission = await database.write(async (tx, publish) => {
    // Counted before it is checked, so that concurrent guesses cannot exceed the limit.
    await consumeRateLimits(tx, rateLimits, clock());
    const admitted = await spend(tx, publish, attempt, clock(), admit);
    if (admitted) await refundRateLimits(tx, rateLimits);
    return admitted;
  });
  if (!admission) throw wrongPasscode();
  return admission;
}
