import { calls } from '@recycling/contract';
import iconv from 'iconv-lite';
import { expect, test } from 'vitest';

import { TestCity } from '../../testing/testCity';
import { read, tryFile } from '../testing/files';

const question = { prompt: 'Where?', options: ['Here', { en: 'There', sr: 'Tamo' }], correctIndex: 1 };
const episode = (change = {}) => ({
  id: 'e1',
  title: { en: 'Cups', sr: 'Čaše' },
  durationMin: 3,
  slides: [{ text: 'One\nTwo', imageUrl: 'https://example.org/a.png?size=2' }],
  quiz: { questions: [question] },
  ...change,
});
const withQuestion = (change) => ({ quiz: { questions: [question, { ...question, ...change }] } });
const withPicture = (imageUrl) => ({ slides: [{ text: 'A', imageUrl }] });
const list = (...episodes) => `[\n${episodes.map((one) => JSON.stringify(one)).join(',\n')}\n]`;

async function setUp() {
  const city = await TestCity.start();
  const resident = await city.owner();
  return {
    resident,
    apply: async (...episodes) =>
      (await (await read('episodes', list(...episodes))).apply(city.environment.database, 1)).report,
    imported: async () => (await resident.call(calls.listEpisodes)).items.slice(4),
  };
}

test('an episode follows the starter ones, keeps its ids, and its quiz pays once though it is imported again', async () => {
  const { resident, apply, imported } = await setUp();
  const attemptQuiz = (answer) =>
    resident.call(calls.attemptQuiz, { params: { id: 'q1' }, body: { answers: [answer] } });
  await apply(episode({ quiz: { id: 'q1', questions: [question] } }));
  expect(await imported()).toMatchObject([{ id: 'e1', title: 'Cups', quizId: 'q1', slides: episode().slides }]);
  expect(await attemptQuiz(1)).toMatchObject({ pointsAwarded: 5 });

  const changed = episode({ title: 'Mugs', quiz: { questions: [{ ...question, correctIndex: 0 }] } });
  expect((await apply(changed)).changes[0].fields.map(({ name }) => name)).toEqual(['title', 'quiz']);
  expect(await attemptQuiz(0)).toMatchObject({ passed: true, pointsAwarded: 0 });
  expect((await apply(changed)).counts).toMatchObject({ unchanged: 1 });
});

test('an episode without an id is matched by its title', async () => {
  const { apply, imported } = await setUp();
  await apply(episode({ id: undefined }));
  await apply(episode({ id: undefined, durationMin: 9 }));
  expect(await imported()).toMatchObject([{ durationMin: 9 }]);
});

test('two episodes cannot share a quiz', async () => {
  const { apply, imported } = await setUp();
  await expect(apply(episode({ quizId: 'sorting-glass' }))).rejects.toThrow('"sorting-glass" and "e1" both have');
  await expect(apply(episode(), episode({ id: 'e2', quizId: 'e1' }))).rejects.toThrow('"e1" and "e2" both have');
  expect(await imported()).toEqual([]);
});

test.each([
  [withQuestion({ correctIndex: 2 }), 'question 2, correctIndex must point to one of the options'],
  [withQuestion({ options: ['A'] }), 'question 2, options must be a list of 2 to 10'],
  [withQuestion({ options: ['A', { de: 'B', en: 'B' }] }), 'question 2, option 2 must have no language but en and sr'],
  [withQuestion({ prompt: { en: ' ' } }), 'question 2, prompt must not be empty'],
  [withQuestion({ prompt: 'A\0' }), 'question 2, prompt must not hold control characters'],
  [withPicture('javascript:alert(1)'), 'slide 1, imageUrl must be empty, a path'],
  [withPicture({ sr: '//example.org/a.png' }), 'slide 1, imageUrl, sr must be empty, a path'],
  [{ slides: [{ text: 'A', imageURL: '/a.png' }] }, 'slide 1, imageUrl must be a text'],
  [{ durationMin: 2 ** 31 }, 'durationMin must be a whole number from 1 to 600'],
  [{ quiz: undefined }, 'quiz must hold the questions'],
  [{ quiz: { questions: [] } }, 'questions must be a list of 1 to 50'],
  [{ quizId: 'a', quiz: { id: 'b', questions: [question] } }, 'quizId must be the id of its quiz'],
])('a fault names its line, episode and field (%#)', async (change, message) => {
  const { badRows } = await tryFile('episodes', list(episode({ id: 'fine' }), episode(change)));
  expect(badRows).toEqual([{ line: 3, message: expect.stringContaining(`episode 2 ("Cups"): ${message}`) }]);
});

test('a file as an editor saves it reads like a clean one', async () => {
  const clean = list(episode(withPicture('')));
  const typed = `// Draft\r\n[${JSON.stringify(episode({ slides: [{ text: 'A' }] }))},\r\n]`;
  const { items } = await tryFile('episodes', clean);
  expect(items).toHaveLength(1);
  for (const file of [typed, `\ufeff${clean}`, iconv.encode(clean, 'utf-16')]) {
    expect((await tryFile('episodes', file)).items).toEqual(items);
  }
});

test.each([
  ['[\n{"id": "a"\n"title": "b"}]', 'from line 3 on: it is not JSON (comma expected at column 1)'],
  ['{"id": "a"}', 'must be a JSON list'],
  ['[\n"a"]', 'from line 2 on: it must be a JSON list'],
  [`[{"a":${'['.repeat(100_000)}`, 'nests more than 20 deep'],
  [`[${'{},'.repeat(100_001)}]`, 'limit of 100,000'],
  ['[]', 'no records'],
])('a file that is no list of episodes is refused (%#)', (file, message) =>
  expect(read('episodes', file)).rejects.toThrow(message),
);

test('a number in quotation marks is refused as that', async () => {
  const { badRows } = await tryFile('episodes', list(episode({ durationMin: '3' })));
  expect(badRows[0].message).toBe('episode 1 ("Cups"): durationMin must be a number without quotation marks');
});
