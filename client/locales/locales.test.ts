import i18next, { t } from 'i18next';

import { setPreference } from '@/store/preferences';

import { en } from './en';
import { formatDistance, formatMinutes, formatMoment, formatWeight } from './formats';
import { sr } from './sr';

const linesOf = (texts, path = []) =>
  Object.entries(texts).flatMap(([key, text]) =>
    typeof text === 'string' ? [[[...path, key].join('.'), text]] : linesOf(text, [...path, key]),
  );

const blanksOf = (text) => (text.match(/{{\w+}}/g) ?? []).sort().join();

test('the local language has every English line, with the same blanks and all three plural forms', () => {
  const expected = linesOf(en).flatMap(([key, text]) =>
    (key.endsWith('_other') ? [key, key.replace(/other$/, 'few')] : [key]).map((form) => [form, blanksOf(text)]),
  );
  const local = linesOf(sr).map(([key, text]) => [key, text === '' ? 'empty' : blanksOf(text)]);
  expect(Object.fromEntries(local)).toEqual(Object.fromEntries(expected));
});

test('local plurals, dates and numbers', () => {
  setPreference({ language: 'sr' });
  expect([1, 2, 5, 11, 21].map((count) => t('common.pointsUnit', { count }))).toEqual([
    'bod',
    'boda',
    'bodova',
    'bodova',
    'bod',
  ]);
  expect(formatMoment('2020-08-05T22:30:00Z')).toBe('6. avg 2020., 00:30');
  expect(formatWeight(1240)).toBe('1,2 kg');
});

test('Cyrillic has its plurals, dates and units, and leaves a name as it was typed', () => {
  setPreference({ language: 'sr-Cyrl' });
  expect([1, 2, 5].map((count) => t('common.pointsUnit', { count }))).toEqual(['бод', 'бода', 'бодова']);
  expect(formatMoment('2020-08-05T22:30:00Z')).toBe('6. авг 2020., 00:30');
  expect([formatWeight(1240), formatMinutes(4319), formatDistance(364)]).toEqual(['1,2 кг', '71 ч 59 мин', '360 м']);
  expect(t('home.greeting', { name: 'Ana' })).toBe('Здраво, Ana');
});

test('no Cyrillic text keeps a Latin word but these', () => {
  setPreference({ language: 'sr-Cyrl' });
  const lines = linesOf(i18next.getResourceBundle('sr-Cyrl', 'translation'));
  const latin = lines.flatMap(
    ([, text]) => text.replace(/{{.*?}}|\$t\(.*?\)|\w+@[\w.]+/g, '').match(/\p{sc=Latin}+/gu) ?? [],
  );
  expect([...new Set(latin)]).toEqual(['QR', 'PDF']);
});

test("this year's dates name the day of the week", () => {
  const clock = jest.spyOn(Date, 'now').mockReturnValue(Date.parse('2027-01-04T12:00:00Z'));
  expect(formatMoment('2027-01-06T13:05:00Z')).toBe('Wed 6 Jan, 14:05');
  setPreference({ language: 'sr' });
  expect(formatMoment('2027-01-06T13:05:00Z')).toBe('sri 6. jan, 14:05');
  clock.mockRestore();
});

test('durations and distances', () => {
  expect([4320, 4319, 45].map(formatMinutes)).toEqual(['72 h', '71 h 59 min', '45 min']);
  expect([2, 364, 997, 2345].map(formatDistance)).toEqual(['10 m', '360 m', '1 km', '2.3 km']);
});

test('a name is shown as it was typed', () => {
  const name = '<b>{{count}}</b> $t(common.back) $& &';
  expect(t('home.greeting', { name })).toBe(`Hello, ${name}`);
});
