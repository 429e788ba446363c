import { byCategory, type Category, inLanguage, matchLocale, type Translated } from '@recycling/contract';
import i18next, { t } from 'i18next';

export const categoryNames = (): Record<Category, string> =>
  byCategory((category) => t(`common.categories.${category}`));

export const formatNumber = (value: number): string => value.toLocaleString(i18next.language);

export const inShownLanguage = (text: Translated): string => inLanguage(text, matchLocale(i18next.language));
