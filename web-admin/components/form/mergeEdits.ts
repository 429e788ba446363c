import { hashKey } from '@tanstack/react-query';

type Fields = Record<string, unknown>;

export interface Merged<Values> {
  values: Values;
  /** What is saved now in each field that both sides have changed, by the field's name. */
  conflicts: Fields;
}

const isSame = (one: unknown, other: unknown): boolean => hashKey([one]) === hashKey([other]);
const isFields = (value: unknown): value is Fields => Object.prototype.toString.call(value) === '[object Object]';
const isTextList = (value: unknown): value is string[] =>
  Array.isArray(value) && value.every((item) => typeof item === 'string');

/** Lays what was typed since a form was `opened` over what is `saved` now. Where both changed a field, `typed` wins. */
export function mergeEdits<Values>(opened: Values, typed: Values, saved: Values): Merged<Values> {
  const conflicts: Fields = {};

  function merge(before: unknown, mine: unknown, theirs: unknown, path: string[]): unknown {
    if (isSame(mine, before)) return theirs;
    if (isSame(theirs, before) || isSame(theirs, mine)) return mine;
    if (isFields(before) && isFields(mine) && isFields(theirs)) {
      const names = Object.keys(mine);
      return Object.fromEntries(
        names.map((name) => [name, merge(before[name], mine[name], theirs[name], [...path, name])]),
      );
    }
    if (isTextList(before) && isTextList(mine) && isTextList(theirs)) {
      const isRemoved = (item: string): boolean =>
        before.includes(item) && !(mine.includes(item) && theirs.includes(item));
      return [...new Set([...theirs, ...mine])].filter((item) => !isRemoved(item));
    }
    conflicts[path.join('.')] = theirs;
    return mine;
  }
  return { values: merge(opened, typed, saved, []) as Values, conflicts };
}
