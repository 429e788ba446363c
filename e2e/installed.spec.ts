import { execFile, execFileSync, spawnSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { existsSync, mkdirSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { promisify } from 'node:util';

import { type Page, test } from '@playwright/test';

import { packagePath } from '../server/config/paths';
import { openMailbox } from '../dev/mailbox';
import { workbook } from '../server/imports/testing/files';
import { startServerProcess } from '../server/testing/commandLine';
import { startNginx } from '../server/testing/nginx';
import { type Resident, Town } from '../server/testing/people';
import { RunningAgent } from '../server/testing/runningAgent';
import { expect, Phone } from './app/phone';

const folder = join(tmpdir(), `recycling-installed-${randomUUID()}`);
const command = join(folder, 'node_modules/.bin/recycling-rewards');
const shipped = (name: string): string => join(folder, 'node_modules/recycling-rewards/deploy', name);
// Without what `npm run` adds, which would tie the inner npm to this checkout.
const plainEnv = Object.fromEntries(Object.entries(process.env).filter(([name]) => !/^npm_/.test(name)));

const run = (program: string, args: string[], env = {}, cwd = folder): string =>
  execFileSync(program, args, { cwd, env: { ...plainEnv, ...env }, encoding: 'utf8' }).trim();

function packed(): string {
  const printed = run('npm', ['pack', '--silent', '--pack-destination', folder], {}, packagePath(''));
  return join(folder, printed.split('\n').at(-1) ?? '');
}

test.beforeAll(() => {
  test.setTimeout(30 * 60_000);
  mkdirSync(folder);
  writeFileSync(join(folder, 'package.json'), '{"private": true}');
  run('npm', ['install', process.env.INSTALL_FROM === 'git' ? `git+${pathToFileURL(packagePath(''))}` : packed()]);
});

test.afterAll(() => rmSync(folder, { recursive: true }));

async function expectMainJob(
  page: Page,
  town: Town,
  resident: Resident,
  putBagIn: (token: string) => Promise<unknown>,
): Promise<void> {
  const phone = new Phone(page, town);
  await phone.openAs(resident);
  await phone.tap('New code', /^Glass/);
  await putBagIn(await phone.scan());
  await expect(phone.text('+10 points')).toBeVisible();

  await page.goto(`${town.url}/admin/`);
  await expect(page.getByRole('button', { name: 'Send passcode' })).toBeVisible();
}

test('the install holds no Expo, no React and no mail server', () => {
  const packages = ['express', 'expo', 'react', 'react-native', 'smtp-server'];
  expect(packages.filter((name) => existsSync(join(folder, 'node_modules', name)))).toEqual(['express']);
});

test('the install holds nothing of the demo', () => {
  expect(existsSync(shipped('../dev'))).toBe(false);
  const built = readdirSync(shipped('../dist'), { recursive: true }).filter((file) => /\.(m?js|html)$/.test(file));
  expect(built).toContain('cli/main.js');
  const traces = /\/demo\b|\(made up\)|stand-in|operator@example/i;
  expect(built.filter((file) => traces.test(readFileSync(shipped(`../dist/${file}`), 'utf8')))).toEqual([]);
});

test('the shipped unit passes systemd-analyze without a warning', () => {
  const { status, stderr } = spawnSync('systemd-analyze', ['verify', shipped('recycling-rewards.service')]);
  // It also loads the machine's own units, and may have remarks on those.
  expect([status, String(stderr).match(/.*recycling-rewards.*/g)]).toEqual([0, null]);
});

test('the installed serve runs the main job and the hub through nginx, with the shipped files', async ({ browser }) => {
  const mailbox = await openMailbox();
  const env = { SETTINGS_FILE: join(folder, 'settings.env') };
  const settings = readFileSync(shipped('recycling-rewards.env'), 'utf8')
    .replaceAll('/var/lib/recycling-rewards', folder)
    .replace(/^#SMTP_URL=.*/m, `SMTP_URL=${mailbox.smtpUrl}`)
    .replace(/^#MAIL_FROM/m, 'MAIL_FROM');
  writeFileSync(env.SETTINGS_FILE, settings);
  const bins = [
    ['id', 'lat', 'lon', 'categories'],
    ['b1', 44.98, 16.71, 'glass'],
  ];
  writeFileSync(join(folder, 'bins.xlsx'), await workbook({ Bins: bins }));
  run(command, ['import', 'bins', 'bins.xlsx', '--apply'], env);
  const server = await startServerProcess(['serve'], env, command);
  const nginx = await startNginx(server.url, shipped('nginx.conf'));
  const townAt = (address: string): Town =>
    new (class extends Town {
      url = address;
      latestPasscode = async () => mailbox.letters[0].passcode;
    })();
  const agent = new RunningAgent({
    server: nginx.url,
    bin: { id: 'b1', key: run(command, ['bins', 'key', 'b1'], env) },
    queue: join(folder, 'queue'),
    program: [shipped('../dist/bin-agent.mjs')],
    env: { NODE_EXTRA_CA_CERTS: nginx.caFile },
  });
  const page = await browser.newPage({ ignoreHTTPSErrors: true });
  let fromHub = '';
  page.on('websocket', (socket) => socket.on('framereceived', ({ payload }) => (fromHub += payload)));

  try {
    await expectMainJob(page, townAt(nginx.url), await townAt(server.url).owner(), async (token) => {
      // The hub's answer to the handshake.
      await expect.poll(() => fromHub).toContain('{}');
      expect(await agent.ask({ scanned: token })).toEqual({ result: 'ok', category: 'glass' });
      await agent.ask({ deposited: token });
    });
    expect(fromHub).toContain('"codeUsed"');
    const accessLog = readFileSync(join(nginx.folder, 'access.log'), 'utf8');
    expect([accessLog.includes('/bin/disposals'), accessLog.includes('access_token')]).toEqual([true, false]);
    const overHttp = ['--silent', '--head', '--unix-socket', join(nginx.folder, 'http.sock'), 'http://localhost/app/'];
    expect(run('curl', overHttp)).toContain('Location: https://localhost/app/');
    expect(run(command, ['audit'], env)).toContain('holds');
    // Not `run`, which would block the mail server that `doctor` logs in to.
    const { stdout } = await promisify(execFile)(command, ['doctor'], { env: { ...plainEnv, ...env } });
    expect(stdout).toMatch(/Last backup +\S+\/data\/backups\/city-/);
  } finally {
    await Promise.all([page.close(), agent.stop('SIGKILL'), nginx.stop(), server.stop(), mailbox.close()]);
  }
});
