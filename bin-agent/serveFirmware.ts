import { once } from 'node:events';
import os from 'node:os';
import { createInterface } from 'node:readline';
import { setTimeout as sleep } from 'node:timers/promises';

import { idSchema } from '@recycling/contract';
import * as z from 'zod';

import { Agent } from './agent';
import type { Answer, BinClock } from './agentDeps';
import { ApiClient, type RequestError } from './apiClient';
import { readInputLine, type Ref } from './inputLine';
import { QueueFolder } from './queueFolder';
import { createTransport } from './transport';

const quietMs = 200;
const maxQuietWaits = 15;

const seconds = 'must be seconds, from 0.1 to 60';
const minutes = 'must be minutes, from 1 to 1440';
const optionsSchema = z.object({
  server: z
    .url({ protocol: /^https?$/, error: 'must look like https://recycling.example.org' })
    .refine((url) => !/[?#@]/.test(url), 'must hold no query and no password')
    .transform((url) => url.replace(/\/+$/, '')),
  bin: idSchema,
  queue: z.string(),
  checkTimeout: z.coerce.number(seconds).min(0.1, seconds).max(60, seconds),
  heartbeat: z.coerce.number(minutes).min(1, minutes).max(1440, minutes),
  onlineOnly: z.boolean().default(false),
  confirmOnScan: z.boolean().default(false),
});

// Unlike `performance.now()`, the uptime counts the time that a bin spends suspended.
const clock: BinClock = { wall: () => Date.now(), monotonic: () => os.uptime() * 1000 };

const toFlag = (option: string): string => `--${option.replace(/[A-Z]/g, '-$&').toLowerCase()}`;

const log = (message: string): void => void process.stderr.write(`${message}\n`);

const answerTo =
  (line: number | null, ref: Ref | undefined): Answer =>
  (reply) =>
    void process.stdout.write(`${JSON.stringify({ ...reply, line, ref })}\n`);

/** Gives `onLine` each line of standard input, until it ends or `stop` fires. */
async function readLines(stop: AbortSignal, onLine: (text: string, line: number) => void): Promise<void> {
  const input = createInterface({ input: process.stdin, crlfDelay: Infinity });
  let count = 0;
  input.on('line', (text) => onLine(text, (count += 1)));
  const ended = once(input, 'close');
  await Promise.race([ended, stop.aborted || once(stop, 'abort')]);

  // What the firmware has already written may be a bag that is in, so read on until the input is quiet.
  for (let waits = 0, seen = -1; seen !== count && waits < maxQuietWaits; waits += 1) {
    seen = count;
    await Promise.race([ended, sleep(quietMs)]);
  }
  input.close();
  process.stdin.destroy();
}

/** Runs the agent on standard input and output, until the input ends or `stopping` fires. */
export async function serveFirmware(given: unknown, stopping: AbortController): Promise<void> {
  const { data: options, error } = optionsSchema.safeParse(given);
  if (error) throw new Error(error.issues.map(({ path, message }) => `${toFlag(path.join())}: ${message}`).join('; '));
  const { server, bin: binId, onlineOnly } = options;

  let authError: RequestError | undefined;
  // The firmware has closed the pipe. What it already wrote is still stored.
  process.stdout.on('error', () => stopping.abort());
  const key = process.env.BIN_KEY?.trim() ?? '';
  const api = new ApiClient({ server, binId, key, clock, transport: createTransport(server, clock) });
  api.on('authError', (refused) => {
    authError = refused;
    stopping.abort();
  });
  const folder = await QueueFolder.open(options.queue, log);

  const agent = await Agent.start(
    { api, folder, clock, stop: stopping.signal, log },
    { checkTimeoutMs: Math.round(options.checkTimeout * 1000), heartbeatMs: options.heartbeat * 60_000, onlineOnly },
    (ref) => answerTo(null, ref),
  );
  agent.heartbeats.start();
  await readLines(stopping.signal, (text, line) => {
    const input = readInputLine(text, options.confirmOnScan);
    agent.take(input, answerTo(line, input.ref));
  });

  const kept = await agent.finish();
  const queueSummary = `Confirmations kept in ${folder.path} for the next start: ${kept}.`;
  if (authError) throw new Error(`${authError.message} Check BIN_KEY and --bin ${binId}. ${queueSummary}`);
  if (kept > 0) log(queueSummary);
}
