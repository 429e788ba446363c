import type { Category, Language } from '@recycling/contract';

export const categoryNames: Record<Category, string> = {
  plastic: 'Plastic',
  paper: 'Paper',
  glass: 'Glass',
  metal: 'Metal',
};

/** How a form's labels name each language. */
export const languageLabels: Record<Language, { text: string; picture: string }> = {
  en: { text: 'in English', picture: 'Picture' },
  sr: { text: 'in the local language', picture: 'Local picture, if it differs' },
};
