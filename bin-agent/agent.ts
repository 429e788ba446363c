import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { setTimeout as sleep } from 'node:timers/promises';

import { idSchema } from '@recycling/contract';
import { v7 as timeOrderedId } from 'uuid';
import * as z from 'zod';

import { check } from './check';
import { Heartbeats } from './heartbeats';
import { readInputLine, type Ref } from './inputLine';
import { Outbox } from './outbox';
import { QueueFolder } from './queueFolder';
import { type CallFailed, linkToServer } from './serverLink';
import type { Answer } from './surroundings';

export interface AgentOptions {
  server: string;
  bin: string;
  queue: string;
  confirmOnScan?: boolean;
}

const quietMs = 200;
const mostQuietWaits = 15;

const addressesSchema = z.object({
  server: z
    .url({ protocol: /^https?$/, error: 'must look like https://recycling.example.org' })
    .refine((url) => !/[?#@]/.test(url), 'must hold no query and no password')
    .transform((url) => url.replace(/\/+$/, '')),
  bin: idSchema,
});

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

  // Lines that the firmware has written already are bags that are in.
  for (let waits = 0, seen = -1; seen !== count && waits < mostQuietWaits; waits += 1) {
    seen = count;
    await Promise.race([ended, sleep(quietMs)]);
  }
  input.close();
  process.stdin.destroy();
}

/** Serves the firmware on standard input and output. `stopped` settles when the process is asked to end. */
export async function runAgent(
  options: AgentOptions,
  stopped: Promise<void>,
  tell: (message: string) => void,
): Promise<void> {
  const { data, error } = addressesSchema.safeParse(options);
  if (error) throw new Error(error.issues.map(({ path, message }) => `--${path.join('')}: ${message}`).join('; '));
  const { server, bin: binId } = data;

  const stopping = new AbortController();
  let denial: CallFailed | undefined;
  void stopped.then(() => stopping.abort());
  // The firmware has gone. What it wrote is still stored.
  process.stdout.on('error', () => stopping.abort());
  const link = linkToServer({ server, binId, key: process.env.BIN_KEY?.trim() ?? '' }, (failure) => {
    denial = failure;
    stopping.abort();
  });

  const folder = await QueueFolder.open(options.queue);
  const around = { link, folder, stop: stopping.signal, tell };
  const outbox = new Outbox(around);
  const heartbeats = new Heartbeats(around);
  for (const confirmation of await folder.leftovers((file) => tell(`Passing over ${file}, which is incomplete.`))) {
    outbox.resume(confirmation, answerTo(null, confirmation.ref));
  }
  void heartbeats.beat();

  // Checks are answered in order, and a confirmation never overtakes the check that came before it.
  let checked: Promise<void> = Promise.resolve();
  await readLines(stopping.signal, (text, line) => {
    const { ref, order } = readInputLine(text, options.confirmOnScan ?? false);
    const answer = answerTo(line, ref);
    if ('deposited' in order) outbox.add({ ...order, ref, binId, scanId: timeOrderedId() }, answer, checked);
    else if ('scanned' in order) checked = check(order.scanned, checked, link, outbox).then(answer);
    else if ('status' in order) void heartbeats.changeStatus(order.status).then((heard) => answer({ ...order, heard }));
    else checked = checked.then(() => answer(order));
  });

  await checked;
  const kept = await outbox.finish();
  await heartbeats.finish();
  const queueNote = `Confirmations kept in ${folder.path} for the next start: ${kept}.`;
  if (denial) throw new Error(`${denial.message} Check BIN_KEY and --bin ${binId}. ${queueNote}`);
  if (kept > 0) tell(queueNote);
}
