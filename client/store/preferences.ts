import { languageOf, languageSchema } from '@recycling/contract';
import { getLocales } from 'expo-localization';
import * as z from 'zod';
import { create } from 'zustand';

import { keep, readKept } from '@/device/keptValue';
import { shelf } from '@/device/shelf';

const preferencesSchema = z.object({ language: languageSchema, wantsNotifications: z.boolean() });
type Preferences = z.infer<typeof preferencesSchema>;

// Only what the user chose is kept, so the rest goes on following the phone.
const readChoices = (): Partial<Preferences> | undefined => readKept(shelf, 'preferences', preferencesSchema.partial());

/** These belong to the phone, and outlast a sign-out. */
export const usePreferences = create<Preferences>(() => ({
  language: languageOf(getLocales()[0].languageTag),
  wantsNotifications: true,
  ...readChoices(),
}));

export function choosePreference(choice: Partial<Preferences>): void {
  keep(shelf, 'preferences', { ...readChoices(), ...choice });
  usePreferences.setState(choice);
}
