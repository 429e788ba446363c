import { expect, onTestFinished, test } from 'vitest';

import { startFaultProxy } from '../server/testing/faultProxy';
import { startNginx } from '../server/testing/nginx';
import { atOnce } from '../server/testing/races';
import { TestCity } from '../server/testing/testCity';
import { meterDay } from './testing/meteredBin';

async function startBehindNginx(upstream: string) {
  const nginx = await startNginx(upstream);
  onTestFinished(nginx.stop);
  return nginx;
}

test('a day with 20 bags takes one connection for each bag and heartbeat, and a thirtieth of 4 MB', async () => {
  const city = await TestCity.start();
  const [nginx, bin, owners] = await Promise.all([
    startBehindNginx(city.url),
    city.bin(),
    atOnce(4, () => city.owner()),
  ]);
  const codes = await Promise.all(owners.map((owner) => atOnce(5, () => owner.issue())));
  const tokens = codes.flat().map(({ token }) => token);

  const use = await meterDay({ nginx, bin, folder: city.environment.storage.folder, tokens, statusEveryMinutes: 10 });

  expect(use.connections).toBe(20 + 24);
  expect(use.bytes).toBeLessThan(4e6 / 30);
});

test('a day with the server down takes under 1 MB', async () => {
  const city = await TestCity.start();
  const deadServer = await startFaultProxy(() => city.url);
  deadServer.intercept = () => 'drop the request';
  const [nginx, bin] = await Promise.all([startBehindNginx(deadServer.url), city.bin()]);

  const use = await meterDay({
    nginx,
    bin,
    folder: city.environment.storage.folder,
    tokens: [],
    statusEveryMinutes: 2,
  });

  expect(deadServer.posts.length).toBeGreaterThanOrEqual(24);
  expect(use.bytes).toBeLessThan(1e6);
});
