import { type Language, languageFacts } from '@recycling/contract';
import type { Staff } from '@recycling/contract/admin';
import { createContext, use } from 'react';

export const StaffContext = createContext<Staff | undefined>(undefined);

export const useStaff = (): Staff | undefined => use(StaffContext);

/** Writes a time as the city's clocks show it. */
export function useCityTime(language: Language = 'en'): (time: string) => string {
  const format = new Intl.DateTimeFormat(languageFacts[language].formats, {
    dateStyle: 'medium',
    timeStyle: 'short',
    timeZone: useStaff()?.timeZone,
  });
  return (time) => format.format(new Date(time));
}
