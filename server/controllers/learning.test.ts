import { calls } from '@recycling/contract';
import { expect, test } from 'vitest';

import { addEpisode, rightAnswers } from '../testing/offers';
import type { Resident } from '../testing/people';
import { TestCity } from '../testing/testCity';
import { auditLedger } from './audit';

async function classroom() {
  const city = await TestCity.start();
  const [owner, id] = [await city.owner(), await addEpisode(city)];
  const attempt = (user: Resident, answers = rightAnswers, idempotencyKey?: string) =>
    user.call(calls.attemptQuiz, { params: { id }, body: { answers }, idempotencyKey });
  return { city, owner, id, attempt };
}

test("episodes and quizzes come in the asked language, without answers, and the tick is each user's own", async () => {
  const { city, owner, id } = await classroom();
  const member = (await city.memberWith(owner)).withHeaders({ 'Accept-Language': 'sr' });
  await owner.call(calls.markWatched, { params: { id } });
  await owner.call(calls.markWatched, { params: { id } });

  const episode = { id, quizId: id, quizPoints: 5, durationMin: 2, slides: [{ text: 'PET', imageUrl: '' }] };
  expect((await owner.attempt(calls.listEpisodes)).body.items[0]).toEqual({
    ...episode,
    title: 'Glass',
    watched: true,
    passed: false,
  });
  expect((await member.attempt(calls.listEpisodes)).body.items[0]).toEqual({
    ...episode,
    title: 'Staklo',
    watched: false,
    passed: false,
  });
  expect((await member.attempt(calls.readQuiz, { params: { id } })).body).toEqual({
    id,
    version: expect.any(String),
    questions: Array(5).fill({ prompt: 'Gdje?', options: ['A', 'B', 'C'] }),
  });
  expect((await owner.attempt(calls.markWatched, { params: { id: 'none' } })).status).toBe(404);
});

test('3 of 5 fails, the first 4 of 5 pays, a repeat of it says so again, and a retake pays nothing', async () => {
  const { owner, attempt } = await classroom();
  expect(await attempt(owner, [0, 1, 2, 1, 0])).toMatchObject({ score: 3, passed: false, pointsAwarded: 0 });
  const pass = await attempt(owner, [0, 1, 2, 0, 0], 'key');
  expect(pass).toMatchObject({ score: 4, total: 5, passed: true, pointsAwarded: 5, correctIndexes: rightAnswers });
  expect(await attempt(owner, [0, 1, 2, 0, 0], 'key')).toEqual(pass);
  expect(await attempt(owner)).toMatchObject({ score: 5, passed: true, pointsAwarded: 0 });
  expect((await owner.household()).points).toBe(5);
});

test('too few answers, too many, and an option that does not exist are refused', async () => {
  const { owner, attempt } = await classroom();
  for (const answers of [[0], [...rightAnswers, 0], [0, 1, 2, 0, 3]]) {
    await expect(attempt(owner, answers)).rejects.toThrow(/400 .*answers: /);
  }
});

test('passes sent at once pay once, and a new household does not pay that user again', async () => {
  const { city, owner, attempt } = await classroom();
  await Promise.all(Array.from({ length: 10 }, () => attempt(owner)));
  const { id, points } = await owner.household();
  expect(points).toBe(5);

  await owner.call(calls.deleteHousehold, { params: { id } });
  await owner.call(calls.createHousehold, { body: { name: 'Again' } });
  expect((await attempt(owner)).pointsAwarded).toBe(0);

  await owner.call(calls.deleteAccount);
  expect(await city.context.database.read.selectFrom('quiz_attempts').selectAll().execute()).toEqual([]);
});

test('rotating accounts earn a household 10 passes and no more, as the episode says beforehand', async () => {
  const { city, owner, id, attempt } = await classroom();
  const otherId = await addEpisode(city);
  const offerTo = async (user, episodeId = id) =>
    (await user.call(calls.listEpisodes)).items.find((episode) => episode.id === episodeId).quizPoints;
  const [offered, paid] = [[], []];
  for (let count = 0; count < 11; count += 1) {
    const member = await city.memberWith(owner);
    offered.push(await offerTo(member));
    paid.push((await attempt(member)).pointsAwarded);
    expect(await offerTo(member)).toBe(0);
    await member.call(calls.deleteAccount);
  }
  expect(paid).toEqual([...Array(10).fill(5), 0]);
  expect(offered).toEqual(paid);
  expect([await offerTo(owner), await offerTo(owner, otherId), await offerTo(await city.signIn())]).toEqual([0, 5, 5]);
  expect((await auditLedger(city.context.database)).flatMap(({ offenders }) => offenders)).toEqual([]);
});

test('an episode is passed for the user who passed its quiz, and a later failure changes nothing', async () => {
  const { city, owner, attempt } = await classroom();
  const member = await city.memberWith(owner);
  const passed = async (user) => (await user.call(calls.listEpisodes)).items.filter((episode) => episode.passed).length;
  await attempt(owner, [0, 1, 2, 1, 0]);
  expect(await passed(owner)).toBe(0);
  await attempt(owner, rightAnswers);
  await attempt(owner, [0, 1, 2, 1, 0]);
  expect([await passed(owner), await passed(member)]).toEqual([1, 0]);
});
