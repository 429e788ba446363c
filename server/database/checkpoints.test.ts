import { statSync } from 'node:fs';

import { expect, test } from 'vitest';

import { prepareGrounds } from '../testing/testCity';
import { postgresUrl } from '../testing/throwAwayDatabase';

test.skipIf(postgresUrl)(
  "under steady writes SQLite's log starts over, and a report keeps its snapshot meanwhile",
  async () => {
    const { database, storage } = await prepareGrounds();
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
