import { limits } from '@recycling/contract';
import { t } from 'i18next';

import { CallFailure } from '@/api/CallFailure';
import { errors } from '@/locales/en/errors';

import { withContact } from './contact';

export interface Failure {
  /** The server's error word, or `unreachable`. */
  word: string;
  /** What to tell the user. */
  text: string;
  /** The server said no, so trying the same again will not help. */
  isRefusal: boolean;
}

/** The failures whose texts say to ask the city. */
const forTheCity = ['codes_paused', 'mail_unavailable'];

const isExplained = (word: string): word is keyof typeof errors.words => Object.hasOwn(errors.words, word);

export function failureOf(error: unknown): Failure {
  const { word, isRefusal, retryAfterSeconds } = error instanceof CallFailure ? error : new CallFailure('internal');
  if (word === 'rate_limited' && retryAfterSeconds) {
    const minutes = Math.ceil(retryAfterSeconds / 60);
    const text =
      minutes > 90
        ? t('errors.waitHours', { count: Math.ceil(minutes / 60) })
        : t('errors.waitMinutes', { count: minutes });
    return { word, isRefusal, text };
  }
  const text = t(`errors.words.${isExplained(word) ? word : 'internal'}`, { ...limits });
  return { word, isRefusal, text: forTheCity.includes(word) ? withContact(text) : text };
}
