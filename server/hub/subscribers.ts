import type { HubMessage } from '../database/database';
import type { HubConnection } from './connection';
import { eventFrame } from './protocol';

export interface Subscriber {
  connection: HubConnection;
  userId: string;
  tokenHash: string;
  /** Undefined until it is known. */
  householdId?: string | null;
}

class Groups {
  private readonly byKey = new Map<string, Set<Subscriber>>();

  of(key: string): Subscriber[] {
    return [...(this.byKey.get(key) ?? [])];
  }

  all(): Subscriber[] {
    return [...this.byKey.values()].flatMap((group) => [...group]);
  }

  add(key: string, listener: Subscriber): void {
    this.byKey.set(key, (this.byKey.get(key) ?? new Set<Subscriber>()).add(listener));
  }

  remove(key: string, listener: Subscriber): void {
    const group = this.byKey.get(key);
    if (group?.delete(listener) && group.size === 0) this.byKey.delete(key);
  }
}

/** The clients connected to this server, and the household whose events each may receive. */
export class Subscribers {
  private readonly users = new Groups();
  private readonly households = new Groups();

  connectionsOf(userId: string): number {
    return this.users.of(userId).length;
  }

  add(listener: Subscriber): void {
    this.users.add(listener.userId, listener);
  }

  remove(listener: Subscriber): void {
    this.move(listener, null);
    this.users.remove(listener.userId, listener);
  }

  move(listener: Subscriber, householdId: string | null): void {
    if (listener.householdId) this.households.remove(listener.householdId, listener);
    listener.householdId = householdId;
    if (householdId) this.households.add(householdId, listener);
  }

  deliver(message: HubMessage): void {
    if (message.kind === 'event') {
      for (const { connection } of this.households.of(message.householdId)) {
        connection.send(eventFrame(message.name, message.argument));
      }
      return;
    }
    for (const listener of this.users.of(message.userId)) {
      if (message.kind === 'membership') {
        this.move(listener, message.householdId);
      } else if (message.tokenHash === undefined || message.tokenHash === listener.tokenHash) {
        this.dismiss(listener, 'This sign-in has ended.', false);
      }
    }
  }

  dismissAll(reason: string): void {
    for (const listener of this.users.all()) this.dismiss(listener, reason, true);
  }

  private dismiss(listener: Subscriber, reason: string, allowReconnect: boolean): void {
    this.remove(listener);
    listener.connection.close(reason, allowReconnect);
  }
}
