import { matchLocale, locales } from '@recycling/contract';
import * as z from 'zod';
import { create } from 'zustand';

import { readStored, writeStored } from '@/device/storedJson';
import { cacheStorage } from '@/device/cacheStorage';
import { preferredLanguages } from '@/device/languages';

const preferencesSchema = z.object({ language: z.enum(locales), wantsNotifications: z.boolean() });
type Preferences = z.infer<typeof preferencesSchema>;

// Only what the user chose is kept, so the rest goes on following the phone.
const readChoices = (): Partial<Preferences> | undefined =>
  readStored(cacheStorage, 'preferences', preferencesSchema.partial());

/** These belong to the phone, and outlast a sign-out. */
export const usePreferences = create<Preferences>(() => ({
  language: matchLocale(...preferredLanguages()),
  wantsNotifications: true,
  ...readChoices(),
}));

export function setPreference(choice: Partial<Preferences>): void {
  writeStored(cacheStorage, 'preferences', { ...readChoices(), ...choice });
  usePreferences.setState(choice);
}
