import { categories } from '@recycling/contract';
import sharp from 'sharp';

import { decodeQr } from '../testing/qr';
import { expect, test } from './phone';

const a4 = { width: 703, height: 1032 };

test('five codes print on one page, with no signal too, and a picture of it decodes to their tokens', async ({
  city,
  phone,
}) => {
  const { page } = phone;
  const ana = await city.owner();
  const codes = [];
  for (const category of [...categories, 'glass' as const]) codes.push(await ana.issue(category));
  await phone.openAs(ana);
  await phone.loseSignal();
  // A test cannot close the browser's print window, so it prints the page itself once the app has asked.
  const opening = await page.evaluateHandle(() => ({
    done: new Promise<void>((resolve) => (window.print = resolve)),
  }));

  await phone.tap('Print or send');
  await expect(phone.button('Print')).toBeDisabled();
  for (const box of await page.getByRole('checkbox').all()) await box.click();
  await phone.tap('Print');
  await opening.evaluate(({ done }) => done);
  await expect(phone.text(/^Cut along the lines/)).toHaveCount(0);

  await page.setViewportSize(a4);
  await page.emulateMedia({ media: 'print' });
  const picture = await page.screenshot();
  const slips = page.locator('.slip');
  await expect(slips).toHaveText([/Plastic/, /Paper/, /Glass/, /Metal/, /Glass[^]*Valid until/]);
  const tokens = [];
  // A slip is cut out before it is shown to a bin.
  for (const slip of await slips.all()) {
    const [left, top, width, height] = Object.values(await slip.boundingBox()).map(Math.floor);
    tokens.push(
      await decodeQr(
        await sharp(picture)
          .extract({ left, top, width, height })
          .greyscale()
          .blur(0.8)
          .toColourspace('srgb')
          .png()
          .toBuffer(),
      ),
    );
  }
  expect(tokens).toEqual(codes.map(({ token }) => token));
  await expect(phone.button('Print')).toBeHidden();
  for (const format of ['A4', 'Letter']) {
    expect((await page.pdf({ format })).toString('latin1').match(/\/Type \/Page\b/g)).toHaveLength(1);
  }

  // The stand-in bin finds a code on the uncut sheet too.
  await phone.regainSignal();
  await page.goto(`${city.url}/demo`);
  await expect(page.locator('#bin')).toHaveValue('b1');
  await page.getByLabel('Scan a picture').setInputFiles({ name: 'sheet.png', mimeType: 'image/png', buffer: picture });
  await expect(page.getByRole('status', { name: "The bin's reply" })).toContainText('points are credited');
});

test('only the chosen code is printed, and no phone offers it until it is taken back', async ({ city, phone }) => {
  const ana = await city.owner();
  const [glass] = [await ana.issue('glass'), await ana.issue('paper')];
  await phone.page.addInitScript(() => (window.print = () => {}));
  await phone.openAs(ana);
  await phone.tap('Print or send');
  await phone.page.getByRole('checkbox', { name: /^Glass/ }).click();
  await phone.tap('Print');
  await expect(phone.page.locator('.slip')).toHaveText([/Glass/]);

  await phone.tap('Back', 'Code for glass');
  expect(await phone.scan()).not.toBe(glass.token);
  await phone.tap('Back', /^Glass.*On paper/s, 'Nobody will use the slip');
  await expect(phone.text(/^Hold this up/)).toBeVisible();
  await phone.tap('Back', 'Code for glass');

  expect(await phone.scan()).toBe(glass.token);
});
