import { adminCalls } from '@recycling/contract/admin';

import { expect, test } from './office';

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
