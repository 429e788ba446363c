import type { Socket } from 'node:net';
import { performance } from 'node:perf_hooks';
import { setTimeout as sleep } from 'node:timers/promises';

import type { ErrorRequestHandler, Request, RequestHandler } from 'express';

import { KeyedSemaphore } from '../lib/keyedSemaphore';
import { callsAtOnce, callsWaiting } from '../rules/rateLimits';
import { toNetwork } from '../rules/network';

/** A call that waits for a report or for a database that is away gives up its place after this. */
const maxTurnMs = 1000;
/** More waiting calls than any app makes at once. Such a queue is served with rests, which leave the server idle. */
const longQueue = 12;
const restMs = 10;
const maxRests = 10;
const maxPipelined = 32;
const maxStallMs = 30_000;

/** Lasts until the server has had time to spare. Node accepts one connection a round, so new callers need short rounds. */
async function rest(): Promise<void> {
  for (let count = 0; count < maxRests; count += 1) {
    const before = performance.eventLoopUtilization();
    await sleep(restMs);
    if (performance.eventLoopUtilization(before).utilization < 0.5) return;
  }
}

/** Serves each caller a few calls at a time, so that one who floods the server waits alone. */
export class FairQueue {
  private readonly semaphore: KeyedSemaphore;

  constructor(factor: number) {
    this.semaphore = new KeyedSemaphore(callsAtOnce(factor), callsWaiting(factor));
  }

  /** Waits for the caller's turn, and returns what ends it. */
  async take(caller: string): Promise<() => void> {
    const leave = await this.semaphore.enter(caller);
    const overrun = setTimeout(leave, maxTurnMs);
    return () => {
      clearTimeout(overrun);
      // SQLite answers without letting go of the event loop, so other callers are heard only in this gap.
      if (this.semaphore.waitingIn(caller) < longQueue) setImmediate(leave);
      else void rest().then(leave);
    };
  }

  /** For what is answered without a known caller, such as a refusal or a file. */
  async pace(request: Request): Promise<void> {
    (await this.take(`unknown ${toNetwork(request.ip)}`))();
  }
}

/** A refusal costs little, but a flood of them from one network would still fill every turn of the event loop. */
export function throttleErrors(queue: FairQueue): ErrorRequestHandler {
  return (error, request, _response, next) =>
    queue.pace(request).then(
      () => next(error),
      () => next(error),
    );
}

const pipelined = new WeakMap<Socket, number>();

/** Keeps a connection that asks and does not read from filling the memory with replies. */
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
