import { statSync } from 'node:fs';

import { expect, test } from 'vitest';

import { prepareEnvironment } from '../testing/testCity';
import { postgresUrl } from '../testing/temporaryDatabase';

test.skipIf(postgresUrl)(
  "under steady writes SQLite's log starts over, and a report keeps its snapshot meanwhile",
  async () => {
    const { database, storage } = await prepareEnvironment();
    const logBytes = () => statSync(`${storage.url}-wal`).size;
    let written = 0;
    const addRow = () =>
      database.write((tx) =>
        tx
          .insertInto('revisions')
          .values({ name: `row ${written++}`, value: '' })
          .execute(),
      );
    const count = async (db = database.read) => (await db.selectFrom('revisions').select('name').execute()).length;
    const writeRows = async (rows: number) => {
      for (let done = 0; done < rows; done += 20) await Promise.all(Array.from({ length: 20 }, addRow));
    };

    const before = await count();
    await database.report(async (snapshot) => {
      expect(await count(snapshot)).toBe(before);
      await writeRows(8000);
      expect(await count(snapshot)).toBe(before);
    });

    await expect
      .poll(
        async () => {
          const bytes = logBytes();
          await writeRows(500);
          return logBytes() - bytes;
        },
        { timeout: 50_000, interval: 1 },
      )
      .toBe(0);
    expect(await count()).toBe(before + written);
  },
);

test.skipIf(postgresUrl)('a log of many cuts is emptied, once no long read needs it', async () => {
  const { database, storage } = await prepareEnvironment();
  const logBytes = () => statSync(`${storage.url}-wal`).size;
  const picture = { id: 'large', type: 'image/png', bytes: Buffer.alloc(20e6, 1) };

  await database.report(async (snapshot) => {
    await snapshot.selectFrom('pictures').select('id').execute();
    await database.write((tx) => tx.insertInto('pictures').values(picture).execute());
    await database.emptyLog();
    expect(logBytes()).toBeGreaterThan(20e6);
  });
  await database.emptyLog();

  expect(logBytes()).toBe(0);
  const stored = await database.read.selectFrom('pictures').select('bytes').executeTakeFirstOrThrow();
  expect(picture.bytes.equals(stored.bytes)).toBe(true);
});
