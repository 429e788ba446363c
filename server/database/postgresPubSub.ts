import { setTimeout as sleep } from 'node:timers/promises';

import { sql } from 'kysely';
import pg from 'pg';

import type { Queries, HubMessage, HubMessageListener } from './database';

const channel = 'recycling_rewards';
const probeEveryMs = 10_000;
const reconnectAfterMs = 500;

/** PostgreSQL delivers these when `tx` commits. */
export async function sendHubMessages(tx: Queries, messages: HubMessage[]): Promise<void> {
  if (messages.length === 0) return;
  const payloads = messages.map((message) => JSON.stringify(message));
  await sql`select pg_notify(${channel}, payload) from unnest(${payloads}::text[]) as payload`.execute(tx);
}

/** Resolves when the connection is lost or `stop` fires. */
async function listenOnce(connection: pg.ClientConfig, listener: HubMessageListener, stop: AbortSignal): Promise<void> {
  const client = new pg.Client({ ...connection, query_timeout: probeEveryMs });
  const lost = new AbortController();
  const giveUp = (): void => lost.abort();
  stop.addEventListener('abort', giveUp);
  client.on('error', giveUp);
  client.on('notification', ({ payload }) => listener.onMessage(JSON.parse(payload ?? '') as HubMessage));
  try {
    await client.connect();
    await client.query(`listen ${channel}`);
    listener.onConnected(true);
    // A dead connection raises no event, so ping it.
    for (;;) {
      await sleep(probeEveryMs, undefined, { signal: lost.signal });
      await client.query('select 1');
    }
  } catch {
    listener.onConnected(false);
  } finally {
    stop.removeEventListener('abort', giveUp);
    void client.end();
  }
}

/** Listens until `stop`, through restarts of the database. Resolves once the first attempt has an outcome. */
export function receiveHubMessages(
  connection: pg.ClientConfig,
  listener: HubMessageListener,
  stop: AbortSignal,
): Promise<void> {
  return new Promise((attempted) => {
    const watched: HubMessageListener = {
      onMessage: (message) => listener.onMessage(message),
      onConnected(connected) {
        listener.onConnected(connected);
        attempted();
      },
    };
    void (async () => {
      while (!stop.aborted) {
        await listenOnce(connection, watched, stop);
        await sleep(reconnectAfterMs, undefined, { ref: false });
      }
    })();
  });
}
