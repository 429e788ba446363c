import { calls } from '@recycling/contract';
import { expect, test } from 'vitest';

import { takeFromStock } from '../../models/rewards';
import { addReward } from '../../testing/offers';
import { TestCity } from '../../testing/testCity';
import { read, tryFile, workbook } from '../testing/files';

const table = (...rows) => ['id;partner;title;cost;stock;validDays', ...rows].join('\n');

async function setUp() {
  const city = await TestCity.start();
  const { database } = city.environment;
  const resident = await city.owner();
  return {
    city,
    database,
    apply: async (...rows) => (await (await read('rewards', table(...rows))).apply(database, city.now)).report,
    offers: async () => (await resident.call(calls.listRewards)).items,
    partners: () => database.read.selectFrom('partners').selectAll().orderBy('name').execute(),
    async redeem(id, times) {
      for (let done = 0; done < times; done += 1) await database.write((tx) => takeFromStock(tx, id));
    },
  };
}

test('reads a local workbook, and a header that --column names in any case', async () => {
  const rows = [['Награде 2027'], ['Партнер', 'Награда', 'Бодови', 'Количина', 'Период'], ['Žito', 'Hljeb', 20, 0, 30]];
  expect((await tryFile('rewards', await workbook({ A: rows }), { columns: ['validdays=Период'] })).items).toEqual([
    { id: expect.stringMatching(/^r-/), partner: 'Žito', title: 'Hljeb', cost: 20, stock: 0, validDays: 30 },
  ]);
  await expect(read('rewards', 'partner,title,cost,stock\nA,B,1,1')).rejects.toThrow('--column validDays=HEADER');
});

test.each(['1500', '1.500', '1,500', '1 500', '1\u00a0500,00', '1.500,00', '1,500.0', '1500.000', '1500 bodova'])(
  'a cost of %s is 1500',
  async (cost) => expect((await tryFile('rewards', table(`;A;B;${cost};1;1`))).items).toMatchObject([{ cost: 1500 }]),
);

test.each([
  [';A;B;2,5;1;1', 'cost "2,5" is not a whole number'],
  [';A;B;20 KM;1;1', 'cost "20 KM" is not a whole number'],
  [';A;B;20.000;1;1', 'cost "20.000" could be 20 or 20000'],
  [';A;B;0;1;1', 'cost must be a whole number from 1'],
  [';A;B;1;-1;1', 'stock "-1" is not a whole number'],
  [';A;B;1;;1', 'stock is missing'],
  [';A;B;1;2147483648;1', 'stock must be a whole number from 0'],
  [';A;B;1;1;3 mjeseca', 'validDays "3 mjeseca" is not a whole number'],
  [';;B;1;1;1', 'partner must have 1 to 100 characters'],
  [';ŽITO;hljeb;1;1;1', 'title "hljeb" is already on line 2'],
])('%s is a bad row', async (row, message) => {
  const { badRows } = await tryFile('rewards', table(';Žito;Hljeb;1;1;1', row));
  expect(badRows).toEqual([{ line: 3, message: expect.stringContaining(message) }]);
});

test("a partner is found by name in any script or made once, and the app lists the file's order", async () => {
  const { city, apply, offers, partners } = await setUp();
  const existing = await addReward(city);
  const { notes } = await apply('a;Žito;Hljeb;20;5;30', 'z;Жито;Kifla;10;5;30', 'm;TEST BAKERY;Burek;30;5;7');
  expect(notes).toContain('New partners: "Žito".');
  expect(await partners()).toHaveLength(2);
  expect(await offers()).toMatchObject([
    { id: 'a', partner: 'Žito', title: 'Hljeb', cost: 20, stock: 5, validDays: 30 },
    { id: 'z', partner: 'Žito' },
    { id: 'm', partner: 'Test bakery' },
    { id: existing },
  ]);
  await apply('a;Klas;Hljeb;20;5;30');
  expect((await offers()).map(({ partner }) => partner).slice(0, 2)).toEqual(['Klas', 'Žito']);
});

test("titles in each language, a household's limit and a partner's address are read, changed and kept", async () => {
  const { city, database, apply, offers, partners } = await setUp();
  const applyWide = async (...rows) => {
    const file = ['Firma;Adresa;Nagrada;Nagrada (engleski);Bodovi;Zaliha;Dana;Po domaćinstvu', ...rows].join('\n');
    return (await (await read('rewards', file)).apply(database, city.now)).report;
  };
  await apply(';Žito;Hljeb;20;5;30');
  expect((await applyWide('Žito;Kozarska 1;Hljeb;Bread;20;5;30;2')).counts).toMatchObject({ added: 0, changed: 1 });
  expect(await offers()).toMatchObject([{ title: 'Bread', perHousehold: 2 }]);
  expect(await database.read.selectFrom('rewards').select('titles').execute()).toEqual([
    { titles: '{"en":"Bread","sr":"Hljeb"}' },
  ]);

  await applyWide('Žito;Kozarska 2;Hljeb;Bread;20;5;30;2');
  expect(await partners()).toMatchObject([{ address: 'Kozarska 2' }]);
  await applyWide('Žito;;Hljeb;Bread;20;5;30;');
  expect([await offers(), await partners()]).toMatchObject([[{ perHousehold: null }], [{ address: 'Kozarska 2' }]]);

  expect((await applyWide('Žito;A 1;Kifla;;5;5;5;', 'Žito;B 2;Burek;;5;5;5;')).badRows).toEqual([
    { line: 3, message: 'this partner has another address on line 2' },
  ]);
});

test('a reward without an id is matched by partner and title', async () => {
  const { city, apply, offers } = await setUp();
  const id = await addReward(city);
  expect((await apply(';test bakery;A loaf;25;40;30')).changes).toMatchObject([
    { id, fields: [{ name: 'cost' }, { name: 'stock' }] },
  ]);
  expect(await offers()).toMatchObject([{ id, cost: 25, stock: 40 }]);
});

test('a retired partner stays retired, and the report says so', async () => {
  const { database, apply, offers } = await setUp();
  await apply('a;Žito;Hljeb;20;5;30');
  await database.write((tx) => tx.updateTable('partners').set({ retiredAt: 1 }).execute());
  expect((await apply('b;Žito;Kifla;20;5;30')).notes.join()).toMatch(/Retired partners.*Žito/);
  expect(await offers()).toEqual([]);
});

test.each([
  ['the same file', 20, 10, 7],
  ['another cost', 25, 10, 7],
  ['five more', 20, 15, 12],
  ['one fewer', 20, 9, 6],
  ['fewer than are gone', 20, 2, 0],
])('after 3 of 10 are redeemed, %s brings none back', async (_, cost, stock, left) => {
  const { apply, offers, redeem } = await setUp();
  await apply('a;Žito;Hljeb;20;10;30');
  await redeem('a', 3);
  for (let times = 0; times < 2; times += 1) {
    await apply(`a;Žito;Hljeb;${cost};${stock};30`);
    expect(await offers()).toMatchObject([{ cost, stock: left }]);
  }
});

test.each([
  [10, 6],
  [15, 11],
  [3, 0],
])('4 of 10 redeemed between planning and writing stay gone when the file says %i', async (stock, left) => {
  const { database, apply, offers, redeem } = await setUp();
  await apply('a;Žito;Hljeb;20;10;30');
  const raced = { ...database, write: (work) => redeem('a', 4).then(() => database.write(work)) };
  await (await read('rewards', table(`a;Žito;Hljeb;25;${stock};30`))).apply(raced, 1);
  expect(await offers()).toMatchObject([{ cost: 25, stock: left }]);
});
