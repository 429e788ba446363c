import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { existsSync, mkdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';

import { type Page, test } from '@playwright/test';

import { packagePath } from '../server/config/paths';
import { openMailbox } from '../server/demo/mailbox';
import { workbook } from '../server/imports/testing/files';
import { startServerProcess } from '../server/testing/commandLine';
import { StandInBin, Town } from '../server/testing/people';
import { expect, Phone } from './app/phone';
import { DemoCity } from './testing/demoCity';

const folder = join(tmpdir(), `recycling-installed-${randomUUID()}`);
const command = join(folder, 'node_modules/.bin/recycling-rewards');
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

async function expectMainJob(page: Page, town: Town, bin: StandInBin): Promise<void> {
  const phone = new Phone(page, town);
  await phone.openAs(await town.owner());
  await phone.tap('New code', /^Glass/);
  await bin.confirm(await phone.scan());
  await expect(phone.text('+10 points')).toBeVisible();

  await page.goto(`${town.url}/admin/`);
  await expect(page.getByRole('button', { name: 'Send passcode' })).toBeVisible();
}

test('the install holds no Expo and no React', () => {
  expect(
    ['express', 'expo', 'react', 'react-native'].filter((name) => existsSync(join(folder, 'node_modules', name))),
  ).toEqual(['express']);
});

test('the installed demo runs the main job', async ({ page }) => {
  const city = await DemoCity.start(command);
  try {
    await expectMainJob(page, city, await city.bin());
    await page.goto(`${city.url}/demo`);
    await expect(page.locator('#bin')).toHaveValue('b1');
  } finally {
    await city.remove();
  }
});

test('the installed serve runs the main job from an imported workbook', async ({ page }) => {
  const mailbox = await openMailbox();
  const env = { DATABASE_URL: join(folder, 'city.sqlite'), SMTP_URL: mailbox.smtpUrl, MAIL_FROM: 'city@example.org' };
  writeFileSync(
    join(folder, 'bins.xlsx'),
    await workbook({
      Bins: [
        ['id', 'lat', 'lon', 'categories'],
        ['b1', 44.98, 16.71, 'glass'],
      ],
    }),
  );
  run(command, ['import', 'bins', 'bins.xlsx', '--apply'], env);
  const server = await startServerProcess(['serve'], env, command);
  const town = new (class extends Town {
    url = server.url;
    latestPasscode = async () => mailbox.letters[0].passcode;
  })();

  try {
    await expectMainJob(page, town, new StandInBin(() => server.url, run(command, ['bins', 'key', 'b1'], env), 'b1'));
    expect(run(command, ['audit'], env)).toContain('holds');
  } finally {
    await Promise.all([server.stop(), mailbox.close()]);
  }
});
