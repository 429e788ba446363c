import { setTimeout as sleep } from 'node:timers/promises';

import { calls } from '@recycling/contract';
import { expect, test } from 'vitest';

import { strictMailServer, signInCrowd, smtpRefusal } from '../testing/launchDay';
import { cityWithMail } from '../testing/mailServer';

const email = 'ana@example.com';

const refusingRecipients = (responseCode: number, text: string) => ({
  onRcptTo: (_to, _session, done) => done(Object.assign(new Error(text), { responseCode })),
});

test('a mail server that takes the mail and answers late: 202 without waiting for it, and the passcode works', async () => {
  let answer = () => {};
  let raw = '';
  const { city } = await cityWithMail({
    onData(stream, _session, done) {
      stream.on('data', (chunk) => (raw += chunk));
      answer = done;
    },
  });

  await city.visitor.call(calls.requestPasscode, { body: { email } });

  const passcode = /Subject: (\d+)/.exec(raw)![1];
  expect((await city.visitor.attempt(calls.signIn, { body: { email, passcode } })).status).toBe(200);
  expect(raw).toContain('Auto-Submitted: auto-generated');
  answer();
});

test('a recipient that is refused for good is a bad address, is not tried again, and counts', async () => {
  let tries = 0;
  const { city } = await cityWithMail({ onRcptTo: (_to, _session, done) => done((tries++, smtpRefusal(550))) });
  const words = [];
  for (let count = 0; count < 7; count += 1) {
    words.push((await city.visitor.attempt(calls.requestPasscode, { body: { email } })).body.error);
  }
  expect(words).toEqual([...Array(5).fill('bad_address'), 'rate_limited', 'rate_limited']);
  expect([tries, city.context.mailer.failure()]).toEqual([5, null]);
  expect(city.logLines.join()).not.toContain(email);
});

test.each([
  ['our sender', { onMailFrom: (_from, _session, done) => done(smtpRefusal(550)) }],
  ['mail without a password', { onRcptTo: (_to, _session, done) => done(smtpRefusal(530)) }],
  ['our sender with 554 5.7.1', refusingRecipients(554, '5.7.1 Relay access denied')],
  ['our sender with 553 5.7.1', refusingRecipients(553, '5.7.1 Sender address rejected: not owned by user')],
])("a mail server that refuses %s is the city's fault, not the address's", async (_what, habits) => {
  const { city } = await cityWithMail(habits);
  expect((await city.visitor.attempt(calls.requestPasscode, { body: { email } })).body.error).toBe('mail_unavailable');
  expect((await city.visitor.attempt(calls.readChecks)).body).toEqual({ failing: ['mail'] });
});

test.each([
  [550, '5.1.1 No such user', []],
  [451, '4.7.1 Greylisted', []],
  [454, '4.7.1 Relay access denied', ['mail']],
])('after %i %s for a recipient, the failing checks are %j', async (code, text, failing) => {
  const { city } = await cityWithMail(refusingRecipients(code, text));
  await city.visitor.attempt(calls.requestPasscode, { body: { email } });
  expect((await city.visitor.attempt(calls.readChecks)).body).toEqual({ failing });
});

test('a mail server that turns a connection away as busy is asked again after a pause', async () => {
  let connections = 0;
  const { city, mailbox } = await cityWithMail({
    onConnect: (_session, done) => done((connections += 1) === 1 ? smtpRefusal(421) : undefined),
  });
  await city.visitor.call(calls.requestPasscode, { body: { email } });
  await sleep(500);
  expect(connections).toBe(1);
  await expect.poll(() => mailbox.letters, { timeout: 20_000 }).toHaveLength(1);
});

test('launch day: a crowd behind three addresses, each past its limit, signs in through a fussy mail server', async () => {
  const { city, mailbox } = await cityWithMail(strictMailServer(20), { RATE_LIMIT_FACTOR: '0.05' });
  const failures = await signInCrowd(city.visitor, mailbox, { residents: 60, atOnce: 12 });
  expect(failures).toEqual([]);
});
