import { inLanguage, languages, type Translated } from '@recycling/contract';

/** `title` is one plain text, for exports and searches. `titles` is JSON, where each language has its own. */
interface TitleColumns {
  title: string;
  titles?: string | null;
}

export const titleColumns = (given: Translated): Required<TitleColumns> => ({
  title: inLanguage(given, languages[0]),
  titles: typeof given === 'string' ? null : JSON.stringify(given),
});

export const readTitle = ({ title, titles }: TitleColumns): Translated =>
  titles ? (JSON.parse(titles) as Translated) : title;
