import { randomUUID } from 'node:crypto';

import type { Call, CallRequest } from '@recycling/contract';
import { sql } from 'kysely';
import { expect } from 'vitest';

import type { Caller } from './caller';
import type { TestCity } from './testCity';

/** Who sends a call, with what, and the answer to a repeat where its client takes another for done. */
export type Sending = [caller: Caller, request?: object, repeatReply?: object];

export const writesOf = (calls: Record<string, Call>): [string, Call][] =>
  Object.entries(calls).filter(([, { method }]) => method !== 'get');

// These count and log requests, so each repeat belongs in them.
const logs = ['rate_windows', 'scans'];

async function storedRows({ context: { database } }: TestCity): Promise<string[]> {
  const tables = (await database.read.introspection.getTables()).filter(({ name }) => !logs.includes(name));
  const contents = tables.map(async ({ name }) => {
    const { rows } = await sql`select * from ${sql.table(name)}`.execute(database.read);
    return rows.map((row) => `${name} ${JSON.stringify(row)}`);
  });
  return (await Promise.all(contents)).flat().sort();
}

/**
 * Sends a write twice, as its client does after a lost reply. The repeat must store nothing more, and get the first
 * answer again or a refusal that the contract says means done.
 */
export async function sendTwice(city: TestCity, call: Call, [caller, request, repeatReply]: Sending): Promise<void> {
  const keyed = { ...request, ...(call.idempotent && { idempotencyKey: randomUUID() }) } as CallRequest<Call>;
  const first = await caller.attempt(call, keyed);
  expect(first.status, JSON.stringify(first.body)).toBe(call.status);
  const afterFirst = await storedRows(city);

  const second = await caller.attempt(call, keyed);

  expect(await storedRows(city)).toEqual(afterFirst);
  if (second.status !== call.status) expect(call.doneIf ?? []).toContain(second.body.error);
  else if (call.reply) expect(second.body).toEqual(repeatReply ?? first.body);
}
