import { HttpTransportType, HubConnectionBuilder, HubConnectionState, LogLevel } from '@microsoft/signalr';
import { type HubArgument, type HubEventName, hubEvents, hubPath, parseTolerantly } from '@recycling/contract';

import { serverUrl } from './serverUrl';

export type HubHandlers = { [Name in HubEventName]: (argument: HubArgument<Name>) => void };

interface Hub {
  /** Reconnects at once if the hub is down, without waiting out the backoff. */
  reconnectNow: () => void;
  close: () => void;
}

const firstWaitMs = 500;
const maxWaitMs = 20_000;

/** Stays connected until closed. The client's own reconnect gives up, and never retries the first start. */
export function openHub(token: string, handlers: HubHandlers, onLiveChange: (isLive: boolean) => void): Hub {
  const connection = new HubConnectionBuilder()
    .withUrl(serverUrl + hubPath, {
      accessTokenFactory: () => token,
      transport: HttpTransportType.WebSockets,
      skipNegotiation: true,
    })
    // Its log lines contain the URL, and so the token.
    .configureLogging(LogLevel.None)
    .build();
  let waitMs = firstWaitMs;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let liveSince = 0;
  let isClosed = false;

  function retryLater(): void {
    if (isClosed) return;
    // Also called after each failed start: a rejected WebSocket gives no reason, so the caller must find it out.
    onLiveChange(false);
    // The jitter keeps a whole city from returning at once after a restart.
    timer = setTimeout(connect, waitMs * (0.5 + Math.random() / 2));
    waitMs = Math.min(waitMs * 2, maxWaitMs);
  }

  function connect(): void {
    if (isClosed || connection.state !== HubConnectionState.Disconnected) return;
    clearTimeout(timer);
    connection.start().then(() => {
      liveSince = Date.now();
      if (!isClosed) onLiveChange(true);
    }, retryLater);
  }

  for (const name of Object.keys(hubEvents) as HubEventName[]) {
    connection.on(name, (argument: unknown) => {
      // The SignalR client catches what a handler throws, so an event that cannot be parsed is ignored.
      if (!isClosed) handlers[name](parseTolerantly<unknown>(hubEvents[name], argument) as never);
    });
  }
  connection.onclose(() => {
    if (isClosed) return;
    // A connection that is dropped as soon as it is made keeps backing off.
    if (Date.now() - liveSince > maxWaitMs) waitMs = firstWaitMs;
    retryLater();
  });
  connect();

  return {
    reconnectNow() {
      waitMs = firstWaitMs;
      connect();
    },
    close() {
      isClosed = true;
      clearTimeout(timer);
      connection.stop();
    },
  };
}
