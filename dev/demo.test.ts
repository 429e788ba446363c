import { subscribe, unsubscribe } from 'node:diagnostics_channel';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { get } from 'node:http';
import { join } from 'node:path';

import { expect, onTestFinished, test } from 'vitest';

import { readSettings } from '../server/config/settings';
import { readDashboard } from '../server/controllers/admin/dashboard';
import { readReport } from '../server/controllers/admin/report';
import { openExistingDatabase } from '../server/database/open';
import { latestCityStats } from '../server/models/cityStats';
import { pageOfOffers, takeFromStock } from '../server/models/rewards';
import { dayMs } from '../server/rules/time';
import { Caller } from '../server/testing/caller';
import { temporaryDatabase } from '../server/testing/temporaryDatabase';
import { brokenInvariants } from '../server/testing/corrections';
import { startDemo } from './demo';
import { demoCalls } from './demoCalls';

async function scratchFolder() {
  const { folder, drop } = await temporaryDatabase();
  onTestFinished(drop);
  return folder;
}

async function statusOf(url: string, headers = {}) {
  const [response] = await once(get(url, { headers, agent: false }), 'response');
  response.resume();
  return response.statusCode;
}

test('the demo keeps its own database, made-up bins and its time across a restart', async () => {
  const folder = await scratchFolder();
  const settings = readSettings({ PORT: '0', DATABASE_URL: join(folder, 'real.sqlite') });
  let demo = await startDemo(settings, folder, () => undefined);
  const controls = new Caller(() => `${demo.url}/demo`);
  await controls.call(demoCalls.advanceClock, { body: { hours: 48 } });
  await demo.stop();

  demo = await startDemo(settings, folder, () => undefined);
  const { now, bins } = await controls.call(demoCalls.readDemo).finally(demo.stop);

  expect(Math.round((now - Date.now()) / dayMs)).toBe(2);
  expect(bins.filter(({ name }) => name.endsWith('(made up)'))).toHaveLength(12);
  expect(existsSync(settings.databaseUrl)).toBe(false);
});

test('the demo offers made-up rewards, and a restart brings back no stock', async () => {
  const folder = await scratchFolder();
  const startAndStop = async () => (await startDemo(readSettings({ PORT: '0' }), folder, () => undefined)).stop();
  await startAndStop();
  const database = await openExistingDatabase(join(folder, 'demo.sqlite'));
  onTestFinished(() => database.close());
  await database.write((tx) => takeFromStock(tx, 'r1'));
  await startAndStop();

  const { items } = await pageOfOffers(database.read, { limit: 50 });
  expect(items.filter(({ partner }) => partner.endsWith('(made up)'))).toHaveLength(6);
  expect([items[0], items[5]]).toMatchObject([{ cost: 20, stock: 49 }, { stock: 0 }]);
});

test('twelve weeks of made-up households fill the dashboard, the report and the band, and come once', async () => {
  const folder = await scratchFolder();
  const settings = readSettings({ PORT: '0' });
  const startAndStop = async () => (await startDemo(settings, folder, () => undefined, { households: true })).stop();
  await startAndStop();
  const database = await openExistingDatabase(join(folder, 'demo.sqlite'));
  onTestFinished(() => database.close());
  const context = { database, settings, clock: Date.now, mailer: { failure: () => null } };
  const report = await readReport(context, { query: {} });

  const { weeks, flags, uncountedBags } = await readDashboard(context, {});
  expect(
    weeks.slice(1, -1).filter(({ plastic, paper, glass, metal }) => plastic + paper + glass + metal === 0),
  ).toEqual([]);
  expect([flags.map(({ kind }) => kind), uncountedBags]).toEqual([['light_bags'], 2]);
  expect(report.vouchersUsed).toBeGreaterThan(0);
  expect((await latestCityStats(database.read, { week: '9999' })).households).toBeGreaterThan(10);
  expect(await brokenInvariants(database)).toEqual([]);
  await startAndStop();
  expect(await readReport(context, { query: {} })).toEqual(report);
});

test('/demo refuses a proxy, another host name and another site', async () => {
  const demo = await startDemo(readSettings({ PORT: '0' }), await scratchFolder(), () => undefined);
  onTestFinished(demo.stop);
  const state = `${demo.url}/demo/state`;
  expect(await statusOf(state, { Origin: demo.url })).toBe(200);
  for (const headers of [
    { 'X-Forwarded-For': '203.0.113.7' },
    { Host: 'example.org' },
    { Origin: 'http://example.org' },
  ]) {
    expect(await statusOf(state, headers)).toBe(403);
  }
});

test('a caller from the local network gets the app, but not /demo', async () => {
  const demo = await startDemo(readSettings({ PORT: '0' }), await scratchFolder(), () => undefined);
  onTestFinished(demo.stop);
  // The connection stays on loopback. Only the address that the server reads is changed.
  const setAddress = ({ socket }) => Object.defineProperty(socket, 'remoteAddress', { value: '192.0.2.7' });
  subscribe('net.server.socket', setAddress);
  onTestFinished(() => void unsubscribe('net.server.socket', setAddress));

  expect(await statusOf(`${demo.url}/health`)).toBe(200);
  expect(await statusOf(`${demo.url}/demo/state`)).toBe(403);
});
