import { limits } from '@recycling/contract';
import { t } from 'i18next';

import { ApiError } from '@/api/ApiError';
import { errors } from '@/locales/en/errors';

import { withContact } from './contact';

export interface ErrorDescription {
  /** The server's error code, or `unreachable`. */
  code: string;
  /** What to tell the user. */
  text: string;
  /** The server said no, so trying the same again will not help. */
  isRefusal: boolean;
}

/** The failures whose texts say to ask the city. */
const forTheCity = ['codes_paused', 'mail_unavailable'];

const isExplained = (code: string): code is keyof typeof errors.codes => Object.hasOwn(errors.codes, code);

export function describeError(error: unknown): ErrorDescription {
  const { code, isRefusal, retryAfterSeconds } = error instanceof ApiError ? error : new ApiError('internal');
  if (code === 'rate_limited' && retryAfterSeconds) {
    const minutes = Math.ceil(retryAfterSeconds / 60);
    const text =
      minutes > 90
        ? t('errors.waitHours', { count: Math.ceil(minutes / 60) })
        : t('errors.waitMinutes', { count: minutes });
    return { code, isRefusal, text };
  }
  const text = t(`errors.codes.${isExplained(code) ? code : 'internal'}`, { ...limits });
  return { code, isRefusal, text: forTheCity.includes(code) ? withContact(text) : text };
}
