import type { RewardRow } from '../database/tables';
import { newId } from '../lib/secrets';
import type { TownWithDatabase } from './testCity';

/** Adds a reward with a partner of its own, and returns its id. */
export async function addReward({ environment }: TownWithDatabase, terms: Partial<RewardRow> = {}): Promise<string> {
  const partner = { id: newId(), name: 'Test bakery', category: 'bakery', retiredAt: null };
  const usual = { id: newId(), partnerId: partner.id, title: 'A loaf', cost: 20, stock: 100, validDays: 30 };
  const reward = { ...usual, retiredAt: null, createdAt: 0, ...terms };
  await environment.database.write(async (tx) => {
    await tx.insertInto('partners').values(partner).execute();
    await tx.insertInto('rewards').values(reward).execute();
  });
  return reward.id;
}

export const rightAnswers = [0, 1, 2, 0, 1];

/** Adds an episode with a quiz of five questions, and returns the id that both have. */
export async function addEpisode({ environment }: TownWithDatabase): Promise<string> {
  const id = newId();
  const questions = rightAnswers.map((correctIndex) => ({
    prompt: { en: 'Where?', sr: 'Gdje?' },
    options: ['A', { en: 'B' }, { sr: 'C' }],
    correctIndex,
  }));
  const texts = {
    title: JSON.stringify({ en: 'Glass', sr: 'Staklo' }),
    slides: JSON.stringify([{ text: 'PET', imageUrl: '' }]),
    questions: JSON.stringify(questions),
  };
  const episode = { id, quizId: id, sortOrder: -1, durationMin: 2, retiredAt: null, ...texts };
  await environment.database.write((tx) => tx.insertInto('episodes').values(episode).execute());
  return id;
}
