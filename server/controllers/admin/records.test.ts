import { type Call, calls, pathParameter } from '@recycling/contract';
import { adminCalls } from '@recycling/contract/admin';
import sharp from 'sharp';
import { expect, test } from 'vitest';

import { StandInBin } from '../../testing/people';
import { signInOperator, signInPartner } from '../../testing/staff';
import { TestCity } from '../../testing/testCity';

const place = { name: 'Centar', address: '', lat: 44.98, lon: 16.71, categories: ['plastic'], status: 'online' };
const entry = { item: 'Zvono', aliases: ['zvonce'], category: null, note: '', language: 'sr' };
const episode = {
  title: { en: 'Jars', sr: 'Tegle' },
  durationMin: 2,
  slides: Array(20).fill({ text: 'č'.repeat(2000), imageUrl: '' }),
  quiz: { questions: [{ prompt: 'Where?', options: ['Glass', 'Paper'], correctIndex: 0 }] },
};

async function start() {
  const city = await TestCity.start();
  return { city, operator: await signInOperator(city), owner: await city.owner() };
}

test('phones see every change to a bin, and retiring it ends its key but not its history', async () => {
  const { city, operator, owner } = await start();
  const names = async () => (await owner.call(calls.listBins)).items.map(({ name, status }) => `${name} ${status}`);
  expect(await names()).toEqual([]);
  const params = await operator.call(adminCalls.addBin, { body: place });
  expect(await names()).toEqual(['Centar offline']);

  const bin = new StandInBin(() => city.url, (await operator.call(adminCalls.makeBinKey, { params })).key, params.id);
  const code = await owner.dispose(bin);
  await bin.call(calls.reportHeartbeat, { body: { binId: bin.id, status: 'full' } });
  await operator.call(adminCalls.changeBin, { params, body: { ...place, name: 'Trg', status: undefined } });
  expect(await names()).toEqual(['Trg full']);

  await operator.call(adminCalls.retireBin, { params, body: { retired: true } });
  expect(await names()).toEqual([]);
  expect((await owner.call(calls.readCode, { params: code })).receipt.binName).toBe('Trg');
  await operator.call(adminCalls.retireBin, { params, body: { retired: false } });
  expect(await names()).toEqual(['Trg offline']);
  expect((await bin.check(code.token)).status).toBe(401);
});

test('a taken id, a swapped position and a second entry for one item are refused by field', async () => {
  const { operator } = await start();
  const refusal = async (call, body) => (await operator.attempt(call, { body })).body.message;
  await operator.call(adminCalls.addBin, { body: { ...place, id: 'b1' } });
  expect(await refusal(adminCalls.addBin, { ...place, id: 'b1' })).toMatch(/^id: /);
  expect(await refusal(adminCalls.addBin, { ...place, lat: 16.71, lon: 44.98 })).toMatch(/^lat: .*Swapping/);
  await operator.call(adminCalls.addGuideEntry, { body: entry });
  expect(await refusal(adminCalls.addGuideEntry, { ...entry, item: 'ЗВОНО' })).toMatch(/^item: /);
});

test('every call on a record that does not exist is a 404', async () => {
  const { city, operator } = await start();
  const terms = { partnerId: (await signInPartner(city)).id, cost: 1, stock: 1, stockShown: 1, validDays: 1 };
  const fields = { ...place, ...entry, ...episode, ...terms, category: 'glass', title: 'A', emails: [] };
  const actions = {
    retired: true,
    paused: true,
    withHousehold: false,
    note: 'Why',
    userId: 'x',
    email: 'new@example.org',
    usedAt: '2027-01-06T10:00:00Z',
  };
  const body = JSON.stringify({ ...fields, slides: episode.slides.slice(0, 1), ...actions });
  for (const [name, call] of Object.entries<Call>(adminCalls).filter(
    ([, { path, query }]) => path.includes('{') && !query,
  )) {
    const init = { method: call.method.toUpperCase(), body: call.body && body };
    expect([name, (await operator.fetch(call.path.replace(pathParameter, 'x'), init)).status]).toEqual([name, 404]);
  }
});

test('the guide follows its edits', async () => {
  const { operator, owner } = await start();
  const last = async () => (await owner.call(calls.listGuide)).items.at(-1);
  const before = await last();
  const params = await operator.call(adminCalls.addGuideEntry, { body: { ...entry, category: 'metal' } });
  await operator.call(adminCalls.changeGuideEntry, { params, body: entry });
  expect(await last()).toMatchObject(entry);
  await operator.call(adminCalls.deleteGuideEntry, { params });
  expect(await last()).toEqual(before);
});

test('an edited quiz does not pay twice, and a retired episode leaves the app', async () => {
  const { operator, owner } = await start();
  const params = await operator.call(adminCalls.addEpisode, { body: episode });
  const offered = async () => (await owner.call(calls.listEpisodes)).items.find(({ id }) => id === params.id);
  async function pass() {
    const request = { params: { id: (await offered()).quizId }, body: { answers: [0] } };
    return (await owner.call(calls.attemptQuiz, request)).pointsAwarded;
  }
  expect(await pass()).toBe(5);
  await operator.call(adminCalls.changeEpisode, { params, body: { ...episode, title: 'Glass jars' } });
  expect([(await offered()).title, await pass()]).toEqual(['Glass jars', 0]);

  await operator.call(adminCalls.retireEpisode, { params, body: { retired: true } });
  expect(await offered()).toBeUndefined();
  const { items } = await operator.call(adminCalls.listAllEpisodes);
  expect(items.at(-1)).toEqual({
    ...params,
    ...episode,
    title: 'Glass jars',
    retired: true,
    version: expect.any(String),
  });
});

test('a picture is judged by its content, and served as it came to anyone', async () => {
  const { city, operator } = await start();
  const upload = (body) =>
    operator.fetch(adminCalls.uploadPicture.path, { method: 'POST', body, headers: { 'Content-Type': 'image/png' } });
  const red = sharp({ create: { width: 8, height: 8, channels: 3, background: 'red' } });
  for (const format of ['png', 'jpeg', 'webp']) {
    const bytes = await red.toFormat(format).toBuffer();
    const served = await fetch(city.url + (await upload(bytes)).body.imageUrl);
    expect([served.headers.get('Content-Type'), Buffer.from(await served.arrayBuffer())]).toEqual([
      `image/${format}`,
      bytes,
    ]);
  }
  for (const other of ['', '<svg xmlns="http://www.w3.org/2000/svg"/>', await red.gif().toBuffer()]) {
    expect((await upload(other)).status).toBe(400);
  }
  expect((await upload(Buffer.alloc(2 * 2 ** 20 + 1))).status).toBe(413);
});

test('an import previews, stops at a bad row, and applies', async () => {
  const { city, operator } = await start();
  const file = 'naziv;N;E\nCentar;44,98;16,71\nNigdje;;16,71';
  const path = `${adminCalls.importFile.path}?kind=bins&categories=glass&columns=lat%3DN%0Alon%3DE`;
  async function send(more) {
    const { body } = await operator.fetch(path + more, { method: 'POST', body: file });
    return [body.outcome, (await operator.call(adminCalls.listAllBins)).items.length];
  }
  expect(await send('&skipBadRows=true')).toEqual(['previewed', 0]);
  expect(await send('&apply=true')).toEqual(['stopped', 0]);
  expect(await send('&apply=true&skipBadRows=true')).toEqual(['applied', 1]);

  const huge = { method: 'POST', body: Buffer.alloc(20 * 2 ** 20 + 1) };
  expect((await operator.fetch(path, huge)).body).toEqual({
    error: 'too_large',
    message: 'The limit for a body is 20 MB.',
  });
  expect((await city.visitor.fetch(path, huge)).status).toBe(401);
});
