import { localeInfo } from '@recycling/contract';
import type { Staff } from '@recycling/contract/admin';
import { createContext, use } from 'react';

import { useSession } from '../api/session';

export const StaffContext = createContext<Staff | undefined>(undefined);

export const useStaff = (): Staff | undefined => use(StaffContext);

/** Writes a time as the city's clocks show it. */
export function useCityTime(): (time: string) => string {
  const language = useSession((session) => session.language);
  const format = new Intl.DateTimeFormat(localeInfo[language].formats, {
    dateStyle: 'medium',
    timeStyle: 'short',
    timeZone: useStaff()?.timeZone,
  });
  return (time) => format.format(new Date(time));
}
