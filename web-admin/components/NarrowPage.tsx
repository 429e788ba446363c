import { languageFacts, languages } from '@recycling/contract';
import type { ReactElement, ReactNode } from 'react';

import { useSession } from '../api/session';
import { useDeskWords } from '../locales/deskWords';

/** A narrow page with large controls, in the cashier's language. */
export function NarrowPage({ title, children }: { title: string; children: ReactNode }): ReactElement {
  const { language } = useDeskWords();
  return (
    <div className="narrow-page stack" lang={language}>
      <title>{`${title} · Recycling Rewards`}</title>
      <div className="heading">
        <h1>{title}</h1>
        {languages
          .filter((other) => other !== language)
          .map((other) => (
            <button
              key={other}
              type="button"
              className="quiet"
              lang={other}
              onClick={() => useSession.setState({ language: other })}
            >
              {languageFacts[other].shortName}
            </button>
          ))}
      </div>
      {children}
    </div>
  );
}
