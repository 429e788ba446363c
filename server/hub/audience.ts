import type { Signal } from '../database/database';
import type { HubConnection } from './connection';
import { eventFrame } from './protocol';

export interface Listener {
  connection: HubConnection;
  userId: string;
  tokenHash: string;
  /** Undefined until it is known. */
  householdId?: string | null;
}

class Groups {
  private readonly byKey = new Map<string, Set<Listener>>();

  of(key: string): Listener[] {
    return [...(this.byKey.get(key) ?? [])];
  }

  all(): Listener[] {
    return [...this.byKey.values()].flatMap((group) => [...group]);
  }

  add(key: string, listener: Listener): void {
    this.byKey.set(key, (this.byKey.get(key) ?? new Set<Listener>()).add(listener));
  }

  remove(key: string, listener: Listener): void {
    const group = this.byKey.get(key);
    if (group?.delete(listener) && group.size === 0) this.byKey.delete(key);
  }
}

/** Who is connected to this server, and which household each of them may hear. */
export class Audience {
  private readonly users = new Groups();
  private readonly households = new Groups();

  connectionsOf(userId: string): number {
    return this.users.of(userId).length;
  }

  add(listener: Listener): void {
    this.users.add(listener.userId, listener);
  }

  remove(listener: Listener): void {
    this.move(listener, null);
    this.users.remove(listener.userId, listener);
  }

  move(listener: Listener, householdId: string | null): void {
    if (listener.householdId) this.households.remove(listener.householdId, listener);
    listener.householdId = householdId;
    if (householdId) this.households.add(householdId, listener);
  }

  deliver(signal: Signal): void {
    if (signal.kind === 'event') {
      for (const { connection } of this.households.of(signal.householdId)) {
        connection.send(eventFrame(signal.name, signal.argument));
      }
      return;
    }
    for (const listener of this.users.of(signal.userId)) {
      if (signal.kind === 'membership') {
        this.move(listener, signal.householdId);
      } else if (signal.tokenHash === undefined || signal.tokenHash === listener.tokenHash) {
        this.dismiss(listener, 'This sign-in has ended.', false);
      }
    }
  }

  dismissAll(reason: string): void {
    for (const listener of this.users.all()) this.dismiss(listener, reason, true);
  }

  private dismiss(listener: Listener, reason: string, allowReconnect: boolean): void {
    this.remove(listener);
    listener.connection.close(reason, allowReconnect);
  }
}
