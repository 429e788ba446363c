import { existsSync, linkSync, statSync, writeFileSync } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { expect, onTestFinished, test } from 'vitest';

import { removeGradually } from './disk';

test('a large file is removed, and a hard link to it stays whole until it is removed too', async () => {
  const folder = await mkdtemp(join(tmpdir(), 'recycling-test-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  const [copy, snapshot] = [join(folder, 'copy'), join(folder, 'snapshot')];
  writeFileSync(copy, Buffer.alloc(40e6));
  linkSync(copy, snapshot);

  await removeGradually(copy);
  expect([existsSync(copy), statSync(snapshot).size]).toEqual([false, 40e6]);

  await removeGradually(snapshot);
  expect(existsSync(snapshot)).toBe(false);
});
