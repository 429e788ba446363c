import { episodeFieldsSchema, givenIdSchema, inLanguage } from '@recycling/contract';
import * as z from 'zod';

import type { EpisodeWithQuizId } from '../../models/admin/episodes';
import { readJsonList } from '../jsonList';
import type { Entry, OnProgress, ParsedFile } from '../kind';
import { describeIssue } from '../tables/cells';
import { forEachYielding } from '../batches';
import { RowError, type Message, message, quoted } from '../message';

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

const itemNames: Record<string, Message['key']> = {
  slides: 'slideNumber',
  questions: 'questionNumber',
  options: 'optionNumber',
};

/** Such as "question 2, option 1, sr". People count from 1. */
const describePath = (path: PropertyKey[]): (Message | string)[] =>
  path.flatMap<Message | string>((step, index) => {
    const list = itemNames[String(path[index - 1])];
    if (typeof step === 'number' && list) return message(list, { number: step + 1 });
    return typeof path[index + 1] === 'number' || path[index + 1] === 'questions' ? [] : String(step);
  });

function readEpisode(given: unknown): Omit<Entry<EpisodeWithQuizId>, 'line'> {
  const { data, error } = episodeSchema.safeParse(given, { reportInput: true });
  if (error) {
    throw new RowError('errors', {
      errors: error.issues.slice(0, 5).map((issue) => describeIssue(issue, describePath(issue.path))),
    });
  }
  const { id, title, durationMin, slides, quiz, quizId = quiz.id } = data;
  if (quiz.id && quiz.id !== quizId) throw new RowError('otherQuizId', { id: quoted(quiz.id) });
  const fields = { title, durationMin, slides, quizId, quiz: { questions: quiz.questions } };
  return { id, fields, omitted: quizId ? [] : ['quizId'] };
}

function describeTitle({ title, id }: Record<string, unknown>): string {
  const validTitle = episodeFieldsSchema.shape.title.safeParse(title).data ?? '';
  const name = inLanguage(validTitle, 'en') || optionalId.safeParse(id).data;
  return name ? ` (${quoted(name)})` : '';
}

export async function readEpisodes(
  bytes: Uint8Array,
  encoding: string | undefined,
  onProgress: OnProgress,
): Promise<ParsedFile<EpisodeWithQuizId>> {
  const parsed: ParsedFile<EpisodeWithQuizId> = { entries: [], badRows: [], notes: [] };
  const objects = readJsonList(bytes, encoding);
  await forEachYielding(objects, ({ line, read }, index) => {
    const given = read();
    try {
      parsed.entries.push({ line, ...readEpisode(given) });
    } catch (error) {
      if (!(error instanceof RowError)) throw error;
      const values = { number: index + 1, title: describeTitle(given), errors: error.detail };
      parsed.badRows.push({ line, error: message('badEpisode', values) });
    }
    onProgress('Checking', index + 1, objects.length);
  });
  return parsed;
}
