import { type Badge, inScript, type Locale, localeInfo } from '@recycling/contract';
import { isSameYear } from 'date-fns/isSameYear';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import i18next, { t } from 'i18next';

import { serverNow } from '@/store/serverClock';

import { badges } from './en/badges';
import { formatNumber } from './numbers';

const monthName = (date: Date): string | undefined => t('common.months').split(' ')[date.getMonth()];

/** Such as "Sat 9 Jan", in the phone's time zone. The names are our own, since date-fns has no ijekavian ones that fit. */
function formatDay(time: string): string {
  const date = new Date(time);
  return t(isSameYear(date, serverNow()) ? 'common.day' : 'common.dayOfOtherYear', {
    weekday: t('common.weekdays').split(' ')[date.getDay()],
    day: date.getDate(),
    month: monthName(date),
    year: String(date.getFullYear()),
  });
}

export const formatMoment = (time: string): string => `${formatDay(time)}, ${lightFormat(time, 'HH:mm')}`;

/** The Monday of an ISO week: "28 Dec" for 2026-W53. */
export function formatWeekStart(week: string): string {
  const monday = parseISO(week);
  return t('progress.weekStart', { day: monday.getDate(), month: monthName(monday) });
}

function withUnit(amount: number, unit: string): string {
  const locale = i18next.language as Locale;
  return `${formatNumber(amount)} ${inScript(unit, localeInfo[locale].language, locale)}`;
}

export function formatMinutes(total: number): string {
  const hours = Math.floor(total / 60);
  const minutes = total % 60;
  return [hours > 0 && withUnit(hours, 'h'), minutes > 0 && withUnit(minutes, 'min')].filter(Boolean).join(' ');
}

export function formatDistance(metres: number): string {
  const rounded = Math.max(10, Math.round(metres / 10) * 10);
  return rounded < 1000 ? withUnit(rounded, 'm') : withUnit(metres / 1000, 'km');
}

export const formatWeight = (grams: number): string =>
  grams < 1000 ? withUnit(grams, 'g') : withUnit(grams / 1000, 'kg');

/** Splits a code into groups of four, for reading aloud or typing. */
export const splitIntoGroups = (code: string): string[] => code.match(/.{1,4}/g) ?? [];

const isKnownBadge = (id: string): id is keyof typeof badges => Object.hasOwn(badges, id);

/** A badge that the city added has only the name that the city gave it. */
export const badgeName = ({ id, name }: Badge): string => (isKnownBadge(id) ? t(`badges.${id}`) : name);
