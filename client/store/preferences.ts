import { languageOf, languageSchema } from '@recycling/contract';
import { getLocales } from 'expo-localization';
import * as z from 'zod';
import { create } from 'zustand';

import { readStored, writeStored } from '@/device/storedJson';
import { cacheStorage } from '@/device/cacheStorage';

const preferencesSchema = z.object({ language: languageSchema, wantsNotifications: z.boolean() });
type Preferences = z.infer<typeof preferencesSchema>;

// Only what the user chose is kept, so the rest goes on following the phone.
const readChoices = (): Partial<Preferences> | undefined =>
  readStored(cacheStorage, 'preferences', preferencesSchema.partial());

/** These belong to the phone, and outlast a sign-out. */
export const usePreferences = create<Preferences>(() => ({
  language: languageOf(getLocales()[0].languageTag),
  wantsNotifications: true,
  ...readChoices(),
}));

export function choosePreference(choice: Partial<Preferences>): void {
  writeStored(cacheStorage, 'preferences', { ...readChoices(), ...choice });
  usePreferences.setState(choice);
}
