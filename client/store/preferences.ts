import { matchLocale, locales } from '@recycling/contract';
import { getLocales, type Locale as DeviceLocale } from 'expo-localization';
import * as z from 'zod';
import { create } from 'zustand';

import { readStored, writeStored } from '@/device/storedJson';
import { cacheStorage } from '@/device/cacheStorage';

const preferencesSchema = z.object({ language: z.enum(locales), wantsNotifications: z.boolean() });
type Preferences = z.infer<typeof preferencesSchema>;

// Only what the user chose is kept, so the rest goes on following the phone.
const readChoices = (): Partial<Preferences> | undefined =>
  readStored(cacheStorage, 'preferences', preferencesSchema.partial());

// A phone may leave its language's usual script out of the tag, as in `sr-BA`.
const tagWithScript = ({ languageTag, languageCode, languageScriptCode }: DeviceLocale): string =>
  languageScriptCode ? `${languageCode}-${languageScriptCode}` : languageTag;

/** These belong to the phone, and outlast a sign-out. */
export const usePreferences = create<Preferences>(() => ({
  language: matchLocale(...getLocales().map(tagWithScript)),
  wantsNotifications: true,
  ...readChoices(),
}));

export function setPreference(choice: Partial<Preferences>): void {
  writeStored(cacheStorage, 'preferences', { ...readChoices(), ...choice });
  usePreferences.setState(choice);
}
