import { foldText } from '@recycling/contract';

import { BadRow, quoted } from '../wording/message';

/** Thousands parted by one mark, and decimals that are all zero after another. */
const whole = /^\+?(\d+|[1-9]\d{0,2}([ .,'’])\d{3}(?:\2\d{3})*)(?:([.,])0+)?$/;
const oneOrThousand = /^\+?([1-9]\d{0,2})[.,]000$/;

/** "1500", "1.500", "1 500,00" or "1500 bodova". `units` matches the folded words that may follow the number. */
export function readWholeNumber(column: string, text: string, units: RegExp): number {
  if (!text) throw new BadRow('missing', { column });
  const plain = text.normalize('NFKC').replace(/^'|^="|(?<=^=".*)"$/g, '');
  const [, number = '', unit] = /^(.{1,30}?) ?(\p{L}{1,20}\.?)?$/u.exec(plain) ?? [];
  const [, few] = oneOrThousand.exec(number) ?? [];
  if (few) throw new BadRow('oneOrThousand', { column, text: quoted(text), few });
  const [, digits, thousandsMark, decimalMark] = whole.exec(number) ?? [];
  if (!digits || (decimalMark && decimalMark === thousandsMark) || (unit && !units.test(foldText(unit)))) {
    throw new BadRow('notWhole', { column, text: quoted(text) });
  }
  return Number(digits.replace(/\D/g, ''));
}
