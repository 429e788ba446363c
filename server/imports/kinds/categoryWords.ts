import { categories, type Category, foldText } from '@recycling/contract';

import { enumParser } from '../tables/cells';

export const categoryWords: Record<Category, string[]> = {
  plastic: ['plastics', 'plastika', 'plastična ambalaža', 'plastični otpad', 'PET', 'PET ambalaža'],
  paper: ['cardboard', 'paper and cardboard', 'papir', 'karton', 'papir i karton', 'hartija', 'papirna ambalaža'],
  glass: ['staklo', 'staklena ambalaža'],
  metal: ['metals', 'cans', 'metali', 'limenke', 'metalna ambalaža'],
};

export const categoryHeaders = [
  'category',
  'categories',
  'kategorija',
  'kategorije',
  'vrsta otpada',
  'vrste otpada',
  'waste type',
  'waste types',
  'frakcija',
  'frakcije',
];

const category = enumParser(categoryWords);
const allCategories = enumParser({ all: ['sve'] });

/** A list, however it is joined: "plastic,glass", "Papir i staklo", "metal / PET". */
export function readCategories(column: string, text: string): Category[] {
  if (allCategories.find(text)) return [...categories];
  return text.split(/[,;|/+&]/).flatMap((part) => {
    const whole = category.find(part);
    if (whole) return whole;
    const phrases = foldText(part).split(/\b(?:and|i)\b/);
    const words = phrases.flatMap((phrase) => (category.find(phrase) ? phrase : phrase.split(' '))).filter(Boolean);
    return words.map((word) => category.find(word) ?? category.read(column, part.trim()));
  });
}
