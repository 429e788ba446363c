import { ApiError, isOutcomeUnknown, limits } from '@recycling/contract';
import { t } from 'i18next';

import { errors } from '@/locales/en/errors';

import { withContact } from './contact';

export interface ErrorDescription extends Partial<Pick<ApiError, 'limit' | 'retryAfterSeconds'>> {
  /** The server's error code, or `no_answer`. */
  code: string;
  /** What to tell the user. */
  text: string;
  /** The write may have gone through. Otherwise the server refused it, and a retry will not help. */
  isOutcomeUnknown: boolean;
}

/** The errors whose texts say to ask the city. */
const codesWithContact = ['codes_paused', 'mail_unavailable'];

const isExplained = (code: string): code is keyof typeof errors.codes => Object.hasOwn(errors.codes, code);

function errorText({ code, retryAfterSeconds }: ApiError): string {
  if (code === 'rate_limited' && retryAfterSeconds) {
    const minutes = Math.ceil(retryAfterSeconds / 60);
    return minutes > 90
      ? t('errors.waitHours', { count: Math.ceil(minutes / 60) })
      : t('errors.waitMinutes', { count: minutes });
  }
  const text = t(`errors.codes.${isExplained(code) ? code : 'internal'}`, { ...limits });
  return codesWithContact.includes(code) ? withContact(text) : text;
}

export function describeError(thrown: unknown): ErrorDescription {
  const error = thrown instanceof ApiError ? thrown : new ApiError('internal');
  const { code, limit, retryAfterSeconds } = error;
  return { code, limit, retryAfterSeconds, text: errorText(error), isOutcomeUnknown: isOutcomeUnknown(error) };
}
