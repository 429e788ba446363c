import { randomUUID } from 'node:crypto';

import {
  type CallRequest,
  calls,
  type Category,
  type DisposalCode,
  type Household,
  type User,
} from '@recycling/contract';

import { type Answer, Caller } from './caller';

export class Resident extends Caller {
  constructor(
    url: () => string,
    override readonly token: string,
    readonly user: User,
  ) {
    super(url, token);
  }

  issue(category: Category = 'plastic'): Promise<DisposalCode> {
    return this.call(calls.issueCode, { body: { category } });
  }

  async household(): Promise<Household> {
    const { household } = await this.call(calls.readAccount);
    if (!household) throw new Error(`${this.user.email} has no household`);
    return household;
  }

  /** Issues a code, has `bin` confirm it, and returns it with its receipt. */
  async dispose(bin: StandInBin, category: Category = 'plastic'): Promise<DisposalCode> {
    const { id, token } = await this.issue(category);
    const { body } = await bin.confirm(token);
    if (body.result !== 'ok') throw new Error(`The bin was told ${JSON.stringify(body)}`);
    return this.call(calls.readCode, { params: { id } });
  }
}

export class StandInBin extends Caller {
  constructor(
    url: () => string,
    readonly key: string,
    readonly id: string,
  ) {
    super(url, key);
  }

  check(token: string): Promise<Answer> {
    return this.attempt(calls.checkCode, { body: { token, binId: this.id } });
  }

  confirm(token: string, more: Partial<CallRequest<typeof calls.confirmDisposal>['body']> = {}): Promise<Answer> {
    return this.attempt(calls.confirmDisposal, { body: { token, binId: this.id, ...more } });
  }
}

export const freshEmail = (): string => `user-${randomUUID().slice(0, 8)}@example.org`;

/** Makes residents as the app does: through the HTTP calls and the mail. */
export abstract class Town {
  readonly visitor = new Caller(() => this.url);

  abstract get url(): string;

  /** The passcode in the newest mail to that address. */
  abstract latestPasscode(email: string): Promise<string>;

  async mailPasscode(email: string): Promise<string> {
    await this.visitor.call(calls.requestPasscode, { body: { email } });
    return this.latestPasscode(email);
  }

  async signIn(email = freshEmail()): Promise<Resident> {
    const passcode = await this.mailPasscode(email);
    const { token, user } = await this.visitor.call(calls.signIn, { body: { email, passcode } });
    return new Resident(() => this.url, token, user);
  }

  /** A new user who owns a new household. */
  async owner(name = 'Test home', email?: string): Promise<Resident> {
    const owner = await this.signIn(email);
    await owner.call(calls.createHousehold, { body: { name } });
    return owner;
  }

  /** A new user who has joined `owner`'s household. */
  async memberWith(owner: Resident, email?: string): Promise<Resident> {
    const member = await this.signIn(email);
    await member.call(calls.joinHousehold, { body: { code: (await owner.household()).joinCode } });
    return member;
  }
}
