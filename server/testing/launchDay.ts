import { setTimeout as sleep } from 'node:timers/promises';

import { calls } from '@recycling/contract';
import type { SMTPServerOptions } from 'smtp-server';

import type { Mailbox } from '../../dev/mailbox';
import type { Caller } from './caller';

export const smtpRefusal = (responseCode: number): Error => Object.assign(new Error('Not now'), { responseCode });

/** A mail server that allows 3 connections, takes its time over each mail, and greylists every tenth address once. */
export function strictMailServer(msPerMail: number): SMTPServerOptions {
  const seen = new Set<string>();
  return {
    maxClients: 3,
    onRcptTo({ address }, _session, done) {
      const isGreylisted = !seen.has(address) && seen.add(address).size % 10 === 0;
      setTimeout(() => done(isGreylisted ? smtpRefusal(451) : undefined), msPerMail);
    },
  };
}

const patienceMs = 60_000;

/** Each resident asks once, waits for the mail and signs in, from one of three addresses. Returns what went wrong. */
export async function signInCrowd(
  visitor: Caller,
  mailbox: Mailbox,
  { residents, atOnce }: { residents: number; atOnce: number },
): Promise<string[]> {
  const failures: string[] = [];
  async function signIn(index: number): Promise<void> {
    const email = `resident-${index}@example.org`;
    const phone = visitor.withHeaders({ 'X-Forwarded-For': `198.51.100.${index % 3}` });
    await phone.call(calls.requestPasscode, { body: { email } });
    for (let waitedMs = 0; waitedMs < patienceMs; waitedMs += 100) {
      const passcode = mailbox.letters.find(({ to }) => to === email)?.passcode;
      if (passcode) return void (await phone.call(calls.signIn, { body: { email, passcode } }));
      await sleep(100);
    }
    throw new Error(`No mail for ${email}`);
  }

  let next = 0;
  async function queue(): Promise<void> {
    while (next < residents) await signIn(next++).catch(({ message }: Error) => failures.push(message));
  }
  await Promise.all(Array.from({ length: atOnce }, queue));
  return failures;
}
