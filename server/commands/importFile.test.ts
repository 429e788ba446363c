import { readdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { expect, onTestFinished, test } from 'vitest';

import { workbook } from '../imports/testing/files';
import { runCommand } from '../testing/commandLine';
import { temporaryDatabase } from '../testing/temporaryDatabase';

async function setUp(content) {
  const { url, folder, drop } = await temporaryDatabase();
  onTestFinished(drop);
  await writeFile(join(folder, 'list'), content);
  return { folder, run: (...args) => runCommand(args, { DATABASE_URL: url }, folder) };
}

test('a preview prints the records alone as JSON and creates nothing; --apply creates the database', async () => {
  const { folder, run } = await setUp(
    await workbook({
      Bins: [
        ['id', 'name', 'N', 'E'],
        ['b1', 'Centar', 44.98, 16.71],
      ],
    }),
  );
  const command = ['import', 'bins', 'list', '--column', 'lat=N', '--column', 'lon=E', '--categories', 'glass'];
  const preview = await run(...command, '--json');
  expect(JSON.parse(preview.stdout)).toEqual({
    items: [{ id: 'b1', name: 'Centar', address: '', lat: 44.98, lon: 16.71, categories: ['glass'], status: 'online' }],
  });
  expect(await readdir(folder)).toEqual(['list']);

  expect(await run(...command, '--apply')).toMatchObject({
    code: 0,
    stdout: expect.stringContaining('Imported: 1 new'),
    stderr: expect.stringContaining('Created the database'),
  });
  expect((await run(...command)).stdout).toContain('0 new, 0 changed, 1 unchanged');
  expect((await run('bins', 'key', 'b1')).code).toBe(0);
});

test('a bad row fails the command, creates nothing, and can be skipped', async () => {
  const { folder, run } = await setUp('item,category,language\nDemijohn,glass,en\nLog,wood,en');
  expect(await run('import', 'guide', 'list', '--apply', '--json')).toEqual({
    code: 1,
    stdout: '',
    stderr: expect.stringMatching(/--skip-bad-rows to import the other 1\.\nLine 3: category "wood"/),
  });
  expect(await readdir(folder)).toEqual(['list']);
  expect((await run('import', 'guide', 'list', '--apply', '--skip-bad-rows')).stdout).toContain(
    '1 new, 0 changed, 0 unchanged, 1 skipped',
  );
});

test.each([
  [['nowhere.csv'], 'Cannot read nowhere.csv: there is no such file.\n'],
  [['list', '--column', 'lat'], '--column takes FIELD=HEADER, such as lat=LATITUD, not "lat".\n'],
])('%j fails in one line', async (args, stderr) => {
  const { run } = await setUp('');
  expect(await run('import', 'bins', ...args)).toEqual({ code: 1, stdout: '', stderr });
});
