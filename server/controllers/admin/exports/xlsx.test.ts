import { setTimeout as sleep } from 'node:timers/promises';

import { expect, test } from 'vitest';

import { writeXlsx } from './xlsx';

const write = (pages) => writeXlsx({ name: 'disposals', columns: ['bin'], pages }, 'UTC', 'en');

test('an endless export is read only as far as the caller takes it, and is closed when the caller leaves', async () => {
  let rowsRead = 0;
  let isClosed = false;
  async function* pages() {
    try {
      for (; ; await sleep(0)) yield Array.from({ length: 500 }, () => [`${++rowsRead} ${crypto.randomUUID()}`]);
    } finally {
      isClosed = true;
    }
  }
  let bytes = 0;
  for await (const chunk of write(pages())) {
    if ((bytes += chunk.length) < 50_000) continue;
    await sleep(500);
    break;
  }
  expect(rowsRead).toBeLessThan(15_000);
  await expect.poll(() => isClosed).toBe(true);
});

test('a read that fails halfway fails the download', async () => {
  async function* pages() {
    yield [['Pijaca']];
    throw new Error('The database went away.');
  }
  await expect(new Response(write(pages())).arrayBuffer()).rejects.toThrow('The database went away.');
});
