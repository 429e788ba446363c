import { expect, test } from './office';

test('another page opens at its top', async ({ office }) => {
  const { page } = office.screen;
  await office.open('Bins');
  await office.open('Sorting guide');
  await page.mouse.wheel(0, 2000);
  await expect.poll(() => page.evaluate(() => scrollY)).toBeGreaterThan(0);
  await office.open('Bins');
  expect(await page.evaluate(() => scrollY)).toBe(0);
});

test('a household is found by its sign, and each search is still there after Back', async ({ city, office }) => {
  const { screen } = office;
  const ana = await city.owner('Kovač home');
  const { token, householdId } = await ana.dispose(await city.bin());
  const sign = `#${householdId.slice(-6)}`;
  for (const [page, label, text, link] of [
    ['Households', 'Address, name or code', sign, /^Kovač home/],
    ['Households', 'Address, name or code', `Kovač home ${sign.toUpperCase()}`, /^Kovač home/],
    ['Scan log', 'Code', token.slice(0, 8), /^Kovač home/],
    ['Bins', 'Search', 'centar', /^Centar/],
  ]) {
    await office.open(page);
    const field = screen.page.getByLabel(label, { exact: true });
    await field.fill(text);
    await field.press('Enter');
    await screen.page.getByRole('link', { name: link }).first().click();
    await expect(screen.page.getByRole('heading', { level: 1 })).toHaveText(link);
    await screen.page.goBack();
    await expect(field).toHaveValue(text);
  }
});

test("a searched address stays out of the browser's history, and the menu leads back to the log", async ({
  office,
}) => {
  const { screen } = office;
  await office.open('Households');
  await office.fill({ 'Address, name or code': 'ana@example.org' });
  await screen.tap('Find');
  await expect(screen.text(/^No household matches/)).toBeVisible();
  expect(await screen.page.evaluate(() => location.href + JSON.stringify(history.state))).not.toContain('ana@');

  await office.open('Households');
  await expect(screen.page.getByRole('heading', { name: 'Staff log' })).toBeVisible();
  await expect(screen.field('Address, name or code')).toBeEmpty();
});

test('a page whose script cannot be loaded says so, and opens at the next try', async ({ office }) => {
  const { screen } = office;
  await screen.page.route(/BinPage-/, (route) => route.abort());
  await office.open('Bins');
  await screen.page.getByRole('link', { name: /^Centar/ }).click();
  await expect(screen.page.getByRole('alert')).toContainText('That did not work');

  await screen.page.unrouteAll({ behavior: 'wait' });
  await screen.tap('Try again');
  await expect(screen.page.getByRole('heading', { level: 1 })).toHaveText(/^Centar/);
});
