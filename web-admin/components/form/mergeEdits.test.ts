import { expect, test } from 'vitest';

import { mergeEdits } from './mergeEdits';

const opened = { title: { en: 'Jars', sr: '' }, stock: 14, emails: ['a', 'b'], slides: [{ text: 'One' }] };

test('each side keeps what it alone has changed', () => {
  const typed = { ...opened, title: { en: 'Jars', sr: 'Tegle' }, emails: ['a', 'c'] };
  const saved = { ...opened, title: { en: 'Glass jars', sr: '' }, stock: 3, emails: ['b', 'd'] };
  expect(mergeEdits(opened, typed, saved)).toEqual({
    values: { ...opened, title: { en: 'Glass jars', sr: 'Tegle' }, stock: 3, emails: ['d', 'c'] },
    conflicts: {},
  });
});

test('where both have changed a field, what was typed stays and the other value is named', () => {
  const typed = { ...opened, title: { en: 'Mine', sr: '' }, stock: 0, slides: [{ text: 'Mine' }] };
  const saved = { ...opened, title: { en: 'Theirs', sr: '' }, stock: 0, slides: [] };
  expect(mergeEdits(opened, typed, saved)).toEqual({ values: typed, conflicts: { 'title.en': 'Theirs', slides: [] } });
});
