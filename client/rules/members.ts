import { type Account, foldText } from '@recycling/contract';

// A name of emoji alone folds to nothing.
const keyOf = (name: string): string => foldText(name) || name;

/** Another member of the household goes by this name, in some case or script. */
export const isNameTaken = ({ user, household }: Account, name: string): boolean =>
  household?.members.some(({ id, displayName }) => id !== user.id && keyOf(displayName) === keyOf(name)) ?? false;
