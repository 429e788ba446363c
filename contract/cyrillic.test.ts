import fc from 'fast-check';
import { expect, test } from 'vitest';

import { foldText, inLanguage, matchLocale, textsIn } from '.';
import { toCyrillic } from './cyrillic';

test.each([
  [
    'Ljubazni fenjerdžija čađavog lica hoće da mi pokaže štos.',
    'Љубазни фењерџија чађавог лица хоће да ми покаже штос.',
  ],
  ['Njegoš, Džep, gdje su djeca', 'Његош, Џеп, гдје су дјеца'],
  ['LJETNJA PONUDA U GRADU', 'ЉЕТЊА ПОНУДА У ГРАДУ'],
  ['injekcija, konjunktura, vanjezički, konj, inje', 'инјекција, конјунктура, ванјезички, коњ, иње'],
  ['nadživjeti, Podžupan, odžak, budžet, nadžak', 'надживјети, Поджупан, оџак, буџет, наџак'],
  ['od``žeti', 'оджети'],
  ['c\u030Ca\u0161a, \u00d0ak', 'чаша, Ђак'],
  ['Zdravo, {{name}}! $t(common.back) {{count, number}}', 'Здраво, {{name}}! $t(common.back) {{count, number}}'],
  ['<a href="/privacy">Privatnost</a>&nbsp;i <0>uslovi</0>', '<a href="/privacy">Приватност</a>&nbsp;и <0>услови</0>'],
  ['Pišite na ime@example.com.', 'Пишите на ime@example.com.'],
  ['Vidi https://grad.example/otpad ili prijedor.ba', 'Види https://grad.example/otpad или prijedor.ba'],
  ['QR kod, PET-ambalaža, papir A4, kod KMPT7RST', 'QR код, PET-амбалажа, папир A4, код KMPT7RST'],
  ['Kralja Petra I. I prazna boca', 'Краља Петра I. И празна боца'],
  ['U plastiku', 'У пластику'],
  ['E-pošta', 'Е-пошта'],
  ['B', 'B'],
  ['pizza, iPhone, Google, Wi-Fi, Café, whisky', 'pizza, iPhone, Google, Wi-Fi, Café, whisky'],
  ['najjači, kooperacija, prethodni, ishrana, kocka', 'најјачи, кооперација, претходни, исхрана, коцка'],
  ['Flaša od `Coca-Cole`', 'Флаша од Coca-Cole'],
  ['72 h 5 min, 1,2 kg, BiH', '72 ч 5 мин, 1,2 кг, БиХ'],
  ['Već ћирилица 🏠 <5 kg ili >6, constructor', 'Већ ћирилица 🏠 <5 кг или >6, цонструцтор'],
])('%s', (latin, cyrillic) => {
  expect(toCyrillic(latin)).toBe(cyrillic);
});

test('a search finds a word in either script', () => {
  const sounds = fc.constantFrom(...'a b c č ć d dž đ e f g h i k l lj m n nj o p r s š t u v z ž'.split(' '));
  fc.assert(
    fc.property(fc.array(sounds, { minLength: 2 }), (word) => {
      expect(foldText(toCyrillic(word.join('')))).toBe(foldText(word.join('')));
    }),
    { seed: 1 },
  );
});

test.each([
  [['sr-Cyrl'], 'sr-Cyrl'],
  [['bs-cyrl-BA'], 'sr-Cyrl'],
  [['sr'], 'sr'],
  [['sr-Latn-RS', 'sr-Cyrl'], 'sr'],
  [['de', 'hr-HR'], 'sr'],
  [['en-GB', 'sr'], 'en'],
  [['ru-Cyrl', 'srn'], 'en'],
  [[], 'en'],
])('%j is shown %s', (tags, locale) => {
  expect(matchLocale(...tags)).toBe(locale);
});

test('only a text that is known to be in the local language turns Cyrillic', () => {
  const texts = [{ en: 'Jars', sr: 'Tegle' }, { en: 'Jars' }, 'Jars'];
  expect(texts.map((text) => inLanguage(text, 'sr-Cyrl'))).toEqual(['Тегле', 'Jars', 'Jars']);
});

test('no script shows a mark', () => {
  const texts = { en: { shop: { name: '`Play` store' } }, sr: { shop: { name: 'Prodavnica `Plej`' } } };
  expect(['en', 'sr', 'sr-Cyrl'].map((locale) => textsIn(texts, locale).shop.name)).toEqual([
    'Play store',
    'Prodavnica Plej',
    'Продавница Plej',
  ]);
});
