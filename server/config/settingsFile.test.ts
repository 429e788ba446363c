import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { expect, onTestFinished, test } from 'vitest';

import { packagePath } from './paths';
import { loadSettings } from './settingsFile';

const shipped = packagePath('deploy/recycling-rewards.env');

function fileWith(text: string): string {
  const folder = mkdtempSync(join(tmpdir(), 'recycling-settings-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  writeFileSync(join(folder, 'env'), text);
  return join(folder, 'env');
}

test('the environment wins over the file, and a named file over the default one', () => {
  const [named, usual] = [fileWith('PORT=1\nHOST=named\nWEEKLY_CODE_LIMIT=3'), fileWith('HOST=usual')];
  expect(loadSettings({}, usual)).toMatchObject({ file: usual, host: 'usual' });
  expect(loadSettings({ SETTINGS_FILE: named, PORT: '2', HOST: '' }, usual)).toMatchObject({
    file: named,
    port: 2,
    host: 'named',
    weeklyCodeLimit: 3,
  });
});

test('a file as Notepad saves it reads like a clean one', () => {
  const file = fileWith(
    '\ufeffPORT = 8\r\n# Don\'t\r\nstray words\r\nOPERATOR_NAME="Čistoća #1"\r\nBACKUP_DIR=OFF \r\n',
  );
  expect(loadSettings({}, file)).toMatchObject({ port: 8, contact: { name: 'Čistoća #1' }, backupDir: null });
});

test('a file that cannot be read is an error, except a default one that is missing or that systemd has read', () => {
  const [missing, unreadable] = [`${fileWith('')}.missing`, tmpdir()];
  const smtp = { SMTP_URL: 'smtp://127.0.0.1:1' };
  expect(loadSettings({}, missing).file).toBeNull();
  expect(loadSettings(smtp, unreadable).file).toBeNull();
  expect(() => loadSettings({}, unreadable)).toThrow(`Cannot read the settings file ${unreadable}`);
  expect(() => loadSettings({ ...smtp, SETTINGS_FILE: missing })).toThrow(`Cannot read the settings file ${missing}`);
});

test('the shipped file names an absolute database, and its examples are valid', () => {
  const settings = loadSettings({}, shipped);
  expect(settings.databaseUrl).toMatch(/^\/var\/lib\/recycling-rewards\//);

  const everyLine = loadSettings({}, fileWith(readFileSync(shipped, 'utf8').replace(/^#(?=\w)/gm, '')));
  const { file, smtpUrl, mailFrom, contact, mapTiles } = everyLine;
  expect(everyLine).toEqual({ ...settings, file, smtpUrl, mailFrom, contact, mapTiles });
  expect([smtpUrl, mailFrom, ...Object.values(contact), mapTiles].filter((value) => !value)).toEqual([]);
});
