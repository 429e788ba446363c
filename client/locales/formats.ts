import type { Badge } from '@recycling/contract';
import { format } from 'date-fns/format';
import { bs } from 'date-fns/locale/bs';
import { enUS } from 'date-fns/locale/en-US';
import i18next, { t } from 'i18next';

import { badges } from './en/badges';

/** Such as "Sat 9 Jan, 14:05", in the phone's time zone. Bosnian has the ijekavian names of the days. */
export function formatMoment(time: string): string {
  return format(time, t('common.momentPattern'), { locale: i18next.language === 'sr' ? bs : enUS });
}

export function formatMinutes(total: number): string {
  const hours = Math.floor(total / 60);
  const minutes = total % 60;
  return [hours > 0 && `${hours} h`, minutes > 0 && `${minutes} min`].filter(Boolean).join(' ');
}

const formatDecimal = (value: number): string => value.toLocaleString(i18next.language, { maximumFractionDigits: 1 });

export function formatDistance(metres: number): string {
  const rounded = Math.max(10, Math.round(metres / 10) * 10);
  return rounded < 1000 ? `${rounded} m` : `${formatDecimal(metres / 1000)} km`;
}

export const formatWeight = (grams: number): string =>
  grams < 1000 ? `${grams} g` : `${formatDecimal(grams / 1000)} kg`;

/** Splits a code into groups of four, for reading aloud or typing. */
export const groupsOf = (code: string): string[] => code.match(/.{1,4}/g) ?? [];

const isKnownBadge = (id: string): id is keyof typeof badges => Object.hasOwn(badges, id);

/** A badge that the city added has only the name that the city gave it. */
export const badgeName = ({ id, name }: Badge): string => (isKnownBadge(id) ? t(`badges.${id}`) : name);
