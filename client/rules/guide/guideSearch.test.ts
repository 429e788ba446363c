import { createGuideSearch } from './guideSearch';
import { sampleQueries, starterGuide } from './testing/starterGuide';

let search;
beforeAll(async () => {
  search = await createGuideSearch(starterGuide);
});

const first = (query, language, within = search) => {
  const [match] = within(query, language);
  return match && `${match.standing}: ${match.entry.item}`;
};

test.each([
  ['a pizza box', 'Clean pizza box'],
  ['pizza boxes', 'Clean pizza box'],
  ['pizzabox', 'Clean pizza box'],
  ['kutija za picu', 'Clean pizza box'],
  ['greasy pizza box', 'Greasy or wet paper'],
  ['mokre novine', 'Greasy or wet paper'],
  ['broken jar', 'Broken glass'],
  ['broken plastic bucket', 'Food bucket'],
  ['half empty shampoo', 'Packaging that is not empty'],
  ['lightbulb', 'Light bulb'],
  ['old light bulb', 'Light bulb'],
  ['стара сијалица', 'Light bulb'],
  ['tooth brush', 'Toothbrush'],
  ['empty jar', 'Jar'],
  ['prazna tegla', 'Jar'],
  ['tegla sa poklopcem', 'Jar'],
  ['ceramic jar', 'Plate'],
  ['plastic jam jar', 'Cream pot'],
  ['coke can', 'Drink can'],
  ['aluminum can', 'Drink can'],
  ['can I throw a can in the trash', 'Drink can'],
  ['paint can', 'Paint'],
  ['can of paint', 'Paint'],
  ['car battery', 'Car battery'],
  ['samsung tv', 'Electronics'],
  ['dish soap', 'Detergent bottle'],
  ['soap dish', 'Household things made of plastic'],
  ['stari udžbenici', 'Book'],
  ['banana', 'Food scraps'],
  ['wood', 'Wood'],
  ['cork', 'Cork'],
  ['coat', 'Clothes'],
  ['boot', 'Shoes and bags'],
  ['soil', 'Soil and stones'],
  ['tetrapak', 'Drink carton'],
])('%j is answered in English with %j', (query, item) => {
  expect(first(query, 'en')).toBe(`answer: ${item}`);
});

test('an English query is answered in the local language, and a case or dialect changes nothing', () => {
  expect(first('pizza box', 'sr')).toBe('answer: Čista kutija od pice');
  expect(first('poklopce od tegli', 'sr')).toBe('answer: Metalni poklopac');
  expect(first('sveće', 'sr')).toBe('answer: Svijeća');
});

test.each([
  ['tgela', 'Jar'],
  ['batery', 'Battery'],
  ['newsp', 'Newspaper'],
  ['gresy pizza box', 'Greasy or wet paper'],
  ['zorblat jar', 'Jar'],
  ['vine', 'Wine bottle'],
])('%j is only a guess at %j', (query, item) => {
  expect(first(query, 'en')).toBe(`guess: ${item}`);
});

test.each(['', ' ?! ', 'where does it go', 'xqzw'])('%j finds nothing', (query) => {
  expect(search(query, 'en')).toEqual([]);
});

test('a word for things of several bins gives each, and a longer name for another bin is offered', () => {
  const shown = (query) => search(query, 'en').map(({ standing, entry }) => `${standing}: ${entry.category}`);
  expect(shown('bottle').slice(0, 2)).toEqual(['answer: plastic', 'answer: glass']);
  expect(shown('pizza box')).toEqual(['answer: paper', 'related: null']);
});

test('every name in the guide leads to its own entry', () => {
  const lost = starterGuide.flatMap((entry) =>
    [entry.item, ...entry.aliases].filter(
      (name) => !search(name, entry.language).some((match) => match.entry === entry && match.standing === 'answer'),
    ),
  );
  expect(lost).toEqual([]);
});

test("a city's own entry is found without a translation, and a condition with no entry makes a guess", async () => {
  const own = { item: 'Kutija od pice', aliases: [], category: 'paper', note: '', language: 'sr', key: '' };
  const within = await createGuideSearch([own, { ...own, item: 'Tegla', category: 'glass' }]);
  expect(first('kutije od pice', 'en', within)).toBe('answer: Kutija od pice');
  expect(first('masna kutija od pice', 'sr', within)).toBe('guess: Kutija od pice');
});

test.each(['queries.csv', 'freshQueries.csv'])('nine in ten of %s are right, and none is wrong and sure', (file) => {
  const results = sampleQueries(file).map(({ query, language, bin }) => {
    const [match] = search(query, language);
    const isRight = match !== undefined && (match.entry.category ?? 'none') === bin;
    return { query, isRight, isSure: match?.standing === 'answer' };
  });
  expect(results.filter(({ isRight, isSure }) => isSure && !isRight)).toEqual([]);
  expect(results.filter(({ isRight }) => isRight).length / results.length).toBeGreaterThanOrEqual(0.9);
});
