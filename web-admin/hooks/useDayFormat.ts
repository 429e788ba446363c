import { localeInfo } from '@recycling/contract';

import { useSession } from '../api/session';

/** Writes a day such as 2027-01-31 in the shown language. */
export function useDayFormat(parts: Intl.DateTimeFormatOptions): (day: string) => string {
  const language = useSession((session) => session.language);
  const format = new Intl.DateTimeFormat(localeInfo[language].formats, { ...parts, timeZone: 'UTC' });
  return (day) => format.format(new Date(day));
}
