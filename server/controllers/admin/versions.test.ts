import { calls } from '@recycling/contract';
import { adminCalls } from '@recycling/contract/admin';
import { expect, test } from 'vitest';

import { addEpisode, addReward } from '../../testing/offers';
import { atOnce, tally } from '../../testing/races';
import { signInOperator } from '../../testing/staff';
import { TestCity } from '../../testing/testCity';

async function start() {
  const city = await TestCity.start();
  const operator = await signInOperator(city);
  const [bin] = [await city.bin(), await addReward(city, { id: 'r1', cost: 10, stock: 14 }), await addEpisode(city)];
  await operator.call(adminCalls.addGuideEntry, {
    body: { item: 'Zvono', aliases: [], category: null, note: '', language: 'sr' },
  });
  const first = async (list) => (await operator.call(list)).items[0];
  const save = (call, seen, change) =>
    operator.attempt(call, { params: seen, body: { ...seen, stockShown: seen.stock, ...change } });
  return { city, operator, bin, first, save };
}

const forms = {
  changeBin: [adminCalls.listAllBins, { address: 'Trg 1' }],
  changePartner: [adminCalls.listPartners, { emails: ['till@example.org'] }],
  changeReward: [adminCalls.listAllRewards, { stock: 114 }],
  changeEpisode: [adminCalls.listAllEpisodes, { durationMin: 9 }],
  changeGuideEntry: [adminCalls.listGuideEntries, { note: 'Rinse it' }],
};

test.each(Object.entries(forms))('of five forms of one version, %s saves one', async (name, [list, change]) => {
  const { first, save } = await start();
  const [call, seen] = [adminCalls[name], await first(list)];

  expect(tally(await atOnce(5, () => save(call, seen, change)))).toEqual({ 204: 1, record_changed: 4 });
  expect((await save(call, seen, {})).body.error).toBe('record_changed');
  expect(await first(list)).toMatchObject(change);
  expect((await save(call, await first(list), {})).status).toBe(204);
});

test("a purchase or a bin's report leaves a form current, and an import does not", async () => {
  const { city, operator, bin, first, save } = await start();
  const [seenBin, seenReward] = [await first(adminCalls.listAllBins), await first(adminCalls.listAllRewards)];
  const owner = await city.owner();
  await owner.dispose(bin);
  await owner.call(calls.redeemReward, { params: seenReward });
  await bin.call(calls.reportHeartbeat, { body: { binId: bin.id, status: 'full' } });

  expect((await save(adminCalls.changeBin, seenBin, { status: undefined })).status).toBe(204);
  expect((await save(adminCalls.changeReward, seenReward, { stock: 20 })).status).toBe(204);
  expect((await first(adminCalls.listAllRewards)).stock).toBe(19);

  const body = `id,name,lat,lon,categories\n${bin.id},Renamed,44.98,16.71,glass`;
  await operator.fetch(`${adminCalls.importFile.path}?kind=bins&apply=true`, { method: 'POST', body });
  expect((await save(adminCalls.changeBin, seenBin, {})).body.error).toBe('record_changed');
});

test('no partner takes the name of another, in any script, but stored twins can still be edited', async () => {
  const { city, operator, first, save } = await start();
  const add = (name) => operator.attempt(adminCalls.addPartner, { body: { name, category: '', emails: [] } });
  expect(tally(await Promise.all(['Žito', 'zito', 'ЖИТО'].map(add)))).toEqual({ 201: 1, name_taken: 2 });

  await addReward(city);
  const twin = await first(adminCalls.listPartners);
  expect((await save(adminCalls.changePartner, twin, { name: 'Žito' })).body.error).toBe('name_taken');
  expect((await save(adminCalls.changePartner, twin, { address: 'Trg 1' })).status).toBe(204);
});
