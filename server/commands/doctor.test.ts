import { existsSync, mkdirSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { calls } from '@recycling/contract';
import { expect, onTestFinished, test } from 'vitest';

import { openMailbox } from '../../dev/mailbox';
import { Caller } from '../testing/caller';
import { runCommand, startServerProcess } from '../testing/commandLine';
import { postgresUrl, temporaryDatabase } from '../testing/temporaryDatabase';

const patiently = { timeout: 30_000 };

/** A city that has only a settings file, and a mail server that asks for the password "right". */
async function install() {
  const storage = await temporaryDatabase();
  const mail = { logins: 0, isSenderRefused: false };
  const mailbox = await openMailbox({
    disabledCommands: ['STARTTLS'],
    allowInsecureAuth: true,
    onAuth({ password }, _session, done) {
      mail.logins += 1;
      done(password === 'right' ? null : new Error('Wrong password'), { user: 'city' });
    },
    onRcptTo({ address }, _session, done) {
      const refusal = Object.assign(new Error(`5.7.1 <${address}>: Sender address rejected`), { responseCode: 554 });
      done(mail.isSenderRefused ? refusal : undefined);
    },
  });
  onTestFinished(() => mailbox.close().then(storage.drop));
  const env = { SETTINGS_FILE: join(storage.folder, 'settings.env') };
  const setPassword = (password: string) => {
    const smtpUrl = mailbox.smtpUrl.replace('//', `//city:${password}@`);
    writeFileSync(env.SETTINGS_FILE, `DATABASE_URL=${storage.url}\nSMTP_URL=${smtpUrl}\nMAIL_FROM=city@example.org\n`);
  };
  setPassword('right');

  async function serve() {
    const server = await startServerProcess(['serve'], env);
    onTestFinished(async () => void (await server.stop()));
    const visitor = new Caller(() => server.url);
    const readChecks = async () => {
      const { status, body } = await visitor.attempt(calls.readChecks);
      return [status, ...body.failing];
    };
    return { server, visitor, expectChecks: (...expected) => expect.poll(readChecks, patiently).toEqual(expected) };
  }
  return { storage, mail, mailbox, env, setPassword, serve, doctor: () => runCommand(['doctor'], env) };
}

test('a command in any folder finds the database of the settings file, and says first that it makes one', async () => {
  const { storage, env } = await install();
  const elsewhere = join(storage.folder, 'elsewhere');
  mkdirSync(elsewhere);

  const { stderr } = await runCommand(['operators', 'add', 'ana@example.org'], env, elsewhere);

  expect(stderr).toMatch(/^Creating a new database at /);
  expect((await runCommand(['operators', 'list'], env)).stdout).toBe('ana@example.org\n');
  expect(readdirSync(elsewhere)).toEqual([]);
});

test('doctor passes a sound city and sends no mail, and the checks ask the mail server nothing', async () => {
  const { storage, mail, mailbox, serve, doctor } = await install();
  const { expectChecks } = await serve();
  await expect.poll(() => mail.logins, patiently).toBe(1);
  await expectChecks(200);

  const { code, stdout } = await doctor();

  expect([code, mail.logins, mailbox.letters]).toEqual([0, 2, []]);
  expect(stdout).toMatch(/ok +database\nok +mail\nok +backup\nok +disk\nnote +No contact is set/);
  expect(stdout).toMatch(
    postgresUrl
      ? /backups are the operator's job/
      : new RegExp(`${storage.url}, [\\d.]+ MB\nLast backup .*backups/city-.*sqlite, \\d+ \\w+ old`),
  );
  expect(stdout).not.toContain('right');
});

test('doctor creates no database where there is none', async () => {
  const { storage, doctor } = await install();
  expect(await doctor()).toMatchObject({ code: 1, stdout: expect.stringContaining('FAIL  database: There is no') });
  expect(readdirSync(storage.folder)).toEqual(['settings.env']);
});

test('a wrong mail password fails the checks before anyone asks for a passcode, and not /health', async () => {
  const { setPassword, serve, doctor } = await install();
  setPassword('wrong');
  const { server, visitor, expectChecks } = await serve();

  await expectChecks(503, 'mail');
  expect((await visitor.fetch('/health')).status).toBe(200);
  expect(await doctor()).toMatchObject({ code: 1, stdout: expect.stringMatching(/FAIL +mail: .*535.*\n.*SMTP_URL/) });

  await server.stop();
  setPassword('right');
  await (await serve()).expectChecks(200);
  await expect.poll(async () => (await doctor()).code, patiently).toBe(0);
});

test("doctor knows of a refused sender, which a login cannot show, and does not quote the resident's address", async () => {
  const { mail, serve, doctor } = await install();
  const { visitor, expectChecks } = await serve();
  const askForPasscode = () => visitor.attempt(calls.requestPasscode, { body: { email: 'ana@example.org' } });

  mail.isSenderRefused = true;
  expect((await askForPasscode()).status).toBe(503);
  await expectChecks(503, 'mail');
  const { code, stdout } = await doctor();
  expect([code, stdout]).toEqual([1, expect.stringContaining('answered RCPT TO with 554 5.7.1.\n')]);

  mail.isSenderRefused = false;
  await askForPasscode();
  await expectChecks(200);
  expect((await doctor()).code).toBe(0);
});

test.skipIf(postgresUrl)('lost backups and a damaged database are named, and a nightly copy restores', async () => {
  const { storage, env, serve, doctor } = await install();
  const backups = join(storage.folder, 'backups');
  const first = await serve();
  await first.expectChecks(200);

  rmSync(backups, { recursive: true });
  await first.expectChecks(503, 'backup');
  expect((await doctor()).stdout).toContain(`FAIL  backup: ${backups} holds no backup`);
  expect(existsSync(backups)).toBe(false);
  await first.server.stop();
  const second = await serve();
  await second.expectChecks(200);
  await second.server.stop();

  const whole = readFileSync(storage.url);
  writeFileSync(storage.url, whole.fill(7, whole.length - 20_000));
  expect(await doctor()).toMatchObject({ code: 1, stdout: expect.stringMatching(/FAIL +database: .*damaged/) });
  expect(readFileSync(storage.url).equals(whole)).toBe(true);
  await runCommand(['restore', join(backups, ...readdirSync(backups)), '--force'], env);
  expect((await doctor()).code).toBe(0);
});
