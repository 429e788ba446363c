import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { calls, pointsPerDisposal } from '@recycling/contract';

import { runCommand } from '../../server/testing/commandLine';
import { rightAnswers } from '../../server/testing/offers';
import type { Resident } from '../../server/testing/people';
import type { DemoCity } from '../testing/demoCity';
import { expect, type Phone } from './phone';

export async function importText(city: DemoCity, kind: string, name: string, text: string): Promise<void> {
  const folder = await mkdtemp(join(tmpdir(), 'recycling-offers-'));
  await writeFile(join(folder, name), text);
  const outcome = await runCommand(['import', kind, join(folder, name), '--apply'], city.env);
  await rm(folder, { recursive: true });
  expect(outcome.code, outcome.stderr).toBe(0);
}

/** Adds "A bun", which costs 20 points and gives a voucher for 30 days. */
export const offerBun = (city: DemoCity, stock = 7): Promise<void> =>
  importText(city, 'rewards', 'bun.csv', `id,partner,title,cost,stock,validDays\nbun,Test bakery,A bun,20,${stock},30`);

const options = ['Paper bin', 'Glass bin', 'Metal bin'];

/** Adds "Jars and lids", with a slide for each picture and a quiz of five questions. */
export function offerEpisode(city: DemoCity, pictures = ['', ''], order?: 'reversed'): Promise<void> {
  const episode = {
    id: 'jars',
    quizId: 'jars',
    title: { en: 'Jars and lids', sr: 'Tegle i poklopci' },
    durationMin: 3,
    slides: pictures.map((imageUrl, index) => ({ text: `Tip ${index + 1}`, imageUrl })),
    quiz: {
      questions: rightAnswers.map((correctIndex, index) => ({
        prompt: { en: `Where does thing ${index + 1} go?`, sr: `Gdje ide stvar ${index + 1}?` },
        options,
        correctIndex,
      })),
    },
  };
  if (order) episode.quiz.questions.reverse();
  return importText(city, 'episodes', 'jars.json', JSON.stringify([episode]));
}

/** The owner of a new household with that many points: tens from bags, and an odd 5 from a quiz. */
export async function ownerWith(city: DemoCity, points: number): Promise<Resident> {
  const [owner, bin] = await Promise.all([city.owner(), city.bin()]);
  for (let bags = Math.floor(points / pointsPerDisposal); bags > 0; bags--) await owner.dispose(bin);
  if (points % pointsPerDisposal > 0) {
    await offerEpisode(city);
    await owner.call(calls.attemptQuiz, { params: { id: 'jars' }, body: { answers: rightAnswers } });
  }
  expect((await owner.household()).points).toBe(points);
  return owner;
}

export async function bunStock(resident: Resident): Promise<number | undefined> {
  return (await resident.call(calls.listRewards)).items.find(({ id }) => id === 'bun')?.stock;
}

export async function askForBun(phone: Phone): Promise<void> {
  await phone.page.getByRole('group', { name: 'A bun' }).getByRole('button', { name: 'Redeem' }).click();
}

/** Answers every question, the first `mistakes` of them wrongly, and stops before "See score". */
export async function answerQuiz(phone: Phone, mistakes: number): Promise<void> {
  for (const [index, right] of rightAnswers.entries()) {
    if (index > 0) await phone.tap('Next');
    await expect(phone.text(`Where does thing ${index + 1} go?`)).toBeVisible();
    await phone.page.getByRole('radio', { name: options[(right + Number(index < mistakes)) % options.length] }).click();
  }
}
