import { randomUUID } from 'node:crypto';

import { type HubMessage, JsonHubProtocol, MessageType, NullLogger } from '@microsoft/signalr';
import * as z from 'zod';

// SignalR has no server for Node, so this implements the part of its JSON protocol that a hub without methods needs.

const recordSeparator = '\u001e';
const protocol = new JsonHubProtocol();
const handshakeSchema = z.object({ protocol: z.literal(protocol.name), version: z.int().min(0).max(protocol.version) });

export const handshakeReply = `{}${recordSeparator}`;
export const pingFrame = protocol.writeMessage({ type: MessageType.Ping });

/** The ids mean nothing here, so a client may negotiate with one server and connect to another. */
export function negotiation(): object {
  return {
    negotiateVersion: 1,
    connectionId: randomUUID(),
    connectionToken: randomUUID(),
    availableTransports: [{ transport: 'WebSockets', transferFormats: ['Text'] }],
  };
}

/** Throws unless the frame opens with a handshake for the JSON protocol. */
export function requireHandshake(frame: string): void {
  handshakeSchema.parse(JSON.parse(frame.slice(0, Math.max(frame.indexOf(recordSeparator), 0))));
}

/** Throws on anything but whole messages. */
export function readMessages(frame: string): HubMessage[] {
  return protocol.parseMessages(frame, NullLogger.instance);
}

export function eventFrame(target: string, argument: unknown): string {
  return protocol.writeMessage({ type: MessageType.Invocation, target, arguments: [argument] });
}

export function closeFrame(error: string, allowReconnect: boolean): string {
  return protocol.writeMessage({ type: MessageType.Close, error, allowReconnect });
}
