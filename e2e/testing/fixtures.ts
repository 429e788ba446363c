import { test as base } from '@playwright/test';

import { DemoCity } from './demoCity';

export { expect } from '@playwright/test';

/** Each test gets a city of its own, and `page.goto('/app/')` opens that city's app. */
export const test = base.extend<{ city: DemoCity }>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  city: async ({}, use) => {
    const city = await DemoCity.start();
    await use(city);
    await city.remove();
  },
  baseURL: ({ city }, use) => use(city.url),
});
