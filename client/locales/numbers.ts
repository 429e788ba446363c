import i18next, { type FormatterModule } from 'i18next';

/** The one way in which the app writes a number. */
export const formatNumber = (value: number, locale: string = i18next.language): string =>
  value.toLocaleString(locale, { maximumFractionDigits: 1 });

/** Formats every number that is interpolated into a text. Pass a year or a code as a string. */
export const numberFormatter: FormatterModule = {
  type: 'formatter',
  init() {},
  add() {},
  addCached() {},
  format: (value, _format, locale) => (typeof value === 'number' ? formatNumber(value, locale) : value),
};
