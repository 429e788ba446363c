import type { Socket } from 'node:net';
import { performance } from 'node:perf_hooks';
import { setTimeout as sleep } from 'node:timers/promises';

import type { ErrorRequestHandler, Request, RequestHandler } from 'express';

import { KeyedSemaphore } from '../lib/keyedSemaphore';
import { callsAtOnce, callsWaiting } from '../rules/rateLimits';
import { toNetwork } from '../rules/network';

/** A call that waits for a report or for an unreachable database releases its slot after this. */
const maxTurnMs = 1000;
/** More waiting calls than any app makes at once. Such a queue is served with pauses, which leave the server idle. */
const longQueue = 12;
const restMs = 10;
const maxRests = 10;
const maxPipelined = 32;
const maxStallMs = 30_000;

/**
 * Pauses until the event loop has spare time. Node accepts one connection per iteration, so new callers need short
 * ones.
 */
async function rest(): Promise<void> {
  for (let count = 0; count < maxRests; count += 1) {
    const before = performance.eventLoopUtilization();
    await sleep(restMs);
    if (performance.eventLoopUtilization(before).utilization < 0.5) return;
  }
}

/** Serves each caller a few calls at a time, so that one who floods the server delays only their own calls. */
export class FairQueue {
  private readonly semaphore: KeyedSemaphore;

  constructor(factor: number) {
    this.semaphore = new KeyedSemaphore(callsAtOnce(factor), callsWaiting(factor));
  }

  /** Waits for a slot in the caller's queue, and returns a function that releases it. */
  async take(caller: string): Promise<() => void> {
    const leave = await this.semaphore.enter(caller);
    const overrun = setTimeout(leave, maxTurnMs);
    return () => {
      clearTimeout(overrun);
      // SQLite queries do not yield to the event loop, so other callers' requests are read only in this gap.
      if (this.semaphore.waitingIn(caller) < longQueue) setImmediate(leave);
      else void rest().then(leave);
    };
  }

  /** Throttles responses that have no authenticated caller, such as errors and static files. */
  async pace(request: Request): Promise<void> {
    (await this.take(`unknown ${toNetwork(request.ip)}`))();
  }
}

/** An error response is cheap, but a flood of them from one network would still saturate the event loop. */
export function throttleErrors(queue: FairQueue): ErrorRequestHandler {
  return (error, request, _response, next) =>
    queue.pace(request).then(
      () => next(error),
      () => next(error),
    );
}

const pipelined = new WeakMap<Socket, number>();

/** Keeps a client that pipelines requests without reading the responses from filling the memory. */
export const oneReplyAtATime: RequestHandler = (request, response, next) => {
  const { socket } = request;
  function begin(): void {
    if (request.method === 'GET') {
      response.setTimeout(maxStallMs, () => socket.writableLength > 0 && socket.destroy());
    }
    next();
  }
  // A reply gets the socket once those before it have been sent.
  if (response.socket) return begin();

  const count = (change: number): unknown => pipelined.set(socket, (pipelined.get(socket) ?? 0) + change);
  if (pipelined.get(socket) === maxPipelined) return void socket.destroy();
  count(1);
  response.once('socket', () => {
    count(-1);
    begin();
  });
};
