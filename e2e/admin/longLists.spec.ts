import { calls } from '@recycling/contract';
import { adminCalls } from '@recycling/contract/admin';

import { deskSize, expect, Office, operator, test } from './office';

const names = Array.from({ length: 120 }, (_, index) => `Row ${String(index + 1).padStart(3, '0')}`);
const table = (header, rowOf) => [header, ...names.map(rowOf)].join('\n');
const quiz = { questions: [{ prompt: 'Where?', options: ['Here', 'There'], correctIndex: 0 }] };
const files = {
  bins: table('name,lat,lon,categories', (name, index) => `${name},44.98,${16.6 + index / 1000},glass`),
  rewards: table('partner,title,cost,stock,validDays', (name) => `${name},${name},10,1,7`),
  guide: table('item,category,language', (name) => `${name},glass,en`),
  episodes: JSON.stringify(
    names.map((title) => ({ title, durationMin: 1, slides: [{ text: 'Rinse', imageUrl: '' }], quiz })),
  ),
};

test('with 120 of each record, every one can be reached, found and edited', async ({ office }) => {
  test.slow();
  const { screen } = office;
  const admin = await office.caller();
  for (const [kind, body] of Object.entries(files)) {
    const report = await admin.fetch(`${adminCalls.importFile.path}?kind=${kind}&apply=true`, { method: 'POST', body });
    expect(report.body).toMatchObject({ counts: { added: 120 } });
  }

  for (const page of ['Partners', 'Rewards', 'Episodes', 'Sorting guide', 'Bins']) {
    await office.open(page);
    await screen.page.getByRole('searchbox').fill('row 120');
    await expect(office.row('Row ')).toHaveCount(1);
    await screen.page.getByRole('searchbox').fill('row ');
    await screen.tap(/^Show more/, /^Show more/);
    await expect(office.row(/Row \d{3}/)).toHaveCount(120);
    await screen.tap('Edit Row 120');
    await office.submit('Save');
    await expect(office.row(/Row \d{3}/)).toHaveCount(120);
  }

  await expect(screen.text(/^120 bins have no key/)).toBeVisible();
  await screen.tap('Make their keys', 'Make keys and download');
  await office.submit('Close');
  await expect(office.row('No key')).toHaveCount(0);
});

test('with 120 households that each lost a bag, the paged lists reach them all', async ({ city, office }) => {
  test.slow();
  const { screen } = office;
  const [admin, bin] = [await office.caller(), await city.bin()];
  const ids = [];
  for (const name of names) {
    const owner = await city.owner(name);
    const { id, token } = await owner.issue();
    await owner.call(calls.cancelCode, { params: { id } });
    await bin.confirm(token);
    ids.push(id);
  }
  async function expectAllRows() {
    for (const shown of [50, 100]) {
      await expect(screen.page.getByRole('table').getByRole('row')).toHaveCount(shown + 1);
      await screen.tap('Show more');
    }
    await expect(office.row(/Row \d{3}/)).toHaveCount(120);
  }

  for (const page of ['Scan log', 'Uncounted bags']) {
    await office.open(page);
    await expectAllRows();
  }
  for (const id of ids) await admin.call(adminCalls.countBag, { params: { id }, body: { note: 'An outage' } });
  await office.open('Households');
  await expectAllRows();
  await office.fill({ 'Address, name or code': 'Row' });
  await screen.tap('Find');
  await expect(screen.page.getByRole('table', { name: 'Households' })).toBeVisible();
  await expectAllRows();
});

test("a household's 120 bags and 120 vouchers can all be reached", async ({ city, phone }) => {
  test.slow();
  const [ana, bin, office] = [await city.owner('Busy home'), await city.bin(), new Office(phone, city)];
  // Three share the work, to stay under the limit on one person's writes.
  const family = [ana, await city.memberWith(ana), await city.memberWith(ana)];
  const turns = names.map((_name, index) => family[index % family.length]);
  for (const member of turns) {
    await member.dispose(bin);
    await city.advanceHours(8);
  }
  await phone.page.setViewportSize(deskSize);
  await office.signIn(operator);
  const admin = await office.caller();
  const { id: partnerId } = await admin.call(adminCalls.addPartner, {
    body: { name: 'Klas', category: '', emails: [] },
  });
  const params = await admin.call(adminCalls.addReward, {
    body: { partnerId, title: 'A crumb', cost: 1, stock: 120, validDays: 30 },
  });
  for (const member of turns) await member.call(calls.redeemReward, { params });

  await phone.page.goto(`/admin/households/${(await ana.household()).id}`);
  for (const [list, text] of [
    ['Codes and bags', 'Centar'],
    ['Vouchers', 'A crumb'],
    ['Ledger', 'A crumb'],
  ]) {
    await phone.tap(list);
    await expect(office.row(text)).toHaveCount(50);
    await phone.tap('Show more');
    await expect(office.row(text)).toHaveCount(100);
    await phone.tap('Show more');
    await expect(office.row(text)).toHaveCount(120);
  }
});
