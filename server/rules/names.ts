import { foldText, type GuideFields } from '@recycling/contract';

/** Two names are the same if their keys are: case, diacritics and script do not count. */
export const nameKey = (name: string): string => foldText(name) || name;

export const guideIdentity = ({ item, language }: GuideFields): string => `${language} ${nameKey(item)}`;
