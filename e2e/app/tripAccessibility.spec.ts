import { expect, test } from './phone';
import { phoneSizes, screenCheck } from './screenCheck';

const languages = {
  'en-GB': {
    newCode: 'New code',
    several: 'Several bags',
    tiles: [/^Plastic/, /^Paper/, /^Glass/],
    make: 'Make 3 codes',
    putItIn: 'Put your bag in',
    bagIsIn: 'My bag is in',
    undo: /^Undo/,
    done: 'Done',
    summary: 'Your trip',
    paper: 'Print or send',
    print: 'Print',
    back: 'Back',
    same: /^Same as last time/,
  },
  'sr-Latn-BA': {
    newCode: 'Novi kod',
    several: 'Više vreća',
    tiles: [/^Plastika/, /^Papir/, /^Staklo/],
    make: 'Napravi 3 koda',
    putItIn: 'Ubacite vreću',
    bagIsIn: 'Vreća je ubačena',
    undo: /^Poništi/,
    done: 'Gotovo',
    summary: 'Pregled',
    paper: 'Odštampaj ili pošalji',
    print: 'Odštampaj',
    back: 'Nazad',
    same: /^Isto kao prošli put/,
  },
};

for (const [locale, words] of Object.entries(languages)) {
  test.describe(locale, () => {
    test.use({ locale });

    for (const size of phoneSizes) {
      test(`the trip meets WCAG 2.2 AA and fits ${size.name}`, async ({ city, phone }) => {
        test.slow();
        const { page } = phone;
        const check = await screenCheck(phone, size);
        const ana = await city.owner('Domaćinstvo porodice Hadžiabdurahmanović');
        const bin = await city.bin();
        await ana.dispose(bin);
        await city.advanceHours(7 * 24);
        await phone.launchSignedIn(ana);
        await check(phone.button(words.newCode));
        const title = await page.getByRole('heading', { level: 1 }).boundingBox();
        expect(title.height).toBeLessThan(size.viewport.height / 4);

        await phone.tap(words.newCode);
        await page.getByRole('radio', { name: words.several }).click();
        await phone.tap(...words.tiles);
        await check(phone.button(words.make));
        await phone.tap(words.make);

        const token = await phone.scan();
        await check(phone.qr);
        await bin.check(token);
        await check(phone.text(words.putItIn));
        await bin.confirm(token, { weightGrams: 800 });
        await expect(phone.qr).toHaveCount(0);
        await bin.check(await phone.scan());
        await phone.tap(words.bagIsIn, words.done);
        await check(page.getByRole('heading', { name: words.summary }));
        await phone.tap(words.tiles[1]);
        await check(phone.button(words.undo));

        await phone.tap(words.back);
        await check(phone.button(words.paper));
        await phone.tap(words.paper);
        await check(phone.button(words.print));
        await phone.tap(words.back);
        await check(phone.button(words.same));
      });
    }
  });
}
