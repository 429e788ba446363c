import { MessageType } from '@microsoft/signalr';
import type { WebSocket } from 'ws';

import { closeFrame, handshakeReply, pingFrame, readMessages, requireHandshake } from './protocol';

const pingEveryMs = 15_000;
const closeWaitMs = 1000;

/** One phone's socket: its handshake, its pings and its end. */
export class HubConnection {
  private stage: 'opened' | 'greeted' | 'ready' = 'opened';
  private answeredPing = true;

  /** `admit` runs between the client's handshake and its reply, and may throw to reject the client. */
  constructor(
    private readonly socket: WebSocket,
    private readonly admit: () => Promise<void>,
  ) {
    const pings = setInterval(() => this.ping(), pingEveryMs);
    socket.on('close', () => clearInterval(pings));
    socket.on('pong', () => (this.answeredPing = true));
    // ws has closed the socket by now, for an oversized or broken frame.
    socket.on('error', () => this.dropSoon());
    socket.on('message', (data: Buffer) => {
      this.receive(data.toString()).catch(() => this.close('The hub cannot use this message.', true));
    });
  }

  send(frame: string): void {
    if (this.stage === 'ready') this.socket.send(frame);
  }

  close(reason: string, allowReconnect: boolean): void {
    this.send(closeFrame(reason, allowReconnect));
    this.socket.close();
    this.dropSoon();
  }

  private dropSoon(): void {
    setTimeout(() => this.socket.terminate(), closeWaitMs).unref();
  }

  private async receive(frame: string): Promise<void> {
    if (this.stage === 'opened') {
      requireHandshake(frame);
      this.stage = 'greeted';
      await this.admit();
      this.stage = 'ready';
      this.send(handshakeReply);
    } else if (readMessages(frame).some(({ type }) => type !== MessageType.Ping)) {
      this.close('The hub has no methods.', true);
    }
  }

  // The client watches for SignalR's ping. We watch for the socket's pong, which a throttled browser tab still sends.
  private ping(): void {
    if (this.stage !== 'ready' || !this.answeredPing) {
      this.socket.terminate();
      return;
    }
    this.answeredPing = false;
    this.socket.ping();
    this.send(pingFrame);
  }
}
