import { writeFile } from 'node:fs/promises';

import { type Locator, test } from '@playwright/test';
import { prijedor } from '@recycling/contract';

import { runCommand } from '../../server/testing/commandLine';
import type { DemoCity } from '../testing/demoCity';
import { expect, type Phone } from './phone';

export const mapOf = (phone: Phone): Locator =>
  phone.page.getByRole('group', { name: /^(Bin map|Kontejneri|Контејнери)$/ });
export const markersOf = (phone: Phone): Locator => mapOf(phone).getByRole('button');

/** How many bins the markers that lie wholly inside the map stand for. */
export const binsInSight = (phone: Phone): Promise<number> =>
  mapOf(phone).evaluate((map) => {
    const frame = map.getBoundingClientRect();
    return [...map.querySelectorAll('[role=button]')]
      .filter((marker) => {
        const { left, right, top, bottom } = marker.getBoundingClientRect();
        return left >= frame.left && right <= frame.right && top >= frame.top && bottom <= frame.bottom;
      })
      .reduce((sum, { ariaLabel }) => sum + Number(/^(\d+) bins/.exec(ariaLabel ?? '')?.[1] ?? 1), 0);
  });

/** Adds bins as an operator does. Each is a name, and degrees north and east of the centre. */
export async function importBins(city: DemoCity, bins: [string, number, number][]): Promise<void> {
  const file = test.info().outputPath('bins.csv');
  const rows = bins.map(([name, north, east]) => `${name},${prijedor.lat + north},${prijedor.lon + east},glass`);
  await writeFile(file, ['name,lat,lon,categories', ...rows].join('\n'));
  expect(await runCommand(['import', 'bins', file, '--apply'], city.env)).toMatchObject({ code: 0 });
}
