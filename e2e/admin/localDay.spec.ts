import { calls } from '@recycling/contract';

import { StandInBin } from '../../server/testing/people';
import { check, deskSize, expect, Office, operator, test } from './office';

test.describe('in a browser that is set to Bosnian', () => {
  test.use({ locale: 'bs-BA', viewport: deskSize });

  test("an operator's day is in the local language, from signing in to the report", async ({ city, phone: screen }) => {
    test.slow();
    const office = new Office(screen, city);
    await screen.page.goto('/admin/');
    await office.fill({ 'E-pošta': operator });
    await screen.tap('Pošalji kod');
    await expect(screen.field('Kod za prijavu')).toBeVisible();
    await office.fill({ 'Kod za prijavu': await city.latestPasscode(operator) });
    await screen.tap('Prijava');
    await expect(screen.page.locator('html')).toHaveAttribute('lang', 'sr-Latn');

    await office.open('Kontejneri');
    await screen.tap('Dodaj kontejner');
    await office.fill({
      Naziv: 'Brezik',
      'Geografska širina': '16,71',
      'Geografska dužina': '44,98',
      'Šifra kontejnera': 'k1',
    });
    await office.dialog.getByLabel('Staklo').check();
    await screen.tap('Sačuvaj');
    await expect(screen.field('Geografska širina')).toHaveAccessibleDescription(/^Ovo mjesto je daleko izvan grada/);
    await office.submit('Sačuvaj', { 'Geografska širina': '44,98', 'Geografska dužina': '16,71' });
    await screen.tap('Novi ključ: Brezik', 'Napravi ključ');
    const bin = new StandInBin(() => city.url, await screen.field('Ključ kontejnera').inputValue(), 'k1');
    await office.submit('Zatvori');
    await check(office, 'Kontejneri');

    await office.open('Partneri');
    await screen.tap('Dodaj partnera');
    await office.submit('Sačuvaj', { Naziv: 'Pekara Klas', Adresa: 'Kozarska 1' });
    await office.open('Nagrade');
    await screen.tap('Dodaj nagradu');
    await office.choose({ Partner: 'Pekara Klas' });
    const titles = { 'Naziv na engleskom': 'A bun', 'Naziv na našem jeziku': 'Kifla' };
    await office.submit('Sačuvaj', { ...titles, 'Cijena u bodovima': '10', Zaliha: '1.500' });
    await expect(office.row('Kifla')).toContainText('1.500');

    const ana = await city.owner('Kovačevi');
    const { id, token } = await ana.issue('glass');
    await ana.call(calls.cancelCode, { params: { id } });
    await bin.confirm(token);
    await office.open('Nepriznate vreće');
    await screen.tap(/^Priznaj: Kovačevi/);
    await office.submit('Priznaj', { Bilješka: 'Otkazano greškom' });

    const bun = (await ana.call(calls.listRewards)).items.find(({ title }) => title === 'A bun');
    expect(bun.partnerAddress).toBe('Kozarska 1');
    await office.open('Provjera vaučera');
    await office.fill({ 'Kod vaučera': (await ana.call(calls.redeemReward, { params: bun })).code });
    await screen.tap('Provjeri');
    await expect(screen.text('Kifla')).toBeVisible();
    await screen.tap('Označi kao iskorišten');
    await expect(screen.text('Prihvaćeno. Uručite nagradu.')).toBeVisible();

    await office.open('Izvještaj');
    await expect(office.row('Pekara Klas').getByRole('cell')).toHaveText(['Pekara Klas', '1', '1']);
    await screen.tap('Odjava');
    await expect(screen.field('E-pošta')).toBeVisible();
  });
});

test('in Cyrillic no page or form keeps a Latin word of its own, and none is wider than its window', async ({
  office,
}) => {
  test.slow();
  const { page } = office.screen;
  const ownTexts = page.locator(
    'nav a, h1, h2, h3, th, label, legend, summary, main button, .hint, .pill, .empty, .field small',
  );
  async function expectCyrillic(name) {
    await expect(page.getByRole('progressbar')).toHaveCount(0);
    const words = (await ownTexts.allTextContents()).join(' ').split(/\s+/);
    // Abbreviations such as QR, and addresses, stay Latin.
    expect
      .soft(
        words.filter((word) => /[a-zčćđšž]{2}/.test(word) && !/@|:\/\//.test(word)),
        name,
      )
      .toEqual([]);
    const tooWide = await page
      .locator('body, .table')
      .evaluateAll((all) => all.filter((each) => each.scrollWidth > each.clientWidth).length);
    expect.soft(tooWide, name).toBe(0);
  }

  await office.screen.tap('Ћирилица');
  await expect(page.getByRole('heading', { level: 1 })).toHaveText('Преглед');
  for (const name of await page.getByRole('navigation').getByRole('link').allInnerTexts()) {
    await office.open(name.trim());
    await expectCyrillic(name);
    for (const opener of await office.screen.button(/^(Додај|Увоз)/).all()) {
      await opener.click();
      await expect(office.dialog).toBeVisible();
      await expectCyrillic(`${name}: ${await opener.innerText()}`);
      await office.submit('Одустани');
    }
  }
});
