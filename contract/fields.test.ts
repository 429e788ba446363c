import { describe, expect, test } from 'vitest';

import { foldText, householdNameSchema, scannedTextSchema, typedCodeSchema } from '.';

const token = '12345678901234567890123456789012';

describe('scanned text', () => {
  test.each([`${token}\r\n`, `]Q1${token}`, `đQ1${token}\r`, `ђЉ1${token}`, `\u0002]Q1 ${token}\u0003`])(
    '%j is the token',
    (scanned) => {
      expect(scannedTextSchema.parse(scanned)).toBe(token);
    },
  );

  test.each(['', ' \r\n', ']Q1', '\u0000'])('%j is empty', (scanned) => {
    expect(scannedTextSchema.safeParse(scanned).success).toBe(false);
  });
});

test('a typed code ignores case, spaces and dashes', () => {
  expect(typedCodeSchema.parse(' 482 913')).toBe('482913');
  expect(typedCodeSchema.parse('abcd–ef-gh\u200b')).toBe('ABCDEFGH');
});

test('a household name counts characters after trimming', () => {
  expect(householdNameSchema.parse('  Ковач ')).toBe('Ковач');
  expect(householdNameSchema.safeParse('🏠'.repeat(40)).success).toBe(true);
  for (const name of [' a ', '🏠', 'x'.repeat(41), 'a\u0000b']) {
    expect(householdNameSchema.safeParse(name).success).toBe(false);
  }
});

test.each([
  ['kozarska', 'Kozarška'],
  ['kozarska', 'Козарска'],
  ['djordja', 'Đorđa'],
  ['dorda', 'Ђорђа'],
  ['pecani', 'Пећани'],
  ['ljubija', 'Љубија'],
])('%s folds like %s', (typed, name) => {
  expect(foldText(typed)).toBe(foldText(name));
});

test('folding keeps different words apart', () => {
  expect(foldText('Pećani, 1')).toBe('pecani 1');
});
