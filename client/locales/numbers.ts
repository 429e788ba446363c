import i18next, { type FormatterModule } from 'i18next';

/** The one way in which the app writes a number. */
export const formatNumber = (value: number, locale: string = i18next.language): string =>
  // Small whole numbers have no separator, and the first use of a locale's formats costs 7% of a cold start.
  /^\d{1,3}$/.test(String(value)) ? String(value) : value.toLocaleString(locale, { maximumFractionDigits: 1 });

/** Formats every number that is interpolated into a text. Pass a year or a code as a string. */
export const numberFormatter: FormatterModule = {
  type: 'formatter',
  init() {},
  add() {},
  addCached() {},
  format: (value, _format, locale) => (typeof value === 'number' ? formatNumber(value, locale) : value),
};
