import type { ReactElement, ReactNode } from 'react';

import { useSession } from '../api/session';
import { useDeskWords } from '../locales/deskWords';

export const languageNames = { en: 'English', sr: 'Srpski' };

/** A narrow page with large controls, in the cashier's language. */
export function Counter({ title, children }: { title: string; children: ReactNode }): ReactElement {
  const { language } = useDeskWords();
  const other = language === 'en' ? 'sr' : 'en';
  return (
    <div className="counter stack" lang={language}>
      <title>{`${title} · Recycling Rewards`}</title>
      <div className="heading">
        <h1>{title}</h1>
        <button type="button" className="quiet" lang={other} onClick={() => useSession.setState({ language: other })}>
          {languageNames[other]}
        </button>
      </div>
      {children}
    </div>
  );
}
