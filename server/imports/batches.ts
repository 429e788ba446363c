import { setImmediate as nextTurn } from 'node:timers/promises';

import { batchSize } from '../models/batches';

/** Yields a long list in batches, and lets the server answer other requests in between. */
export async function* inBatches<Item>(items: Item[]): AsyncGenerator<Item[]> {
  for (let start = 0; start < items.length; start += batchSize) {
    if (start > 0) await nextTurn();
    yield items.slice(start, start + batchSize);
  }
}

/** Short, because a request on PostgreSQL waits this long once for each of its queries. */
const yieldEveryMs = 2;

export async function forEachYielding<Item>(items: Item[], visit: (item: Item, index: number) => void): Promise<void> {
  let yieldAt = performance.now() + yieldEveryMs;
  for (const [index, item] of items.entries()) {
    visit(item, index);
    if (performance.now() < yieldAt) continue;
    await nextTurn();
    yieldAt = performance.now() + yieldEveryMs;
  }
}

/** Visits the rows of a whole table, which `pageAfter` reads in the order of their ids. */
export async function forEachStored<Row extends { id: string }>(
  pageAfter: (id: string) => Promise<Row[]>,
  visit: (row: Row) => void,
): Promise<void> {
  for (let after: string | undefined = ''; after !== undefined; await nextTurn()) {
    const page: Row[] = await pageAfter(after);
    page.forEach(visit);
    after = page.at(-1)?.id;
  }
}
