import { setImmediate as nextTurn } from 'node:timers/promises';

import { batchSize } from '../models/batches';

/** Hands out a long list a batch at a time, and lets a server answer its callers in between. */
export async function* inBatches<Item>(items: Item[]): AsyncGenerator<Item[]> {
  for (let start = 0; start < items.length; start += batchSize) {
    if (start > 0) await nextTurn();
    yield items.slice(start, start + batchSize);
  }
}

/** A call on PostgreSQL takes a turn for each of its queries, so it waits for many of these. */
const yieldEveryMs = 2;

export async function forEachYielding<Item>(items: Item[], visit: (item: Item, index: number) => void): Promise<void> {
  let turnEnds = performance.now() + yieldEveryMs;
  for (const [index, item] of items.entries()) {
    visit(item, index);
    if (performance.now() < turnEnds) continue;
    await nextTurn();
    turnEnds = performance.now() + yieldEveryMs;
  }
}

/** Visits the rows of a whole table, which `pageAfter` reads in the order of their ids. */
export async function eachStored<Row extends { id: string }>(
  pageAfter: (id: string) => Promise<Row[]>,
  visit: (row: Row) => void,
): Promise<void> {
  for (let after: string | undefined = ''; after !== undefined; await nextTurn()) {
    const page: Row[] = await pageAfter(after);
    page.forEach(visit);
    after = page.at(-1)?.id;
  }
}
