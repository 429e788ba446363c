import { calls } from '@recycling/contract';

import { binsInSight, importBins, mapOf, markersOf } from './binMap';
import { expect, test } from './phone';
import { phoneSizes, screenCheck } from './screenCheck';

const card = (phone, name) => phone.page.getByRole('group', { name, exact: true });
const search = (phone) => phone.field('Search address');

async function openMap(city, phone) {
  await phone.openAs(await city.owner());
  await phone.openTab('Bin map');
  await expect(markersOf(phone).first()).toBeVisible();
}

test('a marker opens its bin, by touch or by keyboard, and a cluster zooms in', async ({ city, phone }) => {
  await phone.page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await openMap(city, phone);

  await phone.tap(/^Čirkin Polje/);
  await expect(card(phone, 'Čirkin Polje (made up)')).toContainText(/Čirkin Polje 5.*Online.*Glass.*Metal/);
  await phone.tap('Directions');
  await expect(phone.text(/position is copied/)).toBeVisible();
  expect(await phone.page.evaluate(() => navigator.clipboard.readText())).toBe('44.9866, 16.7388');

  await phone.tap('Close', 'Find my location');
  await expect.poll(() => binsInSight(phone)).toBe(12);
  await phone.button(/^Tukovi/).press('Enter');
  await expect(card(phone, 'Tukovi (made up)')).toContainText('Online');

  await phone.tap('Close', 'Find my location');
  await phone
    .button(/zoom in$/)
    .first()
    .click();
  await expect(phone.button(/^Tukovi/)).toHaveCount(0);
});

test('search forgives script and diacritics, and leads to the map', async ({ city, phone }) => {
  await importBins(city, [['Ђаковићи', 0.02, 0.02]]);
  await openMap(city, phone);

  for (const [query, name] of [
    ['pecani', 'Pećani (made up)'],
    ['djakovici', 'Ђаковићи'],
    ['Пећани', 'Pećani (made up)'],
    ['karadzica 6', 'Gradski park (made up)'],
  ]) {
    await search(phone).fill(query);
    await expect(phone.page.getByRole('heading', { level: 2 })).toHaveText([name]);
  }
  await phone.tap('Show on map');
  await expect(markersOf(phone).and(phone.button(/^Gradski park/))).toBeInViewport();
  await expect(card(phone, 'Gradski park (made up)')).toBeVisible();

  await search(phone).fill('nowhere');
  await expect(phone.text('No bin matches')).toBeVisible();
});

test('the filter keeps the bins of one category, and a full part has its sign', async ({ city, phone }) => {
  const bin = await city.bin();
  await bin.call(calls.reportHeartbeat, { body: { binId: bin.id, status: 'online', fill: { paper: 95 } } });
  const { items } = await (await city.owner()).call(calls.listBins);
  await openMap(city, phone);

  await phone.page.getByRole('radio', { name: 'Paper' }).click();

  await expect
    .poll(() => binsInSight(phone))
    .toBe(items.filter(({ categories }) => categories.includes('paper')).length);
  await search(phone).fill('cirkin');
  await expect(phone.page.getByText(/^No bin there takes paper/)).toBeVisible();
  await expect(phone.page.getByRole('group').filter({ hasText: 'Paper' }).first()).toContainText(/\d k?m/);
  await search(phone).fill('centar');
  await expect(card(phone, 'Centar (made up)')).toContainText(/Online.*Plastic.*Paper: full/);
});

test('each of 100 bins at 35 positions can be opened from the map', async ({ city, phone }) => {
  test.slow();
  await phone.page.setViewportSize({ width: 560, height: 1400 });
  const names = Array.from({ length: 100 }, (_, index) => `Island ${index}`);
  await importBins(
    city,
    names.map((name, index) => [name, (((index % 35) % 7) - 2.5) * 0.1, (Math.floor((index % 35) / 7) - 1.5) * 0.1]),
  );
  await openMap(city, phone);
  const places = phone.button(/^[23] bins here/);
  await expect(places).toHaveCount(35);

  const opened = [];
  for (let place = 0; place < 35; place += 1) {
    // Markers come and go as the map moves, so their order in the page changes.
    const inReadingOrder = await places.evaluateAll((markers) =>
      markers
        .map((marker, index) => ({ index, box: marker.getBoundingClientRect() }))
        .sort((a, b) => a.box.y - b.box.y || a.box.x - b.box.x)
        .map(({ index }) => index),
    );
    await places.nth(inReadingOrder[place]).click();
    await expect(phone.button('Close')).toBeVisible();
    opened.push(...(await phone.page.getByRole('heading', { name: /^Island/ }).allInnerTexts()));
    await phone.tap('Close', 'Find my location');
    await expect.poll(() => binsInSight(phone)).toBe(112);
  }
  expect(opened.sort()).toEqual(names.sort());
});

test('with location allowed, the list is nearest first, and the position goes nowhere', async ({ city, phone }) => {
  const sent = [];
  phone.page.on('request', (request) => sent.push(`${request.url()} ${request.postData()}`));
  await phone.page.context().grantPermissions(['geolocation']);
  await phone.page.context().setGeolocation({ latitude: 44.96731, longitude: 16.69631 });
  await openMap(city, phone);

  await expect(phone.button(/^Tukovi/)).toBeInViewport();
  await phone.tap('List');
  await expect(phone.page.getByRole('group').first()).toContainText('Tukovi 17 · 110 m');
  expect(sent.filter((request) => !request.startsWith(city.url) || /44\.96|16\.69/.test(request))).toEqual([]);
});

test('a cold start with no signal shows the cached bins', async ({ city, phone }) => {
  await phone.openAs(await city.owner());
  await phone.loseSignal();
  await phone.launch();
  await phone.openTab('Bin map');

  await expect(phone.text(/^You are offline/)).toBeVisible();
  await expect.poll(() => binsInSight(phone)).toBe(12);
});

test('while bins load there is a spinner, and a failure offers a retry', async ({ city, phone }) => {
  const held = [];
  await phone.page.route('**/bins', (route) => held.push(route));
  await phone.openAs(await city.owner());
  await phone.openTab('Bin map');
  await expect(phone.page.getByRole('heading', { name: 'Bin map' })).toBeVisible();
  await expect(phone.page.getByRole('progressbar')).toBeVisible();

  await phone.page.route('**/bins', (route) => route.abort());
  await Promise.all(held.map((route) => route.abort()));
  await expect(phone.text('Could not load this')).toBeVisible();
  await phone.page.unrouteAll();
  await phone.tap('Try again');
  await expect(mapOf(phone)).toBeVisible();
});

for (const size of phoneSizes) {
  test(`the bin map meets WCAG 2.2 AA and fits ${size.name}`, async ({ city, phone }) => {
    const check = await screenCheck(phone, size);
    await openMap(city, phone);
    await check(markersOf(phone).first());
    await expect(mapOf(phone)).toBeInViewport({ ratio: 0.8 });
    await phone.tap('List');
    await check(card(phone, 'Centar (made up)'));
    await search(phone).fill('tukovi');
    await expect(phone.button('Show on map')).toHaveCount(1);
    await phone.tap('Show on map');
    await check(phone.button('Close'));
    await expect(mapOf(phone)).toBeInViewport({ ratio: 0.8 });
    expect((await mapOf(phone).boundingBox()).height).toBeGreaterThan(150);
  });
}

test('the five tabs fit 320 dp whole, in both languages', async ({ city, phone }) => {
  await phone.page.setViewportSize({ width: 320, height: 640 });
  await phone.openAs(await city.owner());
  const tabs = phone.page.getByRole('tab');
  const cutLabels = () =>
    tabs.locator('> [dir=auto]').evaluateAll((labels) => labels.map((label) => label.scrollWidth > label.clientWidth));

  await expect(tabs).toContainText(['Home', 'Bin map', 'Learn', 'Rewards', 'Settings']);
  expect(await cutLabels()).toEqual(Array(5).fill(false));
  await phone.openTab('Settings');
  await phone.page.getByRole('radio', { name: /^Srpski/ }).click();
  await expect(tabs.last()).toContainText('Podešavanja');
  expect(await cutLabels()).toEqual(Array(5).fill(false));
});
