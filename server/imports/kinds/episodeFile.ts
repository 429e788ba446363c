import { type EpisodeFields, episodeFieldsSchema, givenIdSchema, type Translated } from '@recycling/contract';
import * as z from 'zod';

import type { EpisodeWithQuizId } from '../../models/admin/episodes';
import { readJsonList } from '../jsonList';
import type { Entry, OnProgress, Reading } from '../kind';
import { quoted } from '../limits';
import { attempt, BadRow } from '../tables/cells';
import { requireLegible } from '../tables/spelling';
import { eachInTurns } from '../turns';

const optionalId = z
  .union([givenIdSchema, z.int().transform(String), z.literal('')], 'must be a text of 1 to 100 characters')
  .nullish()
  .transform((id) => id || undefined);

/** A slide with some other key may have misspelt `imageUrl`, and is left to fail. */
const withoutPicture = z.strictObject({ text: z.unknown(), imageUrl: z.null().optional() });
const fillPictures = (slides: unknown): unknown =>
  Array.isArray(slides)
    ? slides.map((slide) => (withoutPicture.safeParse(slide).success ? { ...slide, imageUrl: '' } : slide))
    : slides;

const { slides, quiz } = episodeFieldsSchema.shape;
const episodeSchema = episodeFieldsSchema.extend({
  id: optionalId,
  quizId: optionalId,
  slides: z.preprocess(fillPictures, slides),
  quiz: quiz.extend({ id: optionalId }),
});

const itemNames: Record<string, string> = { slides: 'slide', questions: 'question', options: 'option' };

/** Such as "question 2, option 1, sr". People count from 1. */
function fieldAt(path: PropertyKey[]): string {
  const steps = path.map((step, index) => {
    if (typeof step === 'number') return `${itemNames[String(path[index - 1])]} ${step + 1}`;
    return typeof path[index + 1] === 'number' || path[index + 1] === 'questions' ? '' : String(step);
  });
  return steps.filter(Boolean).join(', ');
}

const inEachLanguage = (text: Translated): string[] => (typeof text === 'string' ? [text] : Object.values(text));

function requireLegibleTexts({ title, slides, quiz }: EpisodeFields, encoding: string | undefined): void {
  const check = (field: string, ...texts: Translated[]): void =>
    texts.flatMap(inEachLanguage).forEach((text) => requireLegible(field, text, true, encoding));
  check('title', title);
  slides.forEach(({ text }, index) => check(`slide ${index + 1}`, text));
  quiz.questions.forEach(({ prompt, options }, index) => check(`question ${index + 1}`, prompt, ...options));
}

function readEpisode(given: unknown, encoding: string | undefined): Omit<Entry<EpisodeWithQuizId>, 'line'> {
  const { data, error } = episodeSchema.safeParse(given);
  if (error) {
    const faults = error.issues.slice(0, 5).map(({ path, message }) => `${fieldAt(path)} ${message}`);
    throw new BadRow(faults.join('; '));
  }
  const { id, title, durationMin, slides, quiz, quizId = quiz.id } = data;
  if (quiz.id && quiz.id !== quizId) throw new BadRow(`quizId must be the id of its quiz, ${quoted(quiz.id)}`);
  const fields = { title, durationMin, slides, quizId, quiz: { questions: quiz.questions } };
  requireLegibleTexts(fields, encoding);
  return { id, fields, unstated: quizId ? [] : ['quizId'] };
}

export async function readEpisodes(
  bytes: Uint8Array,
  encoding: string | undefined,
  onProgress: OnProgress,
): Promise<Reading<EpisodeWithQuizId>> {
  const reading: Reading<EpisodeWithQuizId> = { entries: [], badRows: [], notes: [] };
  const objects = await readJsonList(bytes, encoding);
  await eachInTurns(objects, ({ line, read }, index) => {
    const given = read();
    attempt(reading, line, () => {
      try {
        reading.entries.push({ line, ...readEpisode(given, encoding) });
      } catch (error) {
        if (!(error instanceof BadRow)) throw error;
        const title = episodeFieldsSchema.shape.title.safeParse(given.title).data ?? '';
        const name = inEachLanguage(title).find(Boolean) ?? optionalId.safeParse(given.id).data;
        throw new BadRow(`episode ${index + 1}${name ? ` (${quoted(name)})` : ''}: ${error.message}`);
      }
    });
    onProgress('Checking', index + 1, objects.length);
  });
  return reading;
}
