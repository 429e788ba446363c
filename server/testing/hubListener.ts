import { type HubConnection, HubConnectionBuilder, type IHttpConnectionOptions, LogLevel } from '@microsoft/signalr';
import { type HubEventName, hubEvents, hubPath } from '@recycling/contract';
import { onTestFinished } from 'vitest';

import type { Caller } from './caller';

export interface HubListener {
  connection: HubConnection;
  /** In order of arrival, each argument checked against the contract. */
  events: [HubEventName, unknown][];
}

/** The stock SignalR client, connected until the test ends. */
export async function listenToHub(caller: Caller, options: IHttpConnectionOptions = {}): Promise<HubListener> {
  const connection = new HubConnectionBuilder()
    .withUrl(caller.url() + hubPath, { accessTokenFactory: () => caller.token ?? '', ...options })
    .configureLogging(LogLevel.None)
    .build();
  const events: HubListener['events'] = [];
  for (const [name, schema] of Object.entries(hubEvents)) {
    connection.on(name, (argument) => void events.push([name as HubEventName, schema.strict().parse(argument)]));
  }
  await connection.start();
  onTestFinished(() => connection.stop());
  return { connection, events };
}
