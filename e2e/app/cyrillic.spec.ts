import type { Locator } from '@playwright/test';
import { calls, invitationPath } from '@recycling/contract';

import { demoCalls } from '../../dev/demoCalls';
import { Caller } from '../../server/testing/caller';
import { markersOf } from './binMap';
import { ownerWith } from './offers';
import { expect, type Phone, test } from './phone';
import { expectTextsToFit, phoneSizes, resize, screenCheck, smallPhone } from './screenCheck';

// These walks visit every screen and dialog, with the widest letters on the smallest phone. Add a new one to them.
test.use({ locale: 'sr-Cyrl-BA' });
test.beforeEach(({ phone }) => resize(phone, smallPhone));

/** What is not the app's to respell: the sample city's names and addresses, other languages' names, and codes. */
const namesAndCodes = [
  /[\w.+-]+@[\w.-]+/,
  /English|Srpski \/ bosanski \/ hrvatski/,
  /[\p{sc=Latin} -]+\(made up\)/u,
  /Kralja Petra I Oslobodioca|Vuka Karadžića|Majora Milana Tepića|Stari grad|Čirkin Polje/,
  /(Pećani|Kozarska|Urije|Raškovac|Tukovi|Svetosavska|Puharska) \d/,
  /\b[A-Z\d]{1,10}\b/,
];

/** Waits for `shown`. Then every text must fit, with no Latin word in the title, the page or a screen reader's labels. */
function cyrillicCheck(phone: Phone, ...names: string[]): (shown: Locator) => Promise<void> {
  const { page } = phone;
  return async (shown) => {
    await expect(shown.first()).toBeVisible();
    const words = await page.evaluate(() =>
      [
        document.title,
        document.body.innerText,
        ...[...document.querySelectorAll('[aria-label], [placeholder], [alt]')].flatMap((element) =>
          ['aria-label', 'placeholder', 'alt'].map((name) => element.getAttribute(name) ?? ''),
        ),
      ].join('\n'),
    );
    const own = [...namesAndCodes.map((pattern) => new RegExp(pattern.source, 'gu')), ...names].reduce<string>(
      (rest, name) => rest.replaceAll(name, ' '),
      words,
    );
    expect.soft(own.match(/.*\p{sc=Latin}.*/gu) ?? [], String(shown)).toEqual([]);
    await expectTextsToFit(phone, String(shown));
  };
}

test('a phone set to Cyrillic does the core job in it, from the mail to the points', async ({ city, phone }) => {
  const check = cyrillicCheck(phone, 'mira');
  await phone.launch();
  await check(phone.field('Е-пошта'));
  await phone.field('Е-пошта').fill('mira@example.org');
  await phone.tap('Пошаљи приступни код');
  await check(phone.field('Приступни код'));
  const { letters } = await new Caller(() => `${city.url}/demo`).call(demoCalls.readDemo);
  expect(letters).toMatchObject([{ subject: expect.stringMatching(/^\d+ је ваш код/) }]);
  await phone.field('Приступни код').fill(await city.latestPasscode('mira@example.org'));
  await phone.tap('Пријави се');
  await check(phone.field('Назив домаћинства'));
  await phone.field('Назив домаћинства').fill('Ковачи');
  await phone.tap('Направи домаћинство');
  await check(phone.text('На почетку'));

  await phone.tap('Нови код');
  await check(phone.button(/^Пластика/));
  await phone.field('Гдје ово иде?').fill('инјекција');
  await check(phone.text(/^Може повриједити раднике/));
  await phone.field('Гдје ово иде?').fill('tegla');
  await check(phone.text('Тегла'));
  await phone
    .button(/Направи код за стакло/)
    .first()
    .click();
  const token = await phone.scan();
  await check(phone.text(/^Истиче за \d+ ч/));

  await (await city.bin('b2')).check(token);
  await check(phone.text(/није примио овај код/));
  const bin = await city.bin();
  await bin.check(token);
  await check(phone.text('Убаците врећу'));
  await bin.confirm(token, { weightGrams: 1200 });
  await check(phone.text('+10 бодова'));
  await expect(phone.text(/1,2 кг$/)).toBeVisible();
  await phone.tap('Готово', /^Историја кодова/);
  await check(phone.button(/^Стакло.*Искориштен/));
});

test('no other screen has a text that does not fit, or a Latin word but names and codes', async ({ city, phone }) => {
  test.slow();
  const { page } = phone;
  const owner = await ownerWith(city, 30);
  const check = cyrillicCheck(phone, owner.user.displayName, (await owner.household()).name, 'Café');
  await owner.issue('metal');
  await phone.launchSignedIn(owner);

  await phone.tap('Нови код');
  await page.getByRole('radio', { name: 'Више врећа' }).click();
  await phone.tap(/^Пластика/, /^Папир/);
  await check(phone.button('Направи 2 кода'));
  await phone.tap('Направи 2 кода');
  await check(phone.qr);
  await phone.tap('Откажи код');
  await check(page.getByRole('dialog'));
  await phone.tap('Задржи', 'Цифре за тастатуру', 'Врећа је убачена');
  await check(phone.text('Врећа 2 од 2'));
  await phone.tap('Овај контејнер не ради');
  await check(page.getByRole('dialog'));
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await (await city.bin()).confirm(await phone.scan());
  await check(page.getByRole('heading', { name: 'Преглед' }));
  await phone.tap('Готово');
  await check(phone.text('Чека се контејнер'));
  await phone.tap('Одштампај или пошаљи');
  await check(phone.button('Одштампај'));

  await phone.tap('Назад', /У поређењу с градом|^У просјеку/);
  await check(phone.text('Откључана'));
  await phone.tap(/^Историја бодова/);
  await check(phone.text(/^\+10/));
  await phone.tap('Назад', 'Назад');

  await phone.openTab('Мапа');
  await check(markersOf(phone));
  await phone.tap('Списак');
  await check(phone.button(/^Путања/));

  await phone.openTab('Учење');
  await check(phone.button(/^Стакло: само флаше/));
  await phone.tap(/^Стакло: само флаше/);
  for (let slide = 1; slide <= 5; slide++) {
    await check(phone.text(`Слајд ${slide} од 5`));
    await phone.tap(slide < 5 ? 'Даље' : 'Уради квиз');
  }
  for (let question = 1; question <= 5; question++) {
    await check(phone.text(`Питање ${question} од 5`));
    await page.getByRole('radio').first().click();
    await phone.tap(question < 5 ? 'Даље' : 'Види резултат');
  }
  await check(phone.text(/^Тачно: \d од 5/));
  await phone.tap('Готово');

  await phone.openTab('Награде');
  await check(phone.text('Векна свјежег хљеба'));
  await page.getByRole('group', { name: 'Векна свјежег хљеба' }).getByRole('button').click();
  await check(page.getByRole('dialog'));
  await phone.tap('Да, преузми');
  await check(phone.text('Код ваучера'));
  await phone.tap('Назад', /^Моји ваучери/);
  await check(phone.text('Издат'));
  await phone.tap('Назад');

  await phone.openTab('Подешавања');
  await check(page.getByRole('switch'));
});

test('the other dialogs fit too', async ({ city, phone }) => {
  test.slow();
  const { page } = phone;
  const owner = await city.owner('Ковачевићи');
  await (await city.memberWith(owner)).call(calls.renameUser, { body: { displayName: 'Милорад' } });
  await owner.issue('glass');
  const check = cyrillicCheck(phone, owner.user.displayName);
  const dialog = page.getByRole('dialog');
  async function checkAndDismiss(shown = dialog): Promise<void> {
    await check(shown);
    await dialog.getByRole('button').last().click();
    await expect(dialog).toHaveCount(0);
  }
  await phone.launchSignedIn(owner);

  await phone.openTab('Подешавања');
  for (const name of [/^Промијените име/, 'Одјави се', 'Одјави друге телефоне']) {
    await phone.tap(name);
    await checkAndDismiss();
  }
  await phone.tap('Обриши налог');
  await dialog.getByRole('radio').last().click();
  await checkAndDismiss(dialog.getByRole('alert'));

  await phone.tap(/^Домаћинство/);
  await check(phone.text('Чланови'));
  for (const name of ['Промијени код', 'Уклони члана Милорад', 'Обриши домаћинство']) {
    await phone.tap(name);
    await checkAndDismiss();
  }
  await phone.tap(/^Предај домаћинство/);
  await dialog.getByRole('radio').click();
  await check(phone.button('Предај члану Милорад'));
  await phone.tap('Предај члану Милорад', 'Напусти домаћинство');
  await checkAndDismiss();

  await page.goto(`${city.url}/privacy`);
  await page.goto(city.url + invitationPath('K7MP2XQ9'));
  await checkAndDismiss();
  await expect(phone.text(/^Истиче за/)).toBeVisible();
  await phone.loseSignal();
  await check(page.getByRole('alert'));
  await phone.tap('Код за стакло', 'Овај контејнер не ради');
  await dialog.getByRole('button').filter({ hasText: 'made up' }).first().click();
  await checkAndDismiss(phone.text(/Пријава је сачувана/));
  await check(phone.button('Врећа је убачена'));
  await phone.tap('Назад');
  await checkAndDismiss();
});

for (const size of phoneSizes) {
  test(`the wider letters fit ${size.name}`, async ({ city, phone }) => {
    const check = await screenCheck(phone, size);
    await phone.launch();
    await check(phone.field('Е-пошта'));
    await phone.launchSignedIn(await ownerWith(city, 10));
    await check(phone.button('Нови код'));
    await phone.tap('Нови код', /^Папир/);
    await check(phone.qr);
  });
}
