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
  ['pizza box w', 'Clean pizza box'],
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
  ['tetra pack', 'Drink carton'],
  ['papirnate vrećice', 'Paper bag'],
  ['fluorescentne svjetiljke', 'Light bulb'],
  ['aluminum pie plates', 'Foil tray'],
  ['not greasy pizza box', 'Clean pizza box'],
  ['hot water tank', 'Large appliance'],
  ['laboratorijsko staklo', 'Laboratory and reinforced glass'],
  ['armirano staklo', 'Laboratory and reinforced glass'],
  ['can with paint residue', 'Paint'],
  ['boca s ostacima benzina', 'Motor oil'],
  ['flaša zelene boje', 'Plastic bottle'],
  ['medicine box', 'Medicine box'],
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
  ['zorblat battery box', 'Battery'],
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

test.each(['pizza', 'jam', 'mayonnaise', 'beer', 'shampoo', 'window cleaner', 'hairspray', 'majoneza', 'deterdžent'])(
  '%j asks whether the packaging is meant, or what is left in it',
  (query) => {
    const answers = search(query, 'en').filter(({ standing }) => standing === 'answer');
    expect(new Set(answers.map(({ entry }) => entry.category !== null))).toEqual(new Set([true, false]));
  },
);

const leadsToBin = (query, language) => search(query, language).some(({ entry }) => entry.category !== null);

test.each([
  'tar container',
  'weed spray',
  'degreaser',
  'battery',
  'bleach',
  'white-out bottle',
  'dog powder tin',
  'cold pack',
  'vitamins',
  'domestos bottle',
  'toilet cleaner bottle',
  'mineral oil bottle',
  'boca od sredstva za dezinfekciju',
  'pestcide bottle',
  'plastic kerosene jug',
  'boce od zapaljivih tekućina',
  'limenke pod tlakom',
])('%j leads to no bin, not even as a guess', (query) => {
  expect(search(query, 'en')).not.toEqual([]);
  expect(leadsToBin(query, 'en')).toBe(false);
});

test.each(['raid', 'drano', 'castrol', 'paraquat', 'cillit bang', 'belinka'])(
  'the guide does not know %j, so no packaging of it leads to a bin',
  (product) => {
    const forms = ['% can', 'bottle of %', 'empty plastic % bottle', 'limenka od %', 'plastična boca od %'];
    const queries = forms.map((form) => form.replace('%', product));
    expect(queries.filter((query) => leadsToBin(query, 'en') || leadsToBin(query, 'sr'))).toEqual([]);
  },
);

test('the word for a chemical rules every bin out for any packaging that held it', () => {
  const keys = /^(paint|motor-oil|pesticide|gas-cartridge|household-chemicals|hazardous|fuel|tar|car-fluids)/;
  const forms = { en: ['%', 'empty % can', 'plastic % tub', '% spray'], sr: ['%', 'limenka od %', 'tegla od %'] };
  const queries = starterGuide
    .filter(({ key }) => keys.test(key))
    .flatMap(({ item, aliases, language }) =>
      [item, ...aliases]
        .filter((name) => /^\p{L}+$/u.test(name))
        .flatMap((name) => forms[language].map((form) => [form.replace('%', name), language])),
    );
  expect(queries.length).toBeGreaterThan(500);
  expect(queries.filter(([query, language]) => leadsToBin(query, language))).toEqual([]);
});

test('every name in the guide leads to its own entry', () => {
  const lost = starterGuide.flatMap((entry) =>
    [entry.item, ...entry.aliases].filter(
      (name) => !search(name, entry.language).some((match) => match.entry === entry && match.standing === 'answer'),
    ),
  );
  expect(lost).toEqual([]);
});

test("a city's own entry is found without a translation, and a condition with no entry gets no bin", async () => {
  const own = { item: 'Kutija od pice', aliases: [], category: 'paper', note: '', language: 'sr', key: '' };
  const within = await createGuideSearch([own, { ...own, item: 'Tegla', category: 'glass' }]);
  expect(first('kutije od pice', 'en', within)).toBe('answer: Kutija od pice');
  expect(first('masna kutija od pice', 'sr', within)).toBeUndefined();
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
