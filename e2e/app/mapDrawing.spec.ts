import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import sharp from 'sharp';

import { importBins, mapOf, markersOf } from './binMap';
import { expect, type Phone, test } from './phone';
import { phoneSizes, screenCheck } from './screenCheck';

const streets = `<svg xmlns="http://www.w3.org/2000/svg" width="256" height="256">
  <rect width="256" height="256" fill="#ebe5d8"/><path d="M0 90h256M170 0v256" stroke="#fff" stroke-width="9"/></svg>`;

/** The labels that stick out of the map, are cut short, or touch a marker, a button or one another. */
const badLabels = (phone: Phone): Promise<(string | null)[]> =>
  mapOf(phone).evaluate((map) => {
    const frame = map.getBoundingClientRect();
    const things = [...(map.parentElement?.querySelectorAll('.map-label, [role=button], [data-over-map]') ?? [])];
    return [...map.querySelectorAll('.map-label')]
      .filter((label) => {
        const { left, right, top, bottom } = label.getBoundingClientRect();
        const isInside = left >= frame.left && right <= frame.right && top >= frame.top && bottom <= frame.bottom;
        const touches = things.some((other) => {
          const box = other.getBoundingClientRect();
          return (
            other !== label &&
            left < box.right - 1 &&
            box.left < right - 1 &&
            top < box.bottom - 1 &&
            box.top < bottom - 1
          );
        });
        return !isInside || touches || label.scrollWidth > label.clientWidth;
      })
      .map((label) => label.textContent);
  });

test("the city's tile server puts streets under the map, and the rings stand in while it is down", async ({
  city,
  phone,
}) => {
  const tile = await sharp(Buffer.from(streets)).png().toBuffer();
  const asked: string[] = [];
  let isUp = false;
  const tiles = createServer((request, reply) => {
    asked.push(request.url ?? '');
    // Like many tile servers, it checks who is asking.
    const serves = isUp && request.headers.referer === `${city.url}/`;
    reply.writeHead(serves ? 200 : 503, { 'Content-Type': 'image/png' }).end(serves ? tile : '');
  }).unref();
  await once(tiles.listen(0, '127.0.0.1'), 'listening');
  await city.stop();
  await city.startAgain({
    MAP_TILES_URL: `http://127.0.0.1:${(tiles.address() as AddressInfo).port}/{z}/{x}/{y}.png`,
    MAP_ATTRIBUTION: '© <b>City survey</b>',
  });
  await phone.openAs(await city.owner());
  await phone.openTab('Bin map');

  await expect.poll(() => asked).toContainEqual(expect.stringMatching(/^\/(12\/2238\/1473|13\/4476\/2947)\.png$/));
  const rings = mapOf(phone).locator('path[stroke-dasharray]');
  await expect(rings).toHaveCount(4);

  isUp = true;
  await phone.tap('Zoom in');
  await expect(mapOf(phone).locator('img.leaflet-tile-loaded').first()).toBeAttached();
  await expect(phone.text('© <b>City survey</b>')).toBeVisible();
  await expect(rings).toHaveCount(0);
  await expect.poll(() => badLabels(phone)).toEqual([]);
  tiles.close();
});

for (const size of phoneSizes) {
  test(`with no tile server, no label is clipped or overlaps on ${size.name}`, async ({ city, phone }) => {
    const longName = 'Osnovna škola Branko Ćopić kod zadnjeg ulaza';
    await importBins(city, [[longName, 0.04, 0.04]]);
    await screenCheck(phone, size);
    const hosts = new Set<string>();
    phone.page.on('request', (request) => hosts.add(new URL(request.url()).origin));
    await phone.openAs(await city.owner());
    await phone.openTab('Bin map');
    await expect(markersOf(phone).first()).toBeVisible();

    for (const step of ['Zoom in', 'Zoom in', 'Zoom in', 'Zoom out']) {
      await expect.poll(() => badLabels(phone)).toEqual([]);
      await phone.tap(step);
    }
    await expect(mapOf(phone).locator('.map-label').first()).toBeVisible();

    await phone.page.getByRole('textbox').fill('Branko');
    await phone.tap(/^Show on map/);
    await expect(mapOf(phone).getByText(longName)).toBeVisible();
    expect(await badLabels(phone)).toEqual([]);
    expect([...hosts]).toEqual([city.url]);
  });
}
