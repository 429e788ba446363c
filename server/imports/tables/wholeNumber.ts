import { foldText } from '@recycling/contract';

import { RowError, quoted } from '../message';

/** Digits with an optional thousands separator, and optional all-zero decimals after a different separator. */
const whole = /^\+?(\d+|[1-9]\d{0,2}([ .,'’])\d{3}(?:\2\d{3})*)(?:([.,])0+)?$/;
const ambiguousNumber = /^\+?([1-9]\d{0,2})[.,]000$/;

/** "1500", "1.500", "1 500,00" or "1500 bodova". `units` matches the folded words that may follow the number. */
export function readWholeNumber(column: string, text: string, units: RegExp): number {
  if (!text) throw new RowError('missing', { column });
  const plain = text.normalize('NFKC').replace(/^'|^="|(?<=^=".*)"$/g, '');
  const [, number = '', unit] = /^(.{1,30}?) ?(\p{L}{1,20}\.?)?$/u.exec(plain) ?? [];
  const [, few] = ambiguousNumber.exec(number) ?? [];
  if (few) throw new RowError('ambiguousNumber', { column, text: quoted(text), few });
  const [, digits, thousandsMark, decimalMark] = whole.exec(number) ?? [];
  if (!digits || (decimalMark && decimalMark === thousandsMark) || (unit && !units.test(foldText(unit)))) {
    throw new RowError('notWhole', { column, text: quoted(text) });
  }
  return Number(digits.replace(/\D/g, ''));
}
