import { categories, type Category } from '@recycling/contract';

export const splitCategories = (text: string): Category[] => categories.filter((category) => text.includes(category));

/** In one order and without repeats, so that equal sets are equal text. */
export const joinCategories = (given: Category[]): string =>
  categories.filter((category) => given.includes(category)).join(',');
