import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { createInterface } from 'node:readline';

import { calls } from '@recycling/contract';
import { expect, onTestFinished, test } from 'vitest';

import { packagePath } from '../server/config/paths';
import { agentAtBin, patiently } from './testing/agentAtBin';

/** A pseudo-terminal at `path`, with the test as the device on its other end. */
async function plugIn(path: string) {
  const socat = spawn('socat', [`PTY,link=${path},rawer`, 'STDIO']);
  onTestFinished(() => void socat.kill());
  const lines = createInterface(socat.stdout)[Symbol.asyncIterator]();
  await expect.poll(() => existsSync(path), patiently).toBe(true);
  return { path, write: (text: string) => socat.stdin.write(text), read: async () => (await lines.next()).value };
}

test('the example on the page for bin makers joins a serial scanner and a flap to the agent', async () => {
  const { city, bin, owner, code, proxy, queue, points, queueFiles } = await agentAtBin();
  const { folder } = city.environment.storage;
  const [scanner, flap] = await Promise.all(['scanner', 'flap'].map((name) => plugIn(join(folder, name))));
  const [, example] = /^```js\n(.*?)^```/ms.exec(await readFile(packagePath('docs/bin-makers.md'), 'utf8'));
  await writeFile(join(folder, 'firmware.mjs'), example);
  const agent = [packagePath('dist/bin-agent.mjs'), '--server', proxy.url, '--bin', bin.id, '--queue', queue];
  const firmware = spawn(process.execPath, [join(folder, 'firmware.mjs'), scanner.path, flap.path, ...agent], {
    env: { PATH: process.env.PATH, BIN_KEY: bin.key },
  });
  onTestFinished(() => void firmware.kill());
  const faults = () => proxy.posts.filter(({ path }) => path === '/bin/heartbeats').map(({ body }) => body.fault);
  const scan = (text: string) => {
    scanner.write(`${text}\r`);
    return flap.read();
  };

  expect(await scan(`{"deposited": "${code.token}"}`)).toBe('REFUSE');
  expect(await scan(`]Q1${code.token}`)).toBe('OPEN plastic');
  flap.write('JAMMED\r\n');
  await expect.poll(() => faults().at(-1), patiently).toBe('The flap is jammed');
  expect(await points()).toBe(0);

  // A scanner reads a code several times while it is held there.
  expect(await scan(`${code.token}\r${code.token}`)).toBe('OPEN plastic');
  flap.write('BAG 1250\r\n');
  await expect.poll(points, patiently).toBe(10);
  expect((await owner.call(calls.readCode, { params: code })).receipt.weightGrams).toBe(1250);
  await expect.poll(() => faults().at(-1), patiently).toBeUndefined();
  expect(await scan(code.token)).toBe('REFUSE');

  proxy.intercept = () => 'drop the request';
  expect(await scan((await owner.issue('glass')).token)).toBe('OPEN glass');
  flap.write('BAG nan\r\n');
  await expect.poll(queueFiles, patiently).toHaveLength(1);
  proxy.intercept = () => 'pass';
  await expect.poll(points, patiently).toBe(20);

  firmware.kill();
  expect(await once(firmware, 'exit')).toEqual([0, null]);
});
