import { createGuideSearch } from './guideSearch';

const entry = (language, item, ...aliases) => ({ item, aliases, language, category: 'glass', note: '' });
const search = createGuideSearch([
  entry('en', 'Jar lid'),
  entry('en', 'Glass jar', 'jar', 'jam jar'),
  entry('en', 'Battery', 'batteries'),
  entry('en', 'Pizza box'),
  entry('en', 'Butter wrapper'),
  entry('sr', 'Tegla'),
  entry('sr', 'Staklena flaša', 'boca'),
  entry('sr', 'Baterija'),
  entry('sr', 'Kutija od pice', 'pizza'),
]);

test.each([
  ['jar', 'en', ['Glass jar', 'Jar lid']],
  ['jars', 'en', ['Glass jar', 'Jar lid']],
  ['tegla', 'en', ['Tegla']],
  ['Тегла', 'sr', ['Tegla']],
  ['tgela', 'sr', ['Tegla']],
  ['FLASA stak', 'sr', ['Staklena flaša']],
  ['batt', 'en', ['Battery']],
  ['batery', 'en', ['Battery']],
  ['pizza', 'en', ['Pizza box']],
  ['pizza', 'sr', ['Kutija od pice']],
  ['sofa', 'en', []],
  [' ?! ', 'en', []],
])('%j in %s finds %j', (query, language, items) => {
  expect(search(query, language).map(({ item }) => item)).toEqual(items);
});
