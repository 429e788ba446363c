import iconv from 'iconv-lite';

import { check, expect, test } from './office';

test("a clerk is led through a local Excel's file, with no word of the command line", async ({ office }) => {
  const { screen, dialog } = office;
  const rows = ['Naziv;Status;Sjever;Dužina', 'Šćitovo;1. Izvedeno;44,98;16,71', 'Daleko;2. U planu;16,71;44,98'];
  const plainly = async (text) => {
    await screen.tap('Preview');
    await expect(dialog).toContainText(text);
    await expect(dialog).not.toContainText(/--[a-z]|CITY_CENTER/);
  };
  await office.open('Bins');
  await screen.tap('Import');
  await office.chooseFile('File', 'bins.csv', iconv.encode(rows.join('\r\n'), 'windows-1250'));
  await plainly('Choose how under "Letters"');

  await office.choose({ Letters: 'Latin, saved by Excel as CSV' });
  await plainly('The file has no position');
  await dialog.getByText('Columns', { exact: true }).click();
  await dialog.getByRole('textbox', { name: 'Latitude' }).fill('Sjever');
  await plainly('tick those that every bin takes');
  await dialog.getByLabel('Glass').check();
  await plainly('leave it out under "Columns"');
  await dialog.getByLabel('Leave out: Status').check();
  await plainly('km from the centre of the city');
  await check(office, 'Import');

  await dialog.getByLabel('Skip bad rows').check();
  await screen.tap('Preview', 'Apply');
  await office.submit('Close');
  await expect(office.row('Šćitovo')).toContainText('Glass');
});

test('30 February is an error on its field, and a real period names the workbook', async ({ office }) => {
  const { screen } = office;
  await office.open('Report');
  await office.fill({ 'First day': '2027-02-01', 'Last day': '2027-01-30' });
  await expect(screen.field('Last day')).toHaveAccessibleDescription(/not be before the first/);

  await office.fill({ 'Last day': '2027-03-30' });
  await screen.field('Last day').press('ArrowDown');
  await expect(screen.field('Last day')).toHaveAttribute('aria-invalid', 'true');
  await expect(screen.button('Download disposals')).toBeHidden();

  await office.fill({ 'Last day': '2027-02-28' });
  const [download] = await Promise.all([screen.page.waitForEvent('download'), screen.tap('Download disposals')]);
  expect(download.suggestedFilename()).toBe('disposals-2027-02-01-to-2027-02-28.xlsx');
});
